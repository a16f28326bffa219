import { tryLock } from 'fs-native-extensions'
import { closeSync, openSync } from 'node:fs'
import { join } from 'node:path'
import { StartupError } from '../../kernel/errors.ts'

/** Two processes on one embedded database lose data silently. A crash frees this lock. */
export function lockFolder(folder: string): () => void {
  const descriptor = openSync(join(folder, 'lock'), 'a')
  if (tryLock(descriptor)) return () => closeSync(descriptor)
  closeSync(descriptor)
  throw new StartupError(
    `Another server is using ${folder}. Stop it, or set DATA_DIR to another folder.`
  )
}
