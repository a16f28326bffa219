import { isWanted } from './days.ts'
import { anyOf, group } from './lexicon.ts'
import type { Utterance } from './utterance.ts'

/** Minutes after midnight between which a visit may start. Equal for an exact time. */
export interface TimeRange {
  fromMin: number
  toMin: number
}

interface Context {
  /** A bare number is an hour only when a time was asked for. */
  wasAsked: boolean
  isEverOpenAt(minute: number): boolean
}

const NOON_MIN = 12 * 60
const ALL_DAY: TimeRange = { fromMin: 0, toMin: 2 * NOON_MIN - 1 }

const PARTS_OF_DAY: [RegExp, TimeRange][] = [
  [/\b(?:late afternoon|end of the day|after work)\b/, { fromMin: 15 * 60, toMin: 19 * 60 }],
  [/\b(?:afternoons?|after lunch)\b/, { fromMin: NOON_MIN, toMin: 17 * 60 - 1 }],
  [/\b(?:evenings?|tonight)\b/, { fromMin: 16 * 60, toMin: 21 * 60 }],
  [/\blate morning\b/, { fromMin: 10 * 60, toMin: NOON_MIN - 1 }],
  [/\b(?:mornings?|1st thing|before lunch)\b/, { fromMin: 0, toMin: NOON_MIN - 1 }],
  [/\blunch ?time\b/, { fromMin: 11 * 60 + 30, toMin: 13 * 60 }],
]
const CLOCK = new RegExp(
  '(?:\\b(?<lead>at|around|about|for|by|after|before|between|say|do|make it|to|until) )?' +
    '(?:(?<offset>half past|(?:a )?quarter (?:past|after|to|till|of)) )?' +
    '(?<![\\d:/])\\b(?:(?<noon>noon|midday)|(?<hour>[01]?\\d|2[0-3])' +
    '(?::(?<written>[0-5]\\d)(?::00)?| (?:, (?=(?:15|30|45)\\b))?(?<spoken>[1-5]\\d|0 \\d)|(?<joined>00|15|30|45))?)\\b' +
    '(?: (?:and|to) (?<until>\\d\\d?)\\b)?(?<oclock> oclock| ish)?(?: (?<half>[ap])m\\b)?',
  'g'
)
const FOLLOWS_AN_HOUR = new RegExp(
  `^(?:$| [,~]| ${group(`in the, on, this, next, tonight, please, works?, would, is, sounds, then,
    if, or, and, at, instead, sharp, for, so, ok, okay, thanks, i, im, my, will, should, to`)}\\b)`
)
export const SOONEST = anyOf(`asap, as soon as, soonest, earliest, 1st (?:available|opening),
  next (?:available|opening), any ?time, any day, whenever, right away, whatever (?:you have|works),
  (?:doesnt|does not) matter, im flexible, you pick, when (?:can|could) (?:you|some\\w+) come`)

export function takeTime(utterance: Utterance, context: Context): TimeRange | undefined {
  utterance.take(/\bgood (?:morning|afternoon|evening)\b|^(?:morning|afternoon|evening) ,/)
  const part = takePartOfDay(utterance)
  const whole = utterance.plain
  let wanted: TimeRange | undefined
  for (const match of whole.matchAll(CLOCK)) {
    const groups = match.groups ?? {}
    if (!isClockTime(whole, match, context.wasAsked)) continue
    utterance.blank(match.index, match[0].length)
    if (isWanted(whole, match.index, match[0].length)) wanted = toRange(groups, part, context)
  }
  return wanted ?? part
}

function takePartOfDay(utterance: Utterance): TimeRange | undefined {
  const whole = utterance.plain
  for (const [pattern, range] of PARTS_OF_DAY) {
    const match = utterance.take(pattern)
    if (match && isWanted(whole, match.index, match[0].length)) return range
  }
  return undefined
}

function isClockTime(plain: string, match: RegExpExecArray, wasAsked: boolean): boolean {
  const { lead, offset, noon, hour, written, spoken, oclock, half } = match.groups ?? {}
  if (noon ?? written ?? oclock ?? half ?? offset) return true
  const before = plain.slice(0, match.index)
  const after = plain.slice(match.index + match[0].length)
  if (Number(hour) < 1 || Number(hour) > 12) return false
  if (lead === 'at' && (spoken !== undefined || before.endsWith('~ '))) return true
  if (!FOLLOWS_AN_HOUR.test(after)) return false
  if (
    /\b(?:that|this|the|which|new|another|other|no|any|\d+(?:st|nd|rd|th)) $/.test(before) &&
    !lead
  )
    return false
  const isBesideDay = /~ (?:, )?$/.test(before) || /^ (?:in the )?~/.test(after)
  return wasAsked || isBesideDay || spoken !== undefined || /^a[tr]/.test(lead ?? '')
}

function toRange(
  groups: Record<string, string | undefined>,
  part: TimeRange | undefined,
  context: Context
): TimeRange {
  const { lead, offset = '', noon, hour, written, spoken, joined, until, half } = groups
  const minutes = Number((written ?? spoken ?? joined ?? '0').replace(' ', ''))
  const shift =
    offset === '' ? 0 : offset.startsWith('half') ? 30 : /past|after/.test(offset) ? 15 : -15
  const partHalf = part && (part.toMin < NOON_MIN ? 'a' : 'p')
  const ownHalf = until ? undefined : (half ?? partHalf)
  const minute = noon ? NOON_MIN : hourStart(Number(hour), ownHalf, context) + minutes + shift

  if (until) return { fromMin: minute, toMin: hourStart(Number(until), half, context) }
  if (lead === 'after') return { fromMin: minute, toMin: ALL_DAY.toMin }
  if (lead === 'before' || lead === 'by') return { fromMin: 0, toMin: minute - 1 }
  return { fromMin: minute, toMin: minute }
}

/** "At 3" is in the afternoon and "at 9" in the morning, unless only the other is ever open. */
function hourStart(hour: number, half: string | undefined, context: Context): number {
  if (hour > 12 || hour === 0) return hour * 60
  const morning = (hour % 12) * 60
  const evening = morning + NOON_MIN
  if (half) return half === 'a' ? morning : evening
  const [usual, other] = hour >= 7 && hour < 12 ? [morning, evening] : [evening, morning]
  return !context.isEverOpenAt(usual) && context.isEverOpenAt(other) ? other : usual
}
