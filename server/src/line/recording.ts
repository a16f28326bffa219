import { mkdir, open, type FileHandle } from 'node:fs/promises'
import { dirname } from 'node:path'
import { FRAME_SAMPLES, SAMPLE_RATE_HZ, type CallLeg } from '../adapters/phone/types.ts'
import type { Log } from '../kernel/log.ts'

const SAMPLES_PER_WRITE = 25 * FRAME_SAMPLES
const SAMPLE_BYTES = Int16Array.BYTES_PER_ELEMENT
const HEADER_BYTES = 44

/**
 * Mixes both sides into a WAV file until the leg ends. The header follows each write, so a crash
 * leaves a file that plays. Null when the file cannot be made; a disk fault never ends the call.
 */
export async function startRecording(
  leg: CallLeg,
  path: string,
  log: Log
): Promise<{ finished: Promise<void> } | null> {
  const report = (err: unknown) => log.error({ err }, 'A call could not be recorded')
  const file = await createFile(path).catch(report)
  if (!file) return null
  const mixed = new Int16Array(SAMPLES_PER_WRITE)
  let mixedSamples = 0
  let dataBytes = 0
  let writing = Promise.resolve()
  let hasFailed = false

  const append = async (samples: Int16Array) => {
    if (hasFailed) return
    const { bytesWritten } = await file.write(
      samples,
      0,
      samples.byteLength,
      HEADER_BYTES + dataBytes
    )
    dataBytes += bytesWritten
    await file.write(wavHeader(dataBytes), 0, HEADER_BYTES, 0)
  }

  function flush(): Promise<void> {
    const samples = mixed.slice(0, mixedSamples)
    mixedSamples = 0
    return (writing = writing
      .then(() => append(samples))
      .catch((err: unknown) => {
        hasFailed = true
        report(err)
      }))
  }

  leg.onExchange((heard, sent) => {
    for (let at = 0; at < FRAME_SAMPLES; at++) mixed[mixedSamples++] = mix(heard[at], sent[at])
    if (mixedSamples === SAMPLES_PER_WRITE) void flush()
  })
  const finished = leg.ended
    .then(flush)
    .then(() => file.sync().finally(() => file.close()))
    .catch(report)
  return { finished }
}

async function createFile(path: string): Promise<FileHandle> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 })
  return open(path, 'w', 0o600)
}

function mix(heard = 0, sent = 0): number {
  return Math.max(-32_768, Math.min(32_767, heard + sent))
}

function wavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES)
  header.write('RIFF', 0)
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(1, 20)
  header.writeUInt16LE(1, 22)
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  header.writeUInt32LE(SAMPLE_RATE_HZ * SAMPLE_BYTES, 28)
  header.writeUInt16LE(SAMPLE_BYTES, 32)
  header.writeUInt16LE(SAMPLE_BYTES * 8, 34)
  header.write('data', 36)
  header.writeUInt32LE(dataBytes, 40)
  return header
}
