export interface Microphone {
  close(): void
}

/** Hands over a few hundredths of a second at a time. Gives null when the user denies access. */
export type OpenMicrophone = (
  sampleRateHz: number,
  onSamples: (samples: Float32Array) => void
) => Promise<Microphone | null>

export interface Output {
  nowSec(): number
  schedule(samples: Float32Array<ArrayBuffer>, atSec: number): void
  close(): void
}
