import { appendFile, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { VoiceId } from '@crm/core/shapes/models'
import * as z from 'zod'
import type { ModelSource } from '../model-cache/cache.ts'
import { fetchFromHub, type HubFile } from '../model-cache/hub.ts'

interface VoiceEntry {
  name: string
  description: string
  model?: ModelSource
}

type Pin = Pick<HubFile, 'bytes' | 'sha256'>

export const VOICES: Record<VoiceId, VoiceEntry> = {
  linda: {
    name: 'Linda',
    description: 'A clear American woman’s voice',
    model: piperVoice(
      'en/en_US/ljspeech/medium/en_US-ljspeech-medium',
      {
        bytes: 63_531_379,
        sha256: '6f52a751e2349abe7a76735eb09dc1875298c77ea2342ffd2fef79ff81b87f22',
      },
      { bytes: 4972, sha256: '141d612cc0a95ed7efc1ca936b845c2364967f2e9217c5dbfcf69fc4d6c65860' }
    ),
  },
  john: {
    name: 'John',
    description: 'A calm American man’s voice',
    model: piperVoice(
      'en/en_US/john/medium/en_US-john-medium',
      {
        bytes: 63_531_379,
        sha256: '789c6c875726e627ddee93d51d8727859abe9c091c3d141591f4b83c2072e988',
      },
      { bytes: 4965, sha256: 'af60f177b6b550f3d7a302720c0fb89e7f94a82b5dca464775ef63b1c69ba09a' }
    ),
  },
  cori: {
    name: 'Cori',
    description: 'A British woman’s voice, slower to answer',
    model: piperVoice(
      'en/en_GB/cori/high/en_GB-cori-high',
      {
        bytes: 114_219_352,
        sha256: '470b4dd634c98f8a4850d7626ffc3dfc90774628eeef6605a6dd8f88f30a5903',
      },
      { bytes: 4963, sha256: '9e7fb5b5671612c22f3c81cbe46c1ae87b031a4632bcb509e499dad6f1e2adec' }
    ),
  },
  basic: { name: 'Basic', description: 'A robotic voice that needs no download' },
}

const PiperConfig = z.object({
  audio: z.object({ sample_rate: z.number() }),
  espeak: z.object({ voice: z.string() }),
  phoneme_id_map: z.record(z.string(), z.tuple([z.number()])),
})

export async function readPiperConfig(dir: string): Promise<z.infer<typeof PiperConfig>> {
  return PiperConfig.parse(JSON.parse(await readFile(join(dir, 'voice.json'), 'utf8')))
}

function piperVoice(path: string, weights: Pin, config: Pin): ModelSource {
  const name = path.slice(path.lastIndexOf('/') + 1)
  return {
    name: `Voice (Piper ${name}, ${Math.round(weights.bytes / 1e6)} MB)`,
    folder: `piper-${name}-${weights.sha256.slice(0, 8)}`,
    async fetch(context) {
      const files = [
        { path: `${path}.onnx.json`, saveAs: 'voice.json', ...config },
        { path: `${path}.onnx`, saveAs: 'voice.onnx', ...weights },
      ]
      const revision = '787e2bde51f316fdd6727dbe37b765f37c766413'
      await fetchFromHub({ repository: 'rhasspy/piper-voices', revision, files }, context)
      await adaptForSherpa(context.dir)
    },
  }
}

/** sherpa-onnx wants Piper's settings inside the model file, and its phonemes as a list. */
async function adaptForSherpa(dir: string) {
  const config = await readPiperConfig(dir)
  const tokens = Object.entries(config.phoneme_id_map).map(([sign, [id]]) => `${sign} ${id}\n`)
  await writeFile(join(dir, 'tokens.txt'), tokens.join(''))
  const metadata = {
    model_type: 'vits',
    comment: 'piper',
    language: 'English',
    voice: config.espeak.voice,
    has_espeak: 1,
    n_speakers: 1,
    sample_rate: config.audio.sample_rate,
  }
  // Protocol buffers merge when concatenated, and field 14 of an ONNX model is `metadata_props`.
  const entries = Object.entries(metadata).map(([key, value]) =>
    shortField(14, shortField(1, Buffer.from(key)), shortField(2, Buffer.from(String(value))))
  )
  await appendFile(join(dir, 'voice.onnx'), Buffer.concat(entries))
}

function shortField(fieldNumber: number, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts)
  return Buffer.concat([Buffer.from([(fieldNumber << 3) | 2, content.length]), content])
}
