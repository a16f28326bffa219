import { contactLabel } from '@crm/core/names'
import { addMinutes, formatTime, inZone } from '@crm/core/time'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { notifyLater } from '@/lib/notifier'
import { useAccount } from '@/lib/use-account'
import { useBusinessTime } from '@/lib/use-business-time'
import { dotted } from '@/lib/words'
import { useAppointmentsInfiniteQuery } from '@/store/api/appointments'
import { useAppSelector } from '@/store/hooks'
import { isOpen } from './appointment-words'

const ALERT_BEFORE_MIN = 30

/** Draws nothing. Keeps an alert waiting on this device for each of the member's next appointments. */
export function AppointmentAlerts() {
  const { member } = useAccount()
  const { now, timezone } = useBusinessTime()
  const isWanted = useAppSelector((state) => state.alertPreferences.appointments)
  const offsetMs = useAppSelector((state) => state.session.clock.offsetMs)
  const from = inZone(now, timezone).startOf('day').toISOString()
  const next = useAppointmentsInfiniteQuery({ from, memberId: member.id }).data?.pages[0]?.items

  useEffect(() => {
    if (!next) return
    const schedule = () => {
      const alerts = (isWanted ? next.filter(isOpen) : []).map(
        ({ id, service, start, contact, address }) => ({
          id,
          title: `${service} at ${formatTime(start, timezone)}`,
          body: dotted(contactLabel(contact), address),
          href: `/appointments/${id}`,
          inMs: addMinutes(start, -ALERT_BEFORE_MIN).getTime() - (Date.now() + offsetMs),
        })
      )
      // The calendar says the same, so a failure is let pass.
      notifyLater(alerts.filter(({ inMs }) => inMs > 0)).catch(() => undefined)
    }
    schedule()
    // Permission may have been given while the app was behind a prompt or the phone's settings.
    const watcher = AppState.addEventListener('change', (state) => {
      if (state === 'active') schedule()
    })
    return () => {
      watcher.remove()
    }
  }, [next, isWanted, offsetMs, timezone])

  return null
}
