import sherpa from 'sherpa-onnx-node'

export interface Wave {
  samples: Float32Array
  sampleRate: number
}

const AUDIBLE_SHARE_OF_PEAK = 0.01
const MARGIN_MS = 25

export function resample({ samples, sampleRate }: Wave, toHz: number): Float32Array {
  return sampleRate === toHz ? samples : new sherpa.LinearResampler(sampleRate, toHz).flush(samples)
}

export function scaleToPeak(samples: Float32Array, peak: number): Float32Array {
  const gain = peak / (peakOf(samples) || 1)
  return samples.map((sample) => sample * gain)
}

/** Voices begin with up to a quarter second of silence, which a caller would hear as delay. */
export function trimSilence({ samples, sampleRate }: Wave): Wave {
  const audible = peakOf(samples) * AUDIBLE_SHARE_OF_PEAK
  const isAudible = (sample: number) => Math.abs(sample) > audible
  const margin = Math.round((MARGIN_MS * sampleRate) / 1000)
  const start = Math.max(0, samples.findIndex(isAudible) - margin)
  return { samples: samples.slice(start, samples.findLastIndex(isAudible) + margin), sampleRate }
}

function peakOf(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
}
