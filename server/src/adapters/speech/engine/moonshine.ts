import { join } from 'node:path'
import sherpa, { type OfflineRecognizer } from 'sherpa-onnx-node'
import { resample, scaleToPeak, trimSilence, type Wave } from './wave.ts'

const MODEL_RATE_HZ = 16_000
const SHORTEST_WORD_SEC = 0.1
/** The encoder's convolutions fail on less. */
const SHORTEST_INPUT_SAMPLES = MODEL_RATE_HZ / 4
const PEAK = 0.7
/** Silence in front of a short answer makes the model give nothing, while some after it helps. */
const TRIM = { audibleShareOfPeak: 0.05, leadMs: 60, tailMs: 160 }
const TRAILING_SILENCES_MS = [200, 0]

export async function loadMoonshine(dir: string): Promise<(wave: Wave) => Promise<string>> {
  const recognizer = await sherpa.OfflineRecognizer.createAsync({
    modelConfig: {
      moonshine: {
        encoder: join(dir, 'encoder_model.onnx'),
        mergedDecoder: join(dir, 'decoder_model_merged.onnx'),
      },
      tokens: join(dir, 'tokens.txt'),
      numThreads: 1,
    },
  })
  return async (wave) => {
    if (wave.samples.length < SHORTEST_WORD_SEC * wave.sampleRate) return ''
    const samples = scaleToPeak(resample(trimSilence(wave, TRIM), MODEL_RATE_HZ), PEAK)
    for (const silenceMs of TRAILING_SILENCES_MS) {
      const text = await decode(recognizer, samples, (silenceMs * MODEL_RATE_HZ) / 1000)
      if (/[a-z\d]/i.test(text)) return text
    }
    return ''
  }
}

async function decode(recognizer: OfflineRecognizer, sound: Float32Array, silence: number) {
  const samples = new Float32Array(Math.max(sound.length + silence, SHORTEST_INPUT_SAMPLES))
  samples.set(sound)
  const stream = recognizer.createStream()
  stream.acceptWaveform({ samples, sampleRate: MODEL_RATE_HZ })
  const { text } = await recognizer.decodeAsync(stream)
  return withoutLoops(text.replaceAll('"', '')).trim()
}

/** On noise the decoder can repeat itself until it runs out of room. */
function withoutLoops(text: string): string {
  return text.replace(/(.{4,40}?)\1{3,}/g, '$1')
}
