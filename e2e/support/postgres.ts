import { execFile } from 'node:child_process'
import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

const SCRIPT = join(import.meta.dirname, '../../.ci/postgres')

/** A PostgreSQL of the test's own, which it may crash. */
export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'crm-postgres-'))
  const control = async (action: string) =>
    (await promisify(execFile)(SCRIPT, [action, folder])).stdout.trim()
  return {
    url: await control('start'),
    crashAndRestart: () => control('crash'),
    stop: async () => void (await control('stop')),
  }
}
