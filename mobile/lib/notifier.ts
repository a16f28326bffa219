import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Alert, NotifyPermission, TimedAlert } from './notifier-types'

const CHANNEL_ID = 'alerts'
/** iOS keeps only this many waiting. */
const MAX_SCHEDULED = 64

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
})

let scheduling = Promise.resolve()

export async function notifyPermission(): Promise<NotifyPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted) return 'granted'
  return canAskAgain ? 'unasked' : 'denied'
}

export async function askToNotify(): Promise<NotifyPermission> {
  await openChannel()
  await Notifications.requestPermissionsAsync()
  return notifyPermission()
}

export async function notifyNow(alert: Alert): Promise<void> {
  if ((await notifyPermission()) !== 'granted') return
  await openChannel()
  await Notifications.scheduleNotificationAsync({
    ...requestOf(alert),
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  })
}

/** Replaces everything scheduled before. */
export function notifyLater(alerts: readonly TimedAlert[]): Promise<void> {
  const replace = async () => {
    await Notifications.cancelAllScheduledNotificationsAsync()
    if ((await notifyPermission()) !== 'granted') return
    await openChannel()
    for (const alert of alerts.slice(0, MAX_SCHEDULED)) {
      await Notifications.scheduleNotificationAsync({
        ...requestOf(alert),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Date.now() + alert.inMs,
          channelId: CHANNEL_ID,
        },
      })
    }
  }
  scheduling = scheduling.then(replace, replace)
  return scheduling
}

/** Returns the way to stop listening. */
export function onAlertOpened(open: (href: string) => void): () => void {
  const follow = (response: Notifications.NotificationResponse | null) => {
    const href = response?.notification.request.content.data?.href
    Notifications.clearLastNotificationResponse()
    if (typeof href === 'string') open(href)
  }
  follow(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(follow)
  return () => {
    subscription.remove()
  }
}

function requestOf({ id, title, body, href }: Alert) {
  return { identifier: id, content: { title, body, sound: true, data: { href } } }
}

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Calls and appointments',
    importance: Notifications.AndroidImportance.HIGH,
  })
}
