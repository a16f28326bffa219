import { link, readFile, rm, writeFile } from 'node:fs/promises'
import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { StartupError } from '../kernel/errors.ts'
import { randomToken, Secrets } from '../kernel/secrets.ts'
import type { Settings } from '../kernel/settings.ts'
import type { Database } from './database.ts'
import { rememberOnce } from './system/server-state.ts'

export const KEY_FILE = 'secret.key'

/** Another key would break every link already sent, so the database remembers which it has met. */
export async function loadSecrets(db: Database, settings: Settings): Promise<Secrets> {
  const file = join(settings.DATA_DIR, KEY_FILE)
  const secrets = new Secrets(settings.SECRET_KEY ?? (await readOrCreateKey(file)))
  const fingerprint = fingerprintOf(secrets)
  if ((await db.system(rememberOnce('key_fingerprint', fingerprint))) !== fingerprint) {
    throw new StartupError(
      `This database was set up with another key. Restore ${file}, or set SECRET_KEY to its text.`
    )
  }
  return secrets
}

/** Whether start-up would accept the key at hand. Makes none. */
export async function hasKey(settings: Settings, fingerprint: string): Promise<boolean> {
  const key =
    settings.SECRET_KEY ?? (await readKey(join(settings.DATA_DIR, KEY_FILE)).catch(() => ''))
  return fingerprintOf(new Secrets(key)) === fingerprint
}

function fingerprintOf(secrets: Secrets): string {
  return secrets.signature('fingerprint', '')
}

async function readKey(file: string): Promise<string> {
  return (await readFile(file, 'utf8')).trim()
}

async function readOrCreateKey(file: string): Promise<string> {
  if (!existsSync(file)) {
    // Linked into place, the key is whole after any crash, and the first of two processes wins.
    const draft = `${file}.${randomUUID()}`
    await writeFile(draft, randomToken(), { mode: 0o600, flush: true })
    await link(draft, file).catch((error: unknown) => {
      if (!existsSync(file)) throw error
    })
    await rm(draft)
  }
  return readKey(file)
}
