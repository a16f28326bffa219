import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import * as z from 'zod'
import type { ModelSource } from '../model-cache/cache.ts'
import { fetchFromNpm, runNpm } from '../model-cache/npm-tarball.ts'
import lockfile from './runtime-package/package-lock.json' with { type: 'json' }

const PLATFORM = `${process.platform}-${process.arch}`
const CPU_BUILDS: Record<string, string> = {
  'darwin-arm64': 'mac-arm64-metal',
  'darwin-x64': 'mac-x64',
  'win32-x64': 'win-x64',
  'win32-arm64': 'win-arm64',
}
const LockedPackage = z.object({ version: z.string(), integrity: z.string() })
const { version } = lockfile.packages['node_modules/node-llama-cpp']

/**
 * As a dependency, node-llama-cpp would add 700 MB of GPU builds to every install and compile
 * itself where none fits. So it is fetched like a model, by its own lockfile, with one CPU build.
 */
export const LLAMA_RUNTIME: ModelSource = {
  name: 'Language runtime (llama.cpp, 50 MB)',
  folder: `node-llama-cpp-${version}-${PLATFORM}`,
  async fetch({ dir, signal, onProgress }) {
    const build = `@node-llama-cpp/${CPU_BUILDS[PLATFORM] ?? PLATFORM}`
    const packages: Record<string, unknown> = lockfile.packages
    const locked = LockedPackage.safeParse(packages[`node_modules/${build}`]).data
    if (!locked) throw new Error(`llama.cpp has no build for ${PLATFORM}, so set LLM_URL`)

    await cp(new URL('./runtime-package', import.meta.url), dir, { recursive: true })
    await runNpm(['ci', '--omit=optional', '--prefix=.'], {}, signal, dir)
    onProgress(0.7)
    await fetchFromNpm(
      { spec: `${build}@${locked.version}`, integrity: locked.integrity, folder: 'package' },
      { dir: join(dir, 'node_modules', build), signal }
    )
  },
}
