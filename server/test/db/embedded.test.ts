import { PGlite } from '@electric-sql/pglite'
import nodeFs from 'node:fs'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import {
  DURABLE_START_PARAMS,
  SyncingFilesystem,
} from '../../src/db/embedded/syncing-filesystem.ts'
import { apiClient } from '../support/api.ts'
import { newBusiness } from '../support/business.ts'
import { spawnServer } from '../support/server-process.ts'
import { newStorage } from '../support/storage.ts'

async function embeddedStorage() {
  const storage = await newStorage(null)
  onTestFinished(storage.remove)
  return storage.env
}

describe('the embedded database', () => {
  it('reaches fsync on every commit', async () => {
    const fs = new SyncingFilesystem(join((await embeddedStorage()).DATA_DIR, 'database'))
    const database = await PGlite.create({ fs, startParams: DURABLE_START_PARAMS })
    const fsync = vi.spyOn(nodeFs, 'fsyncSync')
    onTestFinished(() => fsync.mockRestore())
    for (let n = 0; n < 20; n++)
      await database.query(`INSERT INTO server_state VALUES ('${n}', '1')`)
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20)
    await database.close()
  })

  it('serves one process, and keeps what it acknowledged through kill -9', async () => {
    const env = await embeddedStorage()
    const first = await spawnServer(env)
    onTestFinished(first.kill)
    const owner = await newBusiness(first.url, { now: '2031-05-06T15:00:00Z' })
    await expect(spawnServer(env)).rejects.toThrow(/Another server is using/)

    const acknowledged: string[] = []
    const writing = (async () => {
      for (;;) acknowledged.push((await owner.post('/contacts', { firstName: 'Maria' })).id)
    })().catch(() => {})
    await expect.poll(() => acknowledged.length).toBeGreaterThan(30)
    await first.kill()
    await writing

    const second = await spawnServer(env)
    onTestFinished(second.kill)
    const api = apiClient(second.url, owner.token)
    expect((await api.all('/contacts')).map(({ id }) => id)).toEqual(
      expect.arrayContaining(acknowledged)
    )
    expect((await api.get('/health')).now).toMatch(/^2031-05-06T15/)
    expect(await second.stop()).toBe(0)

    const live = { ...env, MODE: 'live', SIP_HOST: '127.0.0.1', SIP_PORT: '0' }
    await expect(spawnServer(live)).rejects.toThrow(/MODE is live, but this database holds sandbox/)
    await rm(join(env.DATA_DIR, 'secret.key'))
    await expect(spawnServer(env)).rejects.toThrow(/set up with another key/)
  }, 120_000)
})
