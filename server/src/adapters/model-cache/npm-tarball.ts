import { execFile } from 'node:child_process'
import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { extract } from 'tar'
import type { FetchContext } from './cache.ts'
import { verifyChecksum } from './checksum.ts'

interface TarballFolder {
  spec: string
  sha256: string
  /** The folder inside the tarball whose files are kept. */
  folder: string
}

const PACK_TIMEOUT_MS = 15 * 60_000

/** npm does the fetching, so that the operator's registry, proxy and cache all apply. */
export async function fetchFromNpm(wanted: TarballFolder, context: FetchContext): Promise<void> {
  const { dir, signal } = context
  await pack(wanted.spec, dir, signal)
  const [name = ''] = await readdir(dir)
  const file = join(dir, name)
  await verifyChecksum(file, wanted.sha256)
  context.onProgress(0.9)
  const strip = wanted.folder.split('/').length
  await extract({ file, cwd: dir, strip, preserveOwner: false }, [wanted.folder])
  await rm(file)
}

function pack(spec: string, dir: string, signal: AbortSignal): Promise<void> {
  const args = ['pack', spec, '--ignore-scripts', '--prefer-offline', '--loglevel=error']
  const options = {
    env: { ...process.env, npm_config_pack_destination: dir },
    shell: process.platform === 'win32',
    timeout: PACK_TIMEOUT_MS,
    signal,
  }
  return new Promise((resolve, reject) => {
    execFile('npm', args, options, (error, _stdout, stderr) => {
      if (!error) return resolve()
      // The rest of npm's output can quote a registry address with its password.
      const code = /\bcode (\w+)/.exec(stderr)?.[1] ?? error.code ?? 'timed out'
      reject(new Error(`npm could not fetch ${spec} (${code})`))
    })
  })
}
