import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { basename } from 'node:path'
import { pipeline } from 'node:stream/promises'

/** Takes each publisher's own form: npm's `sha512-` and Base64, or a hub's SHA-256 in hex. */
export async function verifyChecksum(path: string, expected: string): Promise<void> {
  const isNpm = expected.startsWith('sha512-')
  const hash = createHash(isNpm ? 'sha512' : 'sha256')
  await pipeline(createReadStream(path), hash)
  if ((isNpm ? `sha512-${hash.digest('base64')}` : hash.digest('hex')) !== expected) {
    throw new Error(`${basename(path)} does not match its pinned checksum`)
  }
}
