import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { nextOpening, nextSharedOpening, WIDEST_WINDOW } from '../src/sending-window.ts'
import { SendingRules } from '../src/shapes/consent.ts'
import fixture from './fixtures/sending-window.json'

const STEP_MS = 15 * 60_000
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/St_Johns',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
]
const formats = new Map(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
  ])
)

const quarterHour = (index) =>
  `${String(8 + (index >> 2)).padStart(2, '0')}:${String((index % 4) * 15).padStart(2, '0')}`
const zonedWindow = fc.record({
  timezone: fc.constantFrom(...ZONES),
  window: fc
    .tuple(
      fc.uniqueArray(fc.nat(48), { minLength: 2, maxLength: 2 }),
      fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
    )
    .map(([ends, days]) => ({
      open: quarterHour(Math.min(...ends)),
      close: quarterHour(Math.max(...ends)),
      days,
    })),
})
const moment = fc.nat(35_040).map((step) => new Date(Date.UTC(2027, 0, 1) + step * STEP_MS))

/** By the platform's own zone data, so that it shares nothing with the code under test. */
function isInside({ window, timezone }, ms) {
  const [day, time] = formats.get(timezone).format(ms).split(/,? /)
  return window.days.includes(WEEKDAYS.indexOf(day)) && window.open <= time && time < window.close
}

function walkTo(windows, from) {
  for (let step = 0; step < 8 * 96; step += 1) {
    const ms = from.getTime() + step * STEP_MS
    if (windows.every((window) => isInside(window, ms))) return new Date(ms)
  }
  return null
}

describe('the next opening', () => {
  it.each(fixture.cases)('$timezone, $local', ({ timezone, due, runs }) => {
    expect(nextOpening({ window: WIDEST_WINDOW, timezone }, due).start).toEqual(new Date(runs))
  })

  it('is the first moment inside the window, and ends where the window does', () => {
    const property = fc.property(zonedWindow, moment, (zoned, from) => {
      const { start, end } = nextOpening(zoned, from)
      expect(start).toEqual(walkTo([zoned], from))
      expect([isInside(zoned, +end - 1), isInside(zoned, +end)]).toEqual([true, false])
    })
    fc.assert(property, { seed: 1, numRuns: 300 })
  })

  it('across zones is the first moment inside all of them', () => {
    const property = fc.property(zonedWindow, zonedWindow, moment, (ours, theirs, from) => {
      const opening = nextSharedOpening([ours, theirs], from)
      const walked = walkTo([ours, theirs], from)
      if (walked) expect(opening?.start).toEqual(walked)
      else if (opening)
        expect(isInside(ours, opening.start) && isInside(theirs, opening.start)).toBe(true)
    })
    fc.assert(property, { seed: 2, numRuns: 150 })
  })
})

it.each([
  [{ open: '07:59' }, 'open'],
  [{ close: '20:01' }, 'close'],
  [{ open: '12:00', close: '12:00' }, 'close'],
  [{ days: [] }, 'days'],
])('refuses the window %j at its field', (change, field) => {
  expect(SendingRules.safeParse({ ...WIDEST_WINDOW, ...change }).error?.issues[0].path).toEqual([
    field,
  ])
})
