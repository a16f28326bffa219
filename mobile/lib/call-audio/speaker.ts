import { CALL_AUDIO_RATE_HZ } from '@crm/core/shapes/call-audio'
import { openOutput } from './device'
import { fromPcm } from './pcm'

export interface Speaker {
  /** Queues call audio behind what is playing. */
  play(pcm: Int16Array): void
  /** Closes once what is queued has played, and resolves then. */
  finish(): Promise<void>
  close(): void
}

/** Absorbs the uneven arrival of frames. */
const LEAD_SAMPLES = 0.08 * CALL_AUDIO_RATE_HZ

/** Open it straight from a tap: browsers keep any other audio silent. */
export function openSpeaker(): Speaker {
  const output = openOutput(CALL_AUDIO_RATE_HZ)
  const now = () => Math.ceil(output.nowSec() * CALL_AUDIO_RATE_HZ)
  let queuedUntil = 0
  let isClosed = false

  function close() {
    if (!isClosed) output.close()
    isClosed = true
  }

  return {
    close,
    play(pcm) {
      if (isClosed) return
      // Silence is where any delay that has built up is dropped.
      if (pcm.every((sample) => sample === 0)) {
        if (queuedUntil - now() < 2 * LEAD_SAMPLES) queuedUntil += pcm.length
        return
      }
      if (queuedUntil <= now()) queuedUntil = now() + LEAD_SAMPLES
      output.schedule(fromPcm(pcm), queuedUntil / CALL_AUDIO_RATE_HZ)
      queuedUntil += pcm.length
    },
    async finish() {
      const leftMs = isClosed ? 0 : ((queuedUntil - now()) * 1000) / CALL_AUDIO_RATE_HZ
      await new Promise((resolve) => setTimeout(resolve, leftMs))
      close()
    },
  }
}
