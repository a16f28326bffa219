import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { fileURLToPath } from 'node:url'
import { withConnection, type Driver } from './driver.ts'

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url))

export function applyMigrations(driver: Driver): Promise<void> {
  return withConnection(driver, async (connection) => {
    await connection.query(`SELECT pg_advisory_lock(hashtext('crm migrations'))`)
    try {
      await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_FOLDER })
    } finally {
      await connection.query('SELECT pg_advisory_unlock_all()')
    }
  })
}
