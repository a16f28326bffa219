import { createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { FetchContext } from './cache.ts'
import { verifyChecksum } from './checksum.ts'

export interface HubFile {
  path: string
  saveAs: string
  bytes: number
  sha256: string
}

export interface HubFiles {
  repository: string
  revision: string
  files: HubFile[]
}

export async function fetchFromHub(wanted: HubFiles, context: FetchContext): Promise<void> {
  const base = `${context.hubUrl.replace(/\/$/, '')}/${wanted.repository}/resolve/${wanted.revision}`
  const totalBytes = wanted.files.reduce((sum, file) => sum + file.bytes, 0)
  let doneBytes = 0
  for (const file of wanted.files) {
    const target = join(context.dir, file.saveAs)
    await download(`${base}/${file.path}`, target, context.signal, (bytes) => {
      if (bytes > file.bytes) throw new Error(`${file.saveAs} is larger than it should be`)
      context.onProgress((doneBytes + bytes) / totalBytes)
    })
    await verifyChecksum(target, file.sha256)
    doneBytes += file.bytes
  }
}

/** Picks up after a dropped connection for as long as each try gets further. */
async function download(
  url: string,
  target: string,
  signal: AbortSignal,
  onBytes: (bytes: number) => void,
  fromByte = 0
): Promise<void> {
  const headers = fromByte > 0 ? { range: `bytes=${fromByte}-` } : undefined
  const { ok, status, body } = await fetch(url, { signal, headers })
  if (!ok || !body) throw new Error(`${new URL(url).host} answered ${status}`)
  const resumed = status === 206
  let bytes = resumed ? fromByte : 0
  try {
    await pipeline(
      async function* () {
        for await (const chunk of body as AsyncIterable<Uint8Array>) {
          onBytes((bytes += chunk.length))
          yield chunk
        }
      },
      createWriteStream(target, { flags: resumed ? 'r+' : 'w', start: bytes })
    )
  } catch (error) {
    const isDropped = error instanceof TypeError
    const savedBytes = isDropped ? (await stat(target)).size : 0
    if (savedBytes <= fromByte) throw error
    await download(url, target, signal, onBytes, savedBytes)
  }
}
