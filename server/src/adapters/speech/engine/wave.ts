import sherpa from 'sherpa-onnx-node'

export interface Wave {
  samples: Float32Array
  sampleRate: number
}

interface Trim {
  audibleShareOfPeak: number
  leadMs: number
  tailMs: number
}

export function resample({ samples, sampleRate }: Wave, toHz: number): Float32Array {
  return sampleRate === toHz ? samples : new sherpa.LinearResampler(sampleRate, toHz).flush(samples)
}

export function scaleToPeak(samples: Float32Array, peak: number): Float32Array {
  const gain = peak / (peakOf(samples) || 1)
  return samples.map((sample) => sample * gain)
}

export function trimSilence({ samples, sampleRate }: Wave, trim: Trim): Wave {
  const audible = peakOf(samples) * trim.audibleShareOfPeak
  const isAudible = (sample: number) => Math.abs(sample) > audible
  const samplesIn = (ms: number) => Math.round((ms * sampleRate) / 1000)
  const start = Math.max(0, samples.findIndex(isAudible) - samplesIn(trim.leadMs))
  const end = samples.findLastIndex(isAudible) + samplesIn(trim.tailMs)
  return { samples: samples.slice(start, end), sampleRate }
}

function peakOf(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
}
