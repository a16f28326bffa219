const FRAME_MS = 20
const LEAD_IN_MS = 400
const SHORTEST_SPEECH_MS = 160
const END_PAUSE_MS = 700
const LONGEST_QUESTION_MS = 15_000
const PATIENCE_MS = 10_000
const NOISE_MEMORY_MS = 3000
const QUIETEST_SPEECH = 0.01
const SPEECH_OVER_NOISE = 3

export type Recorded = { kind: 'question'; samples: Float32Array } | { kind: 'silence' }

/** Takes the microphone's samples, and gives the question once a pause has ended it. */
export function createQuestionRecorder(sampleRateHz: number) {
  const frameLength = Math.round((sampleRateHz * FRAME_MS) / 1000)
  const samples: number[] = []
  const levels: number[] = []
  let speech: { startMs: number; voicedMs: number; lastVoicedMs: number } | undefined

  function hearFrame(): Recorded | undefined {
    const frame = samples.slice(levels.length * frameLength, (levels.length + 1) * frameLength)
    const level = Math.hypot(...frame) / Math.sqrt(frameLength)
    const nowMs = levels.push(level) * FRAME_MS
    // The quietest recent moment is the noise of the room, or of the engine.
    const recent = levels.slice(-NOISE_MEMORY_MS / FRAME_MS)
    if (level > Math.max(QUIETEST_SPEECH, Math.min(...recent) * SPEECH_OVER_NOISE)) {
      speech ??= { startMs: nowMs, voicedMs: 0, lastVoicedMs: nowMs }
      speech.voicedMs += FRAME_MS
      speech.lastVoicedMs = nowMs
    }
    if (!speech) return nowMs >= PATIENCE_MS ? { kind: 'silence' } : undefined

    const hasPaused = nowMs - speech.lastVoicedMs >= END_PAUSE_MS
    if (hasPaused && speech.voicedMs < SHORTEST_SPEECH_MS) {
      speech = undefined
    } else if (hasPaused || nowMs - speech.startMs >= LONGEST_QUESTION_MS) {
      const first = (Math.max(0, speech.startMs - LEAD_IN_MS) / FRAME_MS) * frameLength
      return { kind: 'question', samples: Float32Array.from(samples.slice(first)) }
    }
    return undefined
  }

  return (chunk: Float32Array): Recorded | undefined => {
    for (const sample of chunk) {
      // A microphone that is still waking gives zeros, which would pass for a silent room.
      if (sample !== 0 || samples.length > 0) samples.push(sample)
    }
    while (samples.length >= (levels.length + 1) * frameLength) {
      const recorded = hearFrame()
      if (recorded) return recorded
    }
    return undefined
  }
}
