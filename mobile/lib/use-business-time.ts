import { formatRelativeDay, formatTime, type Instant } from '@crm/core/time'
import { useMemo, useSyncExternalStore } from 'react'
import { useAppSelector } from '@/store/hooks'
import { capitalize } from './words'
import { useAccount } from './use-account'

const TICK_MS = 10_000

export interface BusinessTime {
  /** Follows the server's business clock, which the sandbox can move. */
  now: Date
  timezone: string
  /** "8:00 AM" */
  time: (instant: Instant) => string
  /** "Today", or "Friday, January 8" */
  day: (instant: Instant) => string
  /** "today at 8:00 AM" */
  when: (instant: Instant) => string
}

export function useBusinessTime(): BusinessTime {
  const { timezone } = useAccount().business
  const clock = useAppSelector((state) => state.session.clock)
  const tickMs = useSyncExternalStore(onTick, latestTickMs)
  return useMemo(() => {
    const now = new Date(Math.max(tickMs, clock.readAtMs) + clock.offsetMs)
    const relativeDay = (instant: Instant) => formatRelativeDay(instant, timezone, now)
    const time = (instant: Instant) => formatTime(instant, timezone)
    return {
      now,
      timezone,
      time,
      day: (instant) => capitalize(relativeDay(instant)),
      when: (instant) => `${relativeDay(instant)} at ${time(instant)}`,
    }
  }, [tickMs, clock, timezone])
}

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS)
  return () => {
    clearInterval(timer)
  }
}

function latestTickMs(): number {
  return Math.floor(Date.now() / TICK_MS) * TICK_MS
}
