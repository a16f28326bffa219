import { words } from './lexicon.ts'

interface Token {
  text: string
  start: number
  end: number
}

const MAX_CHARACTERS = 1000
const TOKEN =
  /[\w.+-]+@[\w.-]+\w|\d{4}-\d\d-\d\d|\d+(?:[:/]\d+)+|\d\d?\.\d\d\b|\d+(?:st|nd|rd|th)\b|\d+|\b[ap]\.m\b\.?|(?<=\d)[ap]\.m\b\.?|\b(?:mrs?|ms|dr|st|apt|[nsew])\.|a\/c\b|\p{L}+(?:['’]\p{L}+)*|[,.;!?—]+|#/giu
const CARDINALS = words(`zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`)
const ORDINALS = words(`zeroth first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`)
const TENS = words('twenty thirty forty fifty sixty seventy eighty ninety')
const FILLERS = new Set(words('um umm uh uhh er erm ah'))

/**
 * One turn of speech in a plain form that patterns can match: lower case, no apostrophes, numbers
 * as digits, and `,` for every pause. A reader blanks what it has used with `~`, so that a house
 * number is never also read as an hour.
 */
export class Utterance {
  readonly source: string
  plain: string
  private readonly tokens: (Token & { at: number })[] = []

  constructor(text: string) {
    this.source = text.slice(0, MAX_CHARACTERS).trim()
    let at = 0
    for (const token of joinNumbers(tokenize(this.source))) {
      this.tokens.push({ ...token, at })
      at += token.text.length + 1
    }
    this.plain = this.tokens.map((token) => token.text).join(' ')
  }

  /** The caller's own spelling of a stretch of the plain form. */
  original(at: number, length: number): string {
    const inside = this.tokens.filter((token) => token.at >= at && token.at < at + length)
    return this.source.slice(inside[0]?.start ?? 0, inside.at(-1)?.end ?? 0)
  }

  blank(at: number, length: number): void {
    this.plain = this.plain.slice(0, at) + '~'.repeat(length) + this.plain.slice(at + length)
  }

  take(pattern: RegExp): RegExpExecArray | undefined {
    const match = pattern.exec(this.plain)
    if (match) this.blank(match.index, match[0].length)
    return match ?? undefined
  }
}

function tokenize(text: string): Token[] {
  return [...text.matchAll(TOKEN)]
    .map((match) => ({
      text: plainWord(match[0]),
      start: match.index,
      end: match.index + match[0].length,
    }))
    .filter((token) => !FILLERS.has(token.text))
}

function plainWord(word: string): string {
  if (/^[,.;!?—]/.test(word)) return ','
  if (/^\d+\.\d\d$/.test(word)) return word.replace('.', ':')
  return word.toLowerCase().replace(/['’.]|(?<=^a)\//g, '')
}

function joinNumbers(tokens: Token[]): Token[] {
  const joined: Token[] = []
  // What may still be added to the number before: 9 after "forty", 99 after "two hundred".
  let room = 0
  for (const token of tokens) {
    const last = joined.at(-1)
    const spoken = spokenNumber(token.text)
    const scale = token.text === 'hundred' ? 100 : token.text === 'thousand' ? 1000 : undefined
    if (scale && last && /^\d+$/.test(last.text)) {
      const rest = Number(last.text) % 1000
      Object.assign(last, { text: String(Number(last.text) - rest + rest * scale), end: token.end })
      room = scale - 1
    } else if (spoken) {
      const adds = last && spoken.value > 0 && spoken.value <= room
      const value = spoken.value + (adds ? Number(last.text) : 0)
      const text = spoken.ordinal ? ordinal(value) : String(value)
      if (adds) Object.assign(last, { text, end: token.end })
      else joined.push({ ...token, text })
      room = !spoken.ordinal && spoken.value >= 20 ? 9 : 0
    } else if (token.text !== 'and' || room < 99) {
      const isZero = /^oh?$/.test(token.text) && /^\d+$/.test(last?.text ?? '')
      joined.push(isZero ? { ...token, text: '0' } : token)
      room = 0
    }
  }
  return joined
}

function spokenNumber(word: string): { value: number; ordinal: boolean } | undefined {
  if (CARDINALS.includes(word)) return { value: CARDINALS.indexOf(word), ordinal: false }
  if (ORDINALS.includes(word)) return { value: ORDINALS.indexOf(word), ordinal: true }
  const tens = TENS.indexOf(word.replace(/ieth$/, 'y'))
  return tens < 0 ? undefined : { value: 20 + tens * 10, ordinal: word.endsWith('ieth') }
}

function ordinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`
}
