import { join } from 'node:path'
import { phonemize } from 'phonemizer'
import sherpa from 'sherpa-onnx-node'
import { readPiperConfig } from '../voice-models.ts'
import type { Wave } from './wave.ts'

/** Lower than Piper's defaults: less variation, so that numbers survive a phone line. */
const NOISE = { noiseScale: 0.5, noiseScaleW: 0.3 }

export async function loadPiper(dir: string): Promise<(text: string) => Promise<Wave>> {
  const { espeak } = await readPiperConfig(dir)
  const voice = await sherpa.OfflineTts.createAsync({
    model: {
      vits: { model: join(dir, 'voice.onnx'), tokens: join(dir, 'tokens.txt'), ...NOISE },
      numThreads: 1,
    },
  })

  return async (text) => {
    // The phonemizer drops the punctuation that gives the voice its pauses and its rising question.
    const clauses = await phonemize(text, espeak.voice)
    const phonemes = clauses.join(', ') + (/[,?!]$/.exec(text)?.[0] ?? '.')
    const codepoints = Array.from(phonemes.normalize('NFD'), (sign) => sign.codePointAt(0) ?? 0)
    return voice.generateAsync({ text: '', generationConfig: { phonemeCodepoints: [codepoints] } })
  }
}
