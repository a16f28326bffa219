import { DAY_MS } from '@crm/core/time'
import { existsSync } from 'node:fs'
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { StartupError } from '../kernel/errors.ts'
import type { Database } from './database.ts'
import { listLiveOwners } from './system/leases.ts'

const MARKS_FOLDER = 'processes'

/** Left before the process takes its lease, so that whoever sees the lease can see the mark. */
export async function markFolder(dataDir: string, ownerId: string): Promise<void> {
  await mkdir(join(dataDir, MARKS_FOLDER), { recursive: true })
  await writeFile(join(dataDir, MARKS_FOLDER, ownerId), '')
}

/** A folder that lacks a running process's mark lacks its recordings too. A copy soon does. */
export async function requireSharedFolder(db: Database, dataDir: string): Promise<void> {
  const marks = join(dataDir, MARKS_FOLDER)
  const owners = await db.system(listLiveOwners())
  if (!owners.every((ownerId) => existsSync(join(marks, ownerId)))) {
    throw new StartupError(
      `Another process uses this database with a DATA_DIR other than ${dataDir}, so neither ` +
        'could play the other’s recordings. Give every process the same shared folder.'
    )
  }
  for (const name of await readdir(marks)) {
    const mark = await stat(join(marks, name)).catch(() => null)
    const isStale = mark && Date.now() - mark.mtimeMs > DAY_MS && !owners.includes(name)
    if (isStale) await rm(join(marks, name), { force: true })
  }
}
