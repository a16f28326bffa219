import { EARLIEST_OPEN, LATEST_CLOSE, type SendingRules } from './shapes/consent.ts'
import { atTimeOfDay, DAY_MS, inZone, type Instant } from './time.ts'

export type SendingWindow = Pick<SendingRules, 'open' | 'close' | 'days'>

export interface ZonedWindow {
  window: SendingWindow
  timezone: string
}

/** From `start` up to, but not including, `end`. */
export interface Opening {
  start: Date
  end: Date
}

export const WIDEST_WINDOW: SendingWindow = {
  open: EARLIEST_OPEN,
  close: LATEST_CLOSE,
  days: [0, 1, 2, 3, 4, 5, 6],
}

// Windows repeat weekly, so two that have not met within a week and a day will not.
const SEARCH_MS = 8 * DAY_MS

/** The first stretch inside the window at or after `from`. It starts at `from` when that is inside. */
export function nextOpening({ window, timezone }: ZonedWindow, from: Instant): Opening {
  const fromMs = new Date(from).getTime()
  const today = inZone(from, timezone).hour(12)
  for (let daysAhead = 0; daysAhead <= 7; daysAhead += 1) {
    const day = today.clone().add(daysAhead, 'days')
    const end = atTimeOfDay(day, window.close).toDate()
    if (!window.days.includes(day.day()) || end.getTime() <= fromMs) continue
    return { start: new Date(Math.max(fromMs, atTimeOfDay(day, window.open).valueOf())), end }
  }
  throw new Error('A sending window has no day')
}

/** The first stretch that is inside every window, or null when they never overlap. */
export function nextSharedOpening(windows: ZonedWindow[], from: Date): Opening | null {
  let start = from
  while (start.getTime() - from.getTime() < SEARCH_MS) {
    const openings = windows.map((window) => nextOpening(window, start))
    const end = new Date(Math.min(...openings.map((opening) => opening.end.getTime())))
    start = new Date(Math.max(...openings.map((opening) => opening.start.getTime())))
    if (start < end) return { start, end }
  }
  return null
}
