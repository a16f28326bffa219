import { FRAME_SAMPLES, SAMPLE_RATE_HZ } from './types.ts'

/** Shared, so never write to it. */
export const SILENT_FRAME = new Int16Array(FRAME_SAMPLES)

const QUIET_LEVEL = 300

export function isQuiet(audio: Int16Array): boolean {
  let energy = 0
  for (const sample of audio) energy += sample * sample
  return energy <= QUIET_LEVEL * QUIET_LEVEL * audio.length
}

export function silence(durationMs: number): Int16Array {
  return new Int16Array(Math.round((durationMs * SAMPLE_RATE_HZ) / 1000))
}

export function tone(frequenciesHz: readonly number[], durationMs: number): Int16Array {
  const amplitude = 6000 / frequenciesHz.length
  return silence(durationMs).map((_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_RATE_HZ
    return frequenciesHz.reduce((sum, hertz) => sum + amplitude * Math.sin(angle * hertz), 0)
  })
}
