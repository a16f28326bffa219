import moment, { type Moment } from 'moment-timezone'
import { anyOf, group, words } from './lexicon.ts'
import type { Utterance } from './utterance.ts'

/** Dates in the business's zone, as YYYY-MM-DD, both included. */
export interface DayRange {
  from: string
  to: string
}

const WEEKDAYS = words('sun mon tue wed thu fri sat')
const WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)days?|tues|thurs|fri'
const MONTH = group(`jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`)
const ON_WEEKDAY = `(?:(?:${WEEKDAY}) (?:, )?)?`
const FOLLOWS_A_DATE =
  group(`at, in, around, about, after, before, between, would, works?, is, or, and, if, for,
  please, then, instead, sounds, morning, afternoon, that, i, im, my, to, (?!1 )\d+, available, open, free`)
const RULED_OUT_BEFORE = new RegExp(
  `\\b${group(`not, (?:cant|cannot) (?:do|make)(?: it)?, since, last, from, instead of, except,
    but not, other than, my, busy, away, (?:move|change|reschedule) … (?:appointment|visit)(?= on)`)}(?: on)? $`
)
const RULED_OUT_AFTER = new RegExp(
  `^ (?:at [\\d: ]+(?:[ap]m )?)?${group(`(?:doesnt|does not|wont|will not) work,
    (?:is|s) (?:no good|not good|bad|out), isnt good, im (?:busy|away|working)`)}\\b`
)
const PAST = anyOf(`broke, started, stopped, noticed, came, called, happened, died, quit, went,
  began, found, left, were (?:here|out), was (?:here|out)`)
const REQUEST = anyOf('can, could, come, need, want, like, book, schedule, hoping, how about, free')

type Resolve = (match: RegExpExecArray, today: Moment) => [Moment, Moment?]

const DAY_FORMS: [string, Resolve][] = [
  ['\\d{4}-\\d\\d-\\d\\d', ([text], today) => [onDate(text, 'YYYY-MM-DD', today)]],
  [
    `${ON_WEEKDAY}(\\d\\d?/\\d\\d?)(?:/\\d{2,4})?(?! inch)`,
    ([, date = ''], today) => [nextDate(date, 'M/D', today)],
  ],
  [
    `${ON_WEEKDAY}(${MONTH}) (?:the )?(\\d\\d?)(?:st|nd|rd|th)?(?: (?:, )?20\\d\\d)?(?!:)`,
    ([, month = '', day], today) => [nextDate(`${month.slice(0, 3)} ${day}`, 'MMM D', today)],
  ],
  [
    `${ON_WEEKDAY}(?:the )?(\\d\\d?)(?:st|nd|rd|th) (?:of )?(${MONTH})`,
    ([, day, month = ''], today) => [nextDate(`${month.slice(0, 3)} ${day}`, 'MMM D', today)],
  ],
  [
    `${ON_WEEKDAY}the (\\d\\d?)(?:st|nd|rd|th)(?<!1st(?= (?:available|open|free)))(?=$| [,~]| ${FOLLOWS_A_DATE}\\b)`,
    ([, day], today) => [nextDayOfMonth(Number(day), today)],
  ],
  ['day after tomorrow', (_, today) => [today.add(2, 'days')]],
  [
    `(?:a|1) week from (today|tomorrow|${WEEKDAY})`,
    ([, day = ''], today) => [namedDay(day, today).add(1, 'week')],
  ],
  [
    'in (a couple(?: of)?|a few|a|\\d\\d?) (day|week)s?',
    ([, count = '', unit], today) => {
      const amount = Number(count) || (count === 'a' ? 1 : count === 'a few' ? 3 : 2)
      return [today.add(amount * (unit === 'week' ? 7 : 1), 'days')]
    },
  ],
  [
    `next week (?:, )?(?:on )?(${WEEKDAY})|(${WEEKDAY}) (?:of )?next week|next (${WEEKDAY})`,
    ([, a, b, c], today) => [today.add(1, 'week').day(weekdayNumber(a ?? b ?? c ?? ''))],
  ],
  [`today|tomorrow|${WEEKDAY}`, ([day], today) => [namedDay(day, today)]],
  ['this(?= (?:morning|afternoon|evening))|(?=tonight)', (_, today) => [today]],
  ['week after next', (_, today) => weekOf(today.add(2, 'weeks'))],
  [
    '(?:later?|end of) next week',
    (_, today) => [today.add(1, 'week').day(4), today.clone().day(6)],
  ],
  ['next week', (_, today) => weekOf(today.add(1, 'week'))],
  ['this week', (_, today) => [today, today.clone().day(6)]],
  ['weekends?', (_, today) => [today.day(6), today.clone().add(1, 'day')]],
  [
    'next month',
    (_, today) => [today.add(1, 'month').startOf('month'), today.clone().endOf('month')],
  ],
]
const DAY_PATTERNS = DAY_FORMS.map(([form, resolve]) => ({
  pattern: new RegExp(`\\b(?:${form})\\b`, 'g'),
  resolve,
}))

/** The day that the caller wants: the last one named that is neither ruled out nor in the past. */
export function takeDays(utterance: Utterance, now: Moment) {
  const whole = utterance.plain
  const mentions: { at: number; days: DayRange; isWanted: boolean }[] = []
  let namesNoRealDay = false
  for (const { pattern, resolve } of DAY_PATTERNS) {
    for (const match of utterance.plain.matchAll(pattern)) {
      const [from, to = from] = resolve(match, now.clone().startOf('day'))
      utterance.blank(match.index, match[0].length)
      namesNoRealDay ||= !from.isValid()
      if (!from.isValid()) continue
      mentions.push({
        at: match.index,
        days: { from: from.format('YYYY-MM-DD'), to: to.format('YYYY-MM-DD') },
        isWanted: isWanted(whole, match.index, match[0].length),
      })
    }
  }
  mentions.sort((a, b) => a.at - b.at)
  return {
    days: mentions.findLast((mention) => mention.isWanted)?.days,
    otherDays: mentions.find((mention) => !mention.isWanted)?.days,
    namesNoRealDay,
  }
}

/** False for "not Tuesday", "ten doesn't work" and "it broke this morning". */
export function isWanted(plain: string, at: number, length: number): boolean {
  const before = plain.slice(0, at).replace(/\bthis $/, '')
  if (RULED_OUT_BEFORE.test(before) || RULED_OUT_AFTER.test(plain.slice(at + length))) return false
  const clause = before.slice(before.lastIndexOf(',') + 1)
  const sincePast = clause.split(PAST)
  return sincePast.length === 1 || REQUEST.test(sincePast.at(-1) ?? '')
}

function weekdayNumber(name: string): number {
  return WEEKDAYS.indexOf(name.slice(0, 3))
}

function namedDay(name: string, today: Moment): Moment {
  if (name === 'today') return today
  if (name === 'tomorrow') return today.add(1, 'day')
  return today.add((weekdayNumber(name) - today.day() + 7) % 7 || 7, 'days')
}

function weekOf(day: Moment): [Moment, Moment] {
  return [day.clone().day(1), day.clone().day(6)]
}

function onDate(text: string, format: string, today: Moment): Moment {
  return moment.tz(text, format, today.tz() ?? 'UTC')
}

function nextDate(text: string, format: string, today: Moment): Moment {
  const inYear = (year: number) => onDate(`${text} ${year}`, `${format} YYYY`, today)
  const date = inYear(today.year())
  return date.isSameOrAfter(today) ? date : inYear(today.year() + 1)
}

function nextDayOfMonth(day: number, today: Moment): Moment {
  const months = [0, 1, 2].map((ahead) => today.clone().startOf('month').add(ahead, 'months'))
  const dates = months
    .filter((month) => day >= 1 && day <= month.daysInMonth())
    .map((month) => month.date(day))
  return dates.find((date) => date.isSameOrAfter(today)) ?? moment.invalid()
}
