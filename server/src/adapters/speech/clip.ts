import decodeWav from '@audio/decode-wav'
import { Refusal } from '../../kernel/errors.ts'
import type { Speech } from './types.ts'

export const MAX_CLIP_BYTES = 6 * 2 ** 20

const LONGEST_CLIP_SEC = 30
const RATE_HZ = { lowest: 8000, highest: 96_000 }
const FULL_SCALE = 32_767

/** The words in an uploaded WAV file, or '' if it has none. */
export async function hearClip(speech: Speech, bytes: Uint8Array): Promise<string> {
  const { channelData, sampleRate } = await Promise.resolve(bytes)
    .then(decodeWav)
    .catch(() => ({ channelData: [], sampleRate: 0 }))
  const [channel] = channelData
  if (!channel || sampleRate < RATE_HZ.lowest || sampleRate > RATE_HZ.highest) {
    throw new Refusal('invalid', 'Send the audio as a WAV file recorded at 8 to 96 kHz.')
  }
  if (channel.length > LONGEST_CLIP_SEC * sampleRate) {
    throw new Refusal('too_large', `Keep a spoken question under ${LONGEST_CLIP_SEC} seconds.`)
  }
  const samples = new Int16Array(
    channel.map((sample) => Math.max(-1, Math.min(1, sample)) * FULL_SCALE)
  )
  return speech.hear({ samples, sampleRateHz: sampleRate }, 'live')
}
