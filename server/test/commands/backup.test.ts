import { mkdtemp, readdir, readFile, rm, writeFile, mkdir } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { describe, expect, it, onTestFinished } from 'vitest'
import { readSettings } from '../../src/kernel/settings.ts'
import { startServer } from '../../src/start.ts'
import { apiClient } from '../support/api.ts'
import { newBusiness } from '../support/business.ts'
import { runCommand } from '../support/server-process.ts'
import { newStorage } from '../support/storage.ts'
import { TEST_SETTINGS } from '../support/test-settings.ts'

const LISTS = ['contacts', 'calls', 'notes', 'messages', 'follow-ups', 'conversations']

async function serving(env) {
  const server = await startServer(readSettings({ ...TEST_SETTINGS, ...env }))
  onTestFinished(server.stop)
  return server
}

/** PostgreSQL when the tests run on it, so that the move from one kind to the other is covered. */
async function emptyStorage() {
  const storage = await newStorage()
  onTestFinished(storage.remove)
  await rm(storage.env.DATA_DIR, { recursive: true })
  return storage.env
}

describe('backup and restore', () => {
  it('carry a running embedded server’s rows, files and key to a new database', async () => {
    const source = await newStorage(null)
    const scratch = await mkdtemp(join(tmpdir(), 'crm-backup-'))
    onTestFinished(() => Promise.all([source.remove(), rm(scratch, { recursive: true })]))
    const before = await serving(source.env)
    const owner = await newBusiness(before.url)
    await owner.call('+13125550101', 'This is Zoë. Can I get an estimate on a new furnace?')
    await owner.post('/contacts', { firstName: 'Line\nbreak\u2028 "quoted" \\ 😀', tags: ['a,b'] })
    await expect.poll(() => owner.all('/messages')).toMatchObject([{ status: 'delivered' }])
    await expect.poll(() => owner.all('/notes')).toHaveLength(1)
    await mkdir(join(source.env.DATA_DIR, 'recordings'), { recursive: true })
    await writeFile(join(source.env.DATA_DIR, 'recordings', 'call.wav'), 'sound')

    const file = join(scratch, 'crm.tar.gz')
    expect(await runCommand(['backup', file], source.env)).toMatchObject({ code: 0 })
    const expected = await Promise.all(LISTS.map((list) => owner.all(`/${list}`)))
    expect((await runCommand(['restore', file], source.env)).output).toMatch(/is not empty/)

    const target = await emptyStorage()
    const cutShort = join(scratch, 'cut-short.tar.gz')
    await writeFile(cutShort, (await readFile(file)).subarray(0, -200))
    expect((await runCommand(['restore', cutShort], target)).output).toMatch(
      /cannot be read as a backup/
    )
    expect(await readdir(target.DATA_DIR)).toEqual([])

    expect(await runCommand(['restore', file], target)).toMatchObject({ code: 0 })
    const after = apiClient((await serving(target)).url, owner.token)
    expect(await Promise.all(LISTS.map((list) => after.all(`/${list}`)))).toEqual(expected)
    expect(await readFile(join(target.DATA_DIR, 'recordings', 'call.wav'), 'utf8')).toBe('sound')
    await after.post('/sandbox/texts', { from: '+13125550101', body: 'Thanks' })
    const [thread] = await after.all('/conversations')
    expect(thread.unreadCount).toBe(1)
  }, 120_000)
})
