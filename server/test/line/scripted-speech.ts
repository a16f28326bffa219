import { isQuiet, silence } from '../../src/adapters/phone/audio.ts'

const QUIETEST_LEVEL = 1500
const LEVEL_STEP = 1.12
const MS_PER_LETTER = 25
const ASSISTANT_SENTENCE_MS = 60

/**
 * Replaces a server's models with a code that survives G.711: each of these lines is a buzz of its
 * own loudness, as long as its text, and anything else is a short buzz that is heard as nothing.
 */
export function useScriptedSpeech(speech, lines: string[]): void {
  async function say({ text }) {
    const level = QUIETEST_LEVEL * LEVEL_STEP ** (lines.indexOf(text) + 1)
    const isGreetingOfMachine = text.includes('my voicemail')
    const durationMs = lines.includes(text)
      ? 400
      : isGreetingOfMachine
        ? text.length * MS_PER_LETTER
        : ASSISTANT_SENTENCE_MS
    return silence(durationMs).map((_, at) => (at % 40 < 20 ? level : -level))
  }

  Object.assign(speech, {
    say,
    async *sayInPhrases(request) {
      yield await say(request)
    },
    async hear({ samples }) {
      const peak = samples.reduce((highest, sample) => Math.max(highest, sample), 0)
      return lines[Math.round(Math.log(peak / QUIETEST_LEVEL) / Math.log(LEVEL_STEP)) - 1] ?? ''
    },
    hearingStatus: () => ({ state: 'ready' }),
    createDetector: () => ({ isVoiced: (frame) => !isQuiet(frame), close() {} }),
  })
}
