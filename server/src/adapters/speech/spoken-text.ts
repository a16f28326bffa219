import { toCardinal, toCurrency, toOrdinal } from 'n2words/en-US'

const STREET_WORDS: Record<string, string> = {
  St: 'Street',
  Ave: 'Avenue',
  Rd: 'Road',
  Dr: 'Drive',
  Ln: 'Lane',
  Ct: 'Court',
  Blvd: 'Boulevard',
  Hwy: 'Highway',
  Pkwy: 'Parkway',
}
const LONGEST_PHRASE_CHARS = 90
const SHORTEST_PHRASE_CHARS = 20

type Rewrite = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string]

/** In order: each rule leaves no digits of its own for a later one to misread. */
const REWRITES: Rewrite[] = [
  [
    /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g,
    (mail) => mail.replace('@', ' at ').replaceAll('.', ' dot '),
  ],
  [
    /(?<![\d$])(?:\+?1[ .-]?)?\(?(\d{3})\)?[ .-]?(\d{3})[ .-]?(\d{4})(?!\d)/g,
    (_, ...groups) => groups.slice(0, 3).map(digitByDigit).join(', '),
  ],
  [/\b(\d{3})-(\d{4})\b/g, (_, first, last) => `${digitByDigit(first)}, ${digitByDigit(last)}`],
  [/\b([ap])\.m\.(?!$)|\b([ap])\.m\b/gi, (match) => `${match.charAt(0).toUpperCase()}M`],
  [/(\d(?: ?[AP]M)?) ?[–-] ?(?=\$?\d)/gi, (_, from) => `${from} to `],
  [/\b24\/7\b/g, () => 'twenty-four seven'],
  [
    /\b(\d{1,2})(?::(\d\d))? ?([AP]M)\b/gi,
    (_, hour, minute, half) => `${clockTime(hour, minute)} ${half.toUpperCase()}`,
  ],
  [/\b(\d{1,2}):00\b/g, (_, hour) => `${toCardinal(Number(hour))} o'clock`],
  [/\b(\d{1,2}):(\d\d)\b/g, (_, hour, minute) => clockTime(hour, minute)],
  [
    /\$(\d{1,9}(?:,\d{3}){0,2}(?:\.\d\d)?)(?!\d)/g,
    (_, amount) => toCurrency(amount.replaceAll(',', '')),
  ],
  [/\b([1-9]\d{0,3})(?:st|nd|rd|th)\b/gi, (_, place) => toOrdinal(place)],
  [
    /\b(January|February|March|April|May|June|July|August|September|October|November|December) ([1-9]\d?)\b/g,
    (_, month, day) => `${month} ${toOrdinal(day)}`,
  ],
  [/\b(call|dial) 911\b/gi, (_, verb) => `${verb} nine one one`],
  [/(?<![\d,.])\b([1-9]\d?)(\d\d)(?= [A-Z])/g, (_, high, low) => inPairs(high, low)],
  [/\b\d{1,3}(?:,\d{3}){1,3}\b/g, (grouped) => toCardinal(grouped.replaceAll(',', ''))],
  [
    /\b(\d{1,4})\.(\d+)/g,
    (_, whole, part) => `${toCardinal(Number(whole))} point ${digitByDigit(part)}`,
  ],
  [/\d+/g, (run) => ` ${/^0.|.{5}/.test(run) ? digitByDigit(run) : toCardinal(run)} `],
  [
    new RegExp(
      `(?<=\\b[A-Z][a-z]+ |(?:th|st|nd|rd) )(${Object.keys(STREET_WORDS).join('|')})\\b(?!\\.? [A-Z])\\.?`,
      'g'
    ),
    (match, word) => STREET_WORDS[word] ?? match,
  ],
  [/\bApt\b\.?/gi, () => 'apartment'],
  [/\bHVAC\b/g, () => 'H vac'],
  [/\bA\/C\b/g, () => 'AC'],
  [/&/g, () => ' and '],
  [/%/g, () => ' percent'],
  [/#/g, () => ' number '],
  [/[’‘]/g, () => "'"],
  [/[—–;:()]/g, () => ', '],
]

/** Turns text written for the eye into the words that a receptionist would say. */
export function spokenText(written: string): string {
  return REWRITES.reduce((text, [pattern, replace]) => text.replace(pattern, replace), written)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z'.,?!-]+/gi, ' ')
    .replace(/ (?=[.,?!])/g, '')
    .trim()
}

/** Pieces short enough to be made before the one in front has finished playing. */
export function phrasesOf(written: string): string[] {
  return spokenText(written)
    .split(/(?<=[?!]|(?<!\b(?:Mr|Mrs|Ms|Dr|St|[A-Z]))\.) /)
    .flatMap(shorten)
    .filter((phrase) => /[a-z]/i.test(phrase))
}

function shorten(sentence: string): string[] {
  if (sentence.length <= LONGEST_PHRASE_CHARS) return [sentence]
  const comma = sentence.lastIndexOf(', ', LONGEST_PHRASE_CHARS) + 1
  const space = sentence.lastIndexOf(' ', LONGEST_PHRASE_CHARS - SHORTEST_PHRASE_CHARS)
  const cut = [comma, space].find((at) => at >= SHORTEST_PHRASE_CHARS) ?? LONGEST_PHRASE_CHARS
  return [sentence.slice(0, cut).replace(/,?$/, ','), ...shorten(sentence.slice(cut).trim())]
}

function digitByDigit(digits: string): string {
  return Array.from(digits, (digit) => toCardinal(digit)).join(' ')
}

function clockTime(hour: string, minute = '00'): string {
  return minute === '00' ? toCardinal(Number(hour)) : inPairs(hour, minute)
}

function inPairs(high: string, low: string): string {
  if (low === '00') return toCardinal(high + low)
  return `${toCardinal(Number(high))} ${low.startsWith('0') ? 'oh ' : ''}${toCardinal(Number(low))}`
}
