import { readMigrationFiles } from 'drizzle-orm/migrator'
import { fileURLToPath } from 'node:url'
import type pg from 'pg'
import { onlyRow, StartupError } from '../kernel/errors.ts'
import { withConnection, type Driver } from './driver.ts'

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url))

export function applyMigrations(driver: Driver): Promise<void> {
  return withConnection(driver, async (connection) => {
    await connection.query('BEGIN')
    await migrateInTransaction(connection)
    await connection.query('COMMIT')
  })
}

/** Drizzle's own migrator neither locks, nor stops part-way as a restore must, nor minds newer data. */
export async function migrateInTransaction(
  connection: pg.PoolClient,
  upTo?: number
): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })
  await connection.query(`
    SELECT pg_advisory_xact_lock(hashtext('crm migrations'));
    CREATE TABLE IF NOT EXISTS migrations (number integer PRIMARY KEY)`)
  const applied = await countMigrations(connection)
  if (Math.max(applied, upTo ?? 0) > known.length) {
    throw new StartupError('This data is from a newer release. Upgrade ai-voice-crm to open it.')
  }
  for (const [number, migration] of [...known.entries()].slice(applied, upTo)) {
    for (const statement of migration.sql) await connection.query(statement)
    await connection.query('INSERT INTO migrations VALUES ($1)', [number])
  }
}

export async function countMigrations(connection: pg.PoolClient): Promise<number> {
  const { rows } = await connection.query<{ count: number }>('SELECT count(*)::int FROM migrations')
  return onlyRow(rows).count
}
