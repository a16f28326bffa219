import type { CallLeg } from '../../adapters/phone/types.ts'
import type { Speech } from '../../adapters/speech/types.ts'
import type { Log } from '../../kernel/log.ts'
import { createUtteranceFinder, type Utterance } from './utterance.ts'

interface TranscribeOptions {
  leg: CallLeg
  speech: Speech
  log: Log
  onLine(line: { text: string; startedAtMs: number }): void
}

const PAUSE_THAT_ENDS_LINE_MS = 700
const LONGEST_LINE_MS = 30_000

/** Writes down one party of a bridged call. `finish` stops and waits for the last lines. */
export function transcribeLeg(options: TranscribeOptions): { finish(): Promise<void> } {
  const { leg, speech, log, onLine } = options
  const finder = createUtteranceFinder({ speech, log, urgency: 'background' })
  let current: Utterance | null = null
  let written = Promise.resolve()

  function endLine() {
    if (!current) return
    const startedAtMs = Date.now() - current.lengthMs
    const words = current.finish()
    current = null
    finder.reset()
    written = written.then(async () => {
      const text = await words
      if (text !== '') onLine({ text, startedAtMs })
    })
  }

  const stopHearing = leg.onAudio((frame) => {
    current = finder.push(frame)
    if (!current) return
    if (current.pauseMs >= PAUSE_THAT_ENDS_LINE_MS || current.lengthMs >= LONGEST_LINE_MS) endLine()
  })

  return {
    finish() {
      stopHearing()
      endLine()
      finder.close()
      return written
    },
  }
}
