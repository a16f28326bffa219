import { anyOf, group, isEverydayWord } from './lexicon.ts'
import type { Utterance } from './utterance.ts'

const STREET_KIND = group(`street, st, avenue, ave, road, rd, drive, dr, lane, ln, boulevard, blvd,
  court, ct, place, pl, way, circle, cir, terrace, ter, trail, parkway, pkwy, highway, hwy, square,
  loop, pike, plaza, crescent, alley, row, broadway, route \\d+`)
const NOT_IN_A_STREET = group(`am, pm, oclock, at, in, on, to, and, or, the, a, is, my, i, im, for,
  of, it, its, please, thanks, thank, would, works, tomorrow, today, next, this, that, if, but, so,
  (?:mon|tues|wednes|thurs|fri|satur|sun)day, minutes?, hours?, days?, weeks?, years?, your, any,
  either, which, some, sounds, morning, afternoon, can, we, you`)
const STREET_WORD = `(?!${NOT_IN_A_STREET}\\b)(?:\\p{L}+|\\d+(?:st|nd|rd|th))`
const HOUSE = '(?<![:/\\d])\\b(?<house>\\d+(?: \\d+){0,4}(?: [a-d](?= ))?)'
const UNIT = '(?: (?:, )?(?:apartment|apt|unit|suite|#) (?:number )?\\w+(?: [a-f]\\b)?)?'
const QUARTER = '(?: (?:north|south)?(?:east|west)\\b| (?:north|south|[ns][ew])\\b)?'

const WITH_KIND = new RegExp(
  `${HOUSE} (?<street>(?:${STREET_WORD} ){0,4}${STREET_KIND}\\b${QUARTER}${UNIT})`,
  'u'
)
const WITHOUT_KIND = new RegExp(
  `${HOUSE} (?<street>${STREET_WORD}(?: ${STREET_WORD}){0,2}\\b${UNIT})`,
  'u'
)
const LANDMARK =
  /\b(?:the )?corner of [\w ]+|\b(?:the|\w+) (?:\w+ ){0,5}(?:street|avenue|road|lane|boulevard|(?:route|highway) \d+)\b/
// When an address was asked for, even a misheard one is read back, so that it can be corrected.
const MISHEARD = new RegExp(`^${HOUSE} (?<street>(?:\\p{L}+ ){1,3}${STREET_KIND}\\b)`, 'u')
const ANNOUNCED = anyOf('address, live at, located at, (?:im|were|we are|i am|house is) at')
const TOWN =
  /^ (?:, )?(?:in )?(\p{L}+(?: \p{L}+)?)(?:(?: (?:, )?\p{L}+)? (\d{5})| , [a-z]{2})?(?= ,|$)/u

export function takeAddress(utterance: Utterance, wasAsked: boolean): string | undefined {
  const isExpected = wasAsked || ANNOUNCED.test(utterance.plain)
  const match =
    WITH_KIND.exec(utterance.plain) ??
    (wasAsked ? MISHEARD.exec(utterance.plain) : null) ??
    (isExpected ? WITHOUT_KIND.exec(utterance.plain) : null)
  const { house, street } = match?.groups ?? {}
  if (!match || !house || !street) return wasAsked ? takeLandmark(utterance) : undefined

  const number = houseNumber(utterance, match.index, house)
  const end = match.index + match[0].length
  const town = townAfter(utterance, end)
  const streetText = /\d/.test(street)
    ? street.replace(' ,', ',').replace('# ', '#')
    : utterance.original(end - street.length, street.length)
  utterance.blank(number.at, end + town.length - number.at)
  return titleCase([`${number.text} ${streetText}`, town.text].filter(Boolean).join(', '))
}

/** A place with no house number, such as "the old mill on Route 9". */
function takeLandmark(utterance: Utterance): string | undefined {
  const match = utterance.take(LANDMARK)
  return match && utterance.original(match.index, match[0].length)
}

export function titleCase(text: string): string {
  return text.replace(/(?<![\p{L}\d])\p{L}/gu, (letter, at: number) =>
    /['’]s\b/.test(text.slice(at - 1, at + 2)) ? letter : letter.toUpperCase()
  )
}

/** "one twenty three" is 123, but in "at 10 42 Maple" the 10 is an hour. */
function houseNumber(utterance: Utterance, at: number, house: string) {
  const last = house.replace(/^(?:\d+ )+(?=\d)/, '')
  const lastAt = at + house.length - last.length
  if (/^\d/.test(utterance.original(lastAt, last.length))) {
    return { at: lastAt, text: last.replace(' ', '').toUpperCase() }
  }
  const followsDay = /(?:day|tomorrow) at $/.test(utterance.plain.slice(0, at))
  const hour = (followsDay && /^\d\d? (?:(?:15|30|45) )?(?=\d)/.exec(house)?.[0]) || ''
  return { at: at + hour.length, text: house.slice(hour.length).replaceAll(' ', '').toUpperCase() }
}

function townAfter(utterance: Utterance, at: number): { text: string; length: number } {
  const match = TOWN.exec(utterance.plain.slice(at))
  const town = match?.[1] ?? ''
  const isTown = match && (match[2] !== undefined || !town.split(' ').some(isEverydayWord))
  // After a full stop, an unknown word is more likely the caller's name.
  const text = utterance.original(at, match?.[0].length ?? 0)
  if (!isTown || /^[.!?]/.test(text)) return { text: '', length: 0 }
  return { text: text.replace(/^[,\s]*(?:in )?/, ''), length: match[0].length }
}
