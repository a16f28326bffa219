import { spokenText } from '../speech/spoken-text.ts'

const NUMBER_WORD =
  '(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen(?:th)?|(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ieth)|hundred|thousand|million|dozen|first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|eleventh|twelfth)'
const UNIT = `(?:dollars? and (?:${NUMBER_WORD} )+cents?|am|pm|o'clock|dollars?|bucks?|cents?|percent|minutes?|hours?|days?|weeks?|months?|years?)`
const FIGURE = new RegExp(
  `\\b(${NUMBER_WORD}(?: (?:oh |point )?${NUMBER_WORD}\\b)*)(?: (${UNIT}))?\\b`,
  'g'
)
const NOT_A_FIGURE = /^(?:one|first|second)$/
const TIME_OR_PRICE_WORD =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|march|april|june|july|august|september|october|november|december|today|tonight|tomorrow|noon|midnight|(?:next|this) (?:week|month|morning|afternoon|evening)|(?:an|the) hour|(?<!feel |are you |you're |you are )free|no charge|discount|refund)(?=s?\b)/g
const LITERAL =
  /[\w.+-]{1,64}@[\w.-]+\w|\b(?:https?:\/\/)?[\w-]{1,63}(?:\.[a-z]{2,})+(?:\/\S*\w)?|[^\P{Sc}$]|[^\P{N}0-9]/gu
const PHONE_NUMBER = /\d(?:[ ().-]{0,2}\d){6,}/g
const NATIONAL_DIGITS = 10

/**
 * Whether each price, time, number and address in the text is also in the facts. Both are first
 * spelled out, so that "10:30" matches "ten thirty" but "$42" does not match "42 Maple Street".
 */
export function isGrounded(text: string, facts: string): boolean {
  const known = new Set(claimsIn(facts).flatMap((claim) => [claim, claim.replace(/\|.+/, '|')]))
  return claimsIn(text).every((claim) => known.has(claim))
}

function claimsIn(written: string): string[] {
  const plain = written.normalize('NFKC')
  const spoken = spokenText(plain.replace(/\n/g, '. '))
    .toLowerCase()
    .replace(/-|(?<=hundred|thousand) and /g, ' ')
  const figures = Array.from(spoken.matchAll(FIGURE))
    .filter(([, number = '', unit]) => unit !== undefined || !NOT_A_FIGURE.test(number))
    .map(([, number, unit = '']) => `${number}|${unit.replace(/s$/, '').replace('buck', 'dollar')}`)
  const phoneNumbers = (plain.match(PHONE_NUMBER) ?? []).map((number) =>
    number.replace(/\D/g, '').slice(-NATIONAL_DIGITS)
  )
  const literals = plain.toLowerCase().match(LITERAL) ?? []
  return [...figures, ...phoneNumbers, ...literals, ...(spoken.match(TIME_OR_PRICE_WORD) ?? [])]
}
