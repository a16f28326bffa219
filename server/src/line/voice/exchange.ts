import { FRAME_MS } from '../../adapters/phone/types.ts'
import type { CallerInput, Turn } from '../../assistant/types.ts'
import { startPlayback, type VoiceLine } from './playback.ts'
import { isFalseInterruption, isWholeNumber, pauseThatEndsTurnMs } from './turn-taking.ts'
import type { Utterance, UtteranceFinder } from './utterance.ts'

/** One question and its answer. Time passes only by frames, which the leg sends every 20 ms. */
export interface Exchange {
  hear(frame: Int16Array): void
  press(key: string): void
  readonly answer: Promise<CallerInput>
  /** What the caller had said when the line ended, if anything. */
  abandon(): Promise<CallerInput | null>
}

const SILENCE_MS = 6000
const KEY_GAP_MS = 3000
const INTERRUPT_AFTER_VOICED_MS = 240
const LONGEST_ANSWER_MS = 60_000
/** Talk that starts this early in a turn carries on the last answer; it cannot be a reply yet. */
const REACTION_MS = { toQuestion: 600, toPreamble: 1400 }
/** After this many, the line has an echo or a noisy room, and only words interrupt. */
const TOLERATED_FALSE_INTERRUPTIONS = 2

export function startExchange(line: VoiceLine, finder: UtteranceFinder, turn: Turn): Exchange {
  let playback = startPlayback(line, turn.say)
  let isPaused = false
  let falseInterruptions = 0
  let spokenMs = 0
  let idleMs = 0
  let digits = ''
  let talk: { utterance: Utterance; overlaps: boolean; isEarly: boolean } | null = null
  let isAnswered = false
  let resolveAnswer: (input: CallerInput | Promise<CallerInput>) => void
  const answer = new Promise<CallerInput>((resolve) => (resolveAnswer = resolve))

  const isSaid = () => playback.position === turn.say.length
  const mayInterrupt = () => isSaid() || playback.position >= (turn.mustHear ?? 0)

  function isTooEarly() {
    const isAsking = playback.position === turn.say.length - 1
    return !isSaid() && spokenMs < (isAsking ? REACTION_MS.toQuestion : REACTION_MS.toPreamble)
  }

  function settle(input: CallerInput | Promise<CallerInput>) {
    isAnswered = true
    playback.stop()
    finder.reset()
    resolveAnswer(input)
  }

  async function wordsOf({ utterance, isEarly }: NonNullable<typeof talk>): Promise<CallerInput> {
    const text = await utterance.finish()
    if (text === '') return { kind: 'unclear' }
    return isEarly ? { kind: 'speech', text, beforeQuestion: true } : { kind: 'speech', text }
  }

  function pause() {
    if (isSaid() || !mayInterrupt()) return
    playback.stop()
    isPaused = true
  }

  function carryOn() {
    talk = null
    finder.reset()
    if (!isPaused) return
    falseInterruptions += 1
    isPaused = false
    playback = startPlayback(line, turn.say, playback.position)
  }

  function followTalk(current: NonNullable<typeof talk>) {
    const { words, voicedMs, pauseMs, lengthMs } = current.utterance
    const isFalse = words !== null && current.overlaps && isFalseInterruption(words, turn)
    const isTrusted = falseInterruptions < TOLERATED_FALSE_INTERRUPTIONS
    if (words === null ? isTrusted && voicedMs >= INTERRUPT_AFTER_VOICED_MS : !isFalse) pause()
    if (!mayInterrupt()) return
    if (lengthMs >= LONGEST_ANSWER_MS) return settle(wordsOf(current))
    if (words === null || pauseMs < pauseThatEndsTurnMs(isFalse ? '' : words, turn)) return
    const isDeaf = line.speech.hearingStatus().state !== 'ready'
    const isClick = words === '' && voicedMs < INTERRUPT_AFTER_VOICED_MS / 2
    if (isClick || (isFalse && !isSaid() && !isDeaf)) carryOn()
    else settle(wordsOf(current))
  }

  function followKeys() {
    idleMs += FRAME_MS
    const isComplete =
      turn.expects !== 'phone_number' || digits.endsWith('#') || isWholeNumber(digits)
    if (!mayInterrupt() || (!isComplete && idleMs < KEY_GAP_MS)) return
    settle({ kind: 'keys', digits: digits.replace(/(?<=.)#$/, '') })
  }

  return {
    answer,
    hear(frame) {
      if (isAnswered) return
      if (playback.isAudible) spokenMs += FRAME_MS
      if (digits !== '') return followKeys()
      const utterance = finder.push(frame)
      if (utterance) {
        talk ??= { utterance, overlaps: !isSaid(), isEarly: isTooEarly() }
        return followTalk(talk)
      }
      idleMs = isSaid() ? idleMs + FRAME_MS : 0
      if (idleMs >= SILENCE_MS) settle({ kind: 'silence' })
    },
    press(key) {
      if (isAnswered || (digits !== '' && turn.expects !== 'phone_number')) return
      digits += key
      idleMs = 0
      pause()
    },
    async abandon() {
      const last = talk && !isAnswered ? await wordsOf(talk) : null
      return last?.kind === 'speech' ? last : null
    },
  }
}
