import { distance } from 'fastest-levenshtein'
import { isEverydayWord, isGivenName, words } from './lexicon.ts'

const KEYWORDS = words(`appointment schedule reschedule estimate estimates quote cancel confirm
  available availability emergency operator representative manager message person tomorrow tonight
  morning afternoon evening monday tuesday wednesday thursday friday saturday sunday leaking
  clogged flooding broken warranty replace install repair invoice invoices campaign campaigns`)

// Real words that speech recognition and typists put in place of the ones that were meant.
const SLIPS: [RegExp, string][] = [
  [/\b(?<=(?:get|need|want|like|for) an? (?:free )?)(?:coat|court|quota|quilt|quo)\b/gi, 'quote'],
  [/\b(?:a|an) (?:ointment|point ?ment)\b|\bappt\b/gi, 'an appointment'],
  [/\b(?<=to )(?:look|buck|cook)(?= an? (?:appointment|visit))/gi, 'book'],
  [/\b(?:to[ -]morrow|tmrw|tmr)\b/gi, 'tomorrow'],
  [/\b(?<=\bat )(?:to|too)(?= (?:thirty|o'?clock|[ap]\.?m)\b|\W*$)/gi, 'two'],
  [/\b(?<=\bat )(?:for|fore)(?= (?:thirty|o'?clock|[ap]\.?m)\b|\W*$)/gi, 'four'],
  [/\b(?<=\bat )ate\b/gi, 'eight'],
  [/\b(?<=\bat )won\b/gi, 'one'],
  [/\b(?<=\d ?|one |two |three |four |five |six |ten |nine |eight |seven )([ap]) m\b/gi, '$1m'],
  [/\binto morrow\b/gi, 'in tomorrow'],
  [/\btwos? day(?= at\b)/gi, 'Tuesday'],
  [/^uh[ -]?huh\b/gi, 'yeah'],
  [/\bto-(day|night)\b/gi, 'to$1'],
  [/\b(?:to|too) [oa][ ']?clock\b/gi, 'two oclock'],
  [/\bo clock\b/gi, 'oclock'],
  [
    /(?<=(?:day|tomorrow|\dth|teenth) )that(?= (?:\d|ten|nine|eight|eleven|two|three|four))/gi,
    'at',
  ],
]

/** Mends near misses of the words that decide a call. Names and real words are left alone. */
export function mendSpelling(text: string): string {
  const unslipped = SLIPS.reduce((mended, [slip, meant]) => mended.replace(slip, meant), text)
  return unslipped.replace(/\b[a-z]{5,}\b/g, (word) => {
    if (isEverydayWord(word) || isGivenName(word) || KEYWORDS.includes(word.replace(/s$/, '')))
      return word
    return KEYWORDS.find((keyword) => isNearMiss(word, keyword)) ?? word
  })
}

export function isNearMiss(word: string, meant: string): boolean {
  const allowed = meant.length >= 8 ? 2 : meant.length >= 5 ? 1 : 0
  return word[0] === meant[0] && distance(word, meant) <= allowed
}
