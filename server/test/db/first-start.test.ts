import { once } from 'node:events'
import { existsSync, readdirSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished, vi } from 'vitest'
import { openEmbedded } from '../../src/db/embedded/driver.ts'
import { spawnCommand } from '../support/server-process.ts'

it('a server that is killed while it makes its database leaves a folder that opens', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'crm-test-'))
  onTestFinished(() => rm(DATA_DIR, { recursive: true }))
  const server = spawnCommand(['serve'], { DATA_DIR })
  onTestFinished(() => void server.kill('SIGKILL'))
  const isHalfMade = () =>
    readdirSync(DATA_DIR).some((name) => existsSync(join(DATA_DIR, name, 'PG_VERSION')))
  await vi.waitUntil(isHalfMade, { timeout: 60_000, interval: 1 })
  server.kill('SIGKILL')
  await once(server, 'close')

  const driver = await openEmbedded(DATA_DIR)
  const { rows } = await driver.pool.query('SELECT 1 AS one').finally(() => driver.close())
  expect(rows).toEqual([{ one: 1 }])
}, 120_000)
