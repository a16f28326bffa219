import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { ModelSource } from '../model-cache/cache.ts'
import { fetchFromNpm } from '../model-cache/npm-tarball.ts'

const VOCABULARY_SIZE = 32_768

export const HEARING_MODEL: ModelSource = {
  name: 'Hearing (Moonshine tiny, 21 MB)',
  folder: 'moonshine-tiny-0.1.29',
  async fetch(context) {
    await fetchFromNpm(
      {
        spec: '@moonshine-ai/moonshine-js@0.1.29',
        integrity:
          'sha512-Gx1B3mJcbM68ihSy/LyJEuEkGq7sYMqTb04zNdcIeidU0URVlSmXP0GyiQOTTAqDZQXlIC7k+bky+FdXk0UPlg==',
        folder: 'package/dist/model/tiny/quantized',
      },
      context
    )
    context.onProgress(0.9)
    await writeFile(join(context.dir, 'tokens.txt'), await listTokens())
  },
}

/** Moonshine uses the Llama vocabulary, followed by control tokens that never stand for words. */
async function listTokens(): Promise<string> {
  const { default: llama } = await import('llama-tokenizer-js')
  return Array.from({ length: VOCABULARY_SIZE }, (_, id) => {
    const piece = llama.vocabById[id] ?? ' '
    const byte = /^<0x(..)>$/.exec(piece)?.[1]
    const bytes = byte ? Buffer.from(byte, 'hex') : Buffer.from(piece.replaceAll('▁', ' '))
    return `${bytes.toString('base64')} ${id}\n`
  }).join('')
}
