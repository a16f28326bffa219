import type { Alert, NotifyPermission, TimedAlert } from './notifier-types'

/** A longer delay overflows and fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1

let timers: ReturnType<typeof setTimeout>[] = []
let openRoute: ((href: string) => void) | undefined

export function notifyPermission(): Promise<NotifyPermission> {
  if (!('Notification' in window)) return Promise.resolve('denied')
  const { permission } = Notification
  return Promise.resolve(permission === 'default' ? 'unasked' : permission)
}

export async function askToNotify(): Promise<NotifyPermission> {
  await Notification.requestPermission()
  return notifyPermission()
}

export async function notifyNow({ id, title, body, href }: Alert): Promise<void> {
  if ((await notifyPermission()) !== 'granted') return
  new Notification(title, { body, tag: id }).addEventListener('click', () => {
    window.focus()
    openRoute?.(href)
  })
}

export function notifyLater(alerts: readonly TimedAlert[]): Promise<void> {
  for (const timer of timers) clearTimeout(timer)
  timers = alerts
    .filter(({ inMs }) => inMs <= LONGEST_TIMER_MS)
    .map((alert) => setTimeout(() => void notifyNow(alert), alert.inMs))
  return Promise.resolve()
}

export function onAlertOpened(open: (href: string) => void): () => void {
  openRoute = open
  return () => {
    openRoute = undefined
  }
}
