import { join } from 'node:path'
import sherpa, { type OfflineRecognizer } from 'sherpa-onnx-node'
import { resample, scaleToPeak, type Wave } from './wave.ts'

const MODEL_RATE_HZ = 16_000
const PEAK = 0.7
/** The model often gives nothing for a short answer, and then hears it with other margins. */
const MARGINS_MS = [100, 500]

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
    const samples = scaleToPeak(resample(wave, MODEL_RATE_HZ), PEAK)
    for (const marginMs of MARGINS_MS) {
      const text = await decode(recognizer, samples, (marginMs * MODEL_RATE_HZ) / 1000)
      if (/[a-z\d]/i.test(text)) return text
    }
    return ''
  }
}

async function decode(recognizer: OfflineRecognizer, sound: Float32Array, margin: number) {
  const samples = new Float32Array(sound.length + 2 * margin)
  samples.set(sound, margin)
  const stream = recognizer.createStream()
  stream.acceptWaveform({ samples, sampleRate: MODEL_RATE_HZ })
  const { text } = await recognizer.decodeAsync(stream)
  return withoutLoops(text.replaceAll('"', '')).trim()
}

/** On noise the decoder can repeat itself until it runs out of room. */
function withoutLoops(text: string): string {
  return text.replace(/(.{4,40}?)\1{3,}/g, '$1')
}
