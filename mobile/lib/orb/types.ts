import type { Microphone } from '../call-audio/types'

/** Gives null when the user denies access. */
export type OpenOrbMicrophone = (
  onSamples: (samples: Float32Array, sampleRateHz: number) => void
) => Promise<Microphone | null>
