import { nextOpening, type ZonedWindow } from './sending-window.ts'
import { MINUTE_MS } from './time.ts'

/** When the last segment goes, at a steady rate that rests outside the window, if there is one. */
export function finishTime(
  from: Date,
  { segments, perMinute }: { segments: number; perMinute: number },
  window: ZonedWindow | null
): Date {
  let leftMs = Math.ceil((segments / perMinute) * MINUTE_MS)
  if (!window) return new Date(from.getTime() + leftMs)
  for (let opening = nextOpening(window, from); ; opening = nextOpening(window, opening.end)) {
    const lengthMs = opening.end.getTime() - opening.start.getTime()
    if (leftMs <= lengthMs) return new Date(opening.start.getTime() + leftMs)
    leftMs -= lengthMs
  }
}
