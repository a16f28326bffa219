import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

const NOT_SOURCE = /^(\..*|node_modules|dist|test|ios|android|.*\.tsbuildinfo|expo-env\.d\.ts)$/

/** Paths from the root, without tests and without what tools make. */
export function filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path]
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesUnder(`${path}/${name}`))
}
