import { createHash, randomUUID } from 'node:crypto'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { cp, mkdtemp, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { openEmbedded } from '../../src/db/embedded/driver.ts'
import { applyMigrations, MIGRATIONS_FOLDER } from '../../src/db/migrate.ts'

export interface TestStorage {
  /** DATA_DIR, and DATABASE_URL on PostgreSQL. */
  env: Record<string, string>
  remove(): Promise<void>
}

/** A new, empty database: on the PostgreSQL that `adminUrl` names, or else embedded. */
export async function newStorage(
  adminUrl: string | null = process.env.TEST_ON_EMBEDDED
    ? null
    : (process.env.TEST_DATABASE_URL ?? null)
): Promise<TestStorage> {
  const folder = await mkdtemp(join(tmpdir(), 'crm-test-'))
  const removeFolder = () => rm(folder, { recursive: true, force: true })
  if (!adminUrl) {
    await cp(await embeddedTemplate(), folder, { recursive: true })
    return { env: { DATA_DIR: folder }, remove: removeFolder }
  }

  const name = `crm_test_${randomUUID().replaceAll('-', '')}`
  await administer(adminUrl, `CREATE DATABASE ${name}`)
  return {
    env: { DATA_DIR: folder, DATABASE_URL: new URL(`/${name}`, adminUrl).href },
    async remove() {
      await administer(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`)
      await removeFolder()
    },
  }
}

export function postgresAdminUrl(): string {
  const url = process.env.TEST_DATABASE_URL
  if (!url)
    throw new Error('This needs PostgreSQL: set TEST_DATABASE_URL to a superuser’s address.')
  return url
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

// Creating a database takes seconds, and copying a migrated one a fraction of that.
async function embeddedTemplate(): Promise<string> {
  const hash = createHash('sha256')
  for (const maker of ['migrate.ts', 'embedded/worker.ts']) {
    hash.update(readFileSync(new URL(`../../src/db/${maker}`, import.meta.url)))
  }
  for (const file of readdirSync(MIGRATIONS_FOLDER).filter((name) => name.endsWith('.sql'))) {
    hash.update(readFileSync(join(MIGRATIONS_FOLDER, file)))
  }
  const template = join(tmpdir(), `crm-template-${hash.digest('hex').slice(0, 16)}`)
  if (existsSync(template)) return template

  const draft = await mkdtemp(`${template}-`)
  const driver = await openEmbedded(draft)
  await applyMigrations(driver).finally(() => driver.close())
  await rename(draft, template).catch(() => rm(draft, { recursive: true }))
  return template
}
