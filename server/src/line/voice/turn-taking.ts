import type { Turn } from '../../assistant/types.ts'

const PAUSE_MS = { short: 300, open: 400, wordless: 900, unfinished: 1400, midNumber: 2200 }
const NATIONAL_NUMBER_DIGITS = 10

const DANGLING_WORD =
  /\b(?:a|an|the|my|our|your|their|and|or|but|because|if|to|of|for|with|at|from|about|into|around|between|is|are|was|i|we|i'm|i've|i'd|it's|there's|we're|have|has|got|need|needs|want|like|get|some|could|would|next|um+|uh+|er+|hmm+|well|actually|maybe|let me (?:see|think|check)|hold on|hang on|one (?:second|moment)|(?:can|could|would|do|if) you)$/
const COMPLETE_ANYWAY =
  /\b(?:(?:it|that|there) (?:is|was)|(?:yes|yeah) (?:i|we|it|that) \w+|(?:all|what|everything) (?:i|we) (?:need|want)|as well)$/
const OPENER_ONLY =
  /^(?:(?:hi|hello|hey|there|yes|yeah|okay|so|oh|good (?:morning|afternoon|evening))\b ?)+(?:(?:this is|it's|i'm|my name is|my name's) \w+(?: \w+)?)?$|^(?:this is|my name is) \w+(?: \w+)?$/
const DIGIT = /\d|\b(?:zero|oh|one|two|three|four|five|six|seven|eight|nine)\b/g
const LISTENING_NOISE = /^(?:(?:m+|h+m+|m+h+m+|u+h+|huh|u+m+|a+h+|oh|hi|hello|hey)\b ?)*$/
const AGREEING_NOISE = /^(?:(?:ok|okay|yeah|yep|right|sure|all right|alright)\b ?)+$/
const SHORTEST_ECHO_WORDS = 3

/**
 * How long a pause ends the answer. The recogniser closes even half a sentence with a full stop,
 * so the words decide: "my address is" earns more time than "yes".
 */
export function pauseThatEndsTurnMs(heard: string, { expects = 'open', say }: Turn): number {
  const words = plainWords(heard)
  if (words === '') return PAUSE_MS.wordless
  if (expects === 'phone_number') {
    const digitCount = words.match(DIGIT)?.length ?? 0
    if (digitCount > 0 && digitCount < NATIONAL_NUMBER_DIGITS) return PAUSE_MS.midNumber
  }
  const isDangling = DANGLING_WORD.test(words) && !COMPLETE_ANYWAY.test(words)
  const isAskedForName = /\bname\b/i.test(say.at(-1) ?? '')
  const isWarmingUp = expects === 'open' && !isAskedForName && OPENER_ONLY.test(words)
  if (isDangling || isWarmingUp) return PAUSE_MS.unfinished
  return expects === 'short' ? PAUSE_MS.short : PAUSE_MS.open
}

/** Whether words that overlap the assistant's are a cough, an "mm-hmm" or its own echo. */
export function isFalseInterruption(heard: string, turn: Turn): boolean {
  const words = plainWords(heard)
  if (LISTENING_NOISE.test(words)) return true
  if (turn.expects !== 'short' && AGREEING_NOISE.test(words)) return true
  const isLongEnough = words.split(' ').length >= SHORTEST_ECHO_WORDS
  return isLongEnough && plainWords(turn.say.join(' ')).includes(words)
}

export function isWholeNumber(digits: string): boolean {
  return digits.replace(/^1/, '').length >= NATIONAL_NUMBER_DIGITS
}

function plainWords(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[^a-z\d']+/g, ' ')
    .trim()
}
