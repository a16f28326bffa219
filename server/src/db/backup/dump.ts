import { mkdir, open, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import pg from 'pg'
import { withConnection, type Driver } from '../driver.ts'
import { countMigrations } from '../migrate.ts'
import { MANIFEST_FILE, tableFile, type Manifest } from './manifest.ts'

const ROWS_PER_FETCH = 200

/** Writes one consistent moment of the database, in a form that either kind can load. */
export function dumpDatabase(driver: Driver, folder: string): Promise<void> {
  return withConnection(driver, async (connection) => {
    await mkdir(folder, { recursive: true })
    await connection.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY')
    const migrations = await countMigrations(connection)
    // Leases belong to running processes, and none of those come along.
    const tables = await connection.query<{ name: string }>(
      `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('leases', 'migrations')`
    )
    const manifest: Manifest = { format: 1, migrations, rowCounts: {} }
    for (const { name } of tables.rows) {
      manifest.rowCounts[name] = await dumpTable(connection, name, join(folder, tableFile(name)))
    }
    await connection.query('COMMIT')
    await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest))
  })
}

async function dumpTable(connection: pg.PoolClient, table: string, path: string): Promise<number> {
  const file = await open(path, 'w')
  let rowCount = 0
  try {
    await connection.query(
      `DECLARE dumped CURSOR FOR SELECT to_jsonb(t)::text AS line FROM ${pg.escapeIdentifier(table)} t`
    )
    for (;;) {
      const { rows } = await connection.query<{ line: string }>(
        `FETCH ${ROWS_PER_FETCH} FROM dumped`
      )
      if (!rows.length) break
      await file.appendFile(rows.map(({ line }) => `${line}\n`).join(''))
      rowCount += rows.length
    }
    await connection.query('CLOSE dumped')
    return rowCount
  } finally {
    await file.close()
  }
}
