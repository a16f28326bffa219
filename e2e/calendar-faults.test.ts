import { expect, it, onTestFinished } from 'vitest'
import { googleOwner } from '../server/test/features/calendar/google-owner.ts'
import { january } from '../server/test/features/follow-ups/office.ts'
import { startTestServer } from '../server/test/support/server.ts'
import { newStorage, postgresAdminUrl } from '../server/test/support/storage.ts'

it('makes one calendar and sends each event once, with two servers on PostgreSQL', async () => {
  const storage = await newStorage(postgresAdminUrl())
  const servers = [await startTestServer(storage.env), await startTestServer(storage.env)]
  onTestFinished(() => Promise.all(servers.map(({ stop }) => stop())).then(storage.remove))
  const owner = await googleOwner(servers[0])
  await owner.setClock(january(12, '10:00'))
  const writes: string[] = []
  for (const { world } of servers) {
    world.google.scripts.set(owner.id, ({ method, path }) => {
      if (path.includes('/events')) writes.push(method)
      return undefined
    })
  }

  const starts = Array.from({ length: 16 }, (_, index) => january(13 + index, '09:00'))
  await Promise.all(starts.map((start) => owner.book(start)))
  const syncStates = async () =>
    (await owner.all('/appointments')).map(({ syncState }) => syncState)
  await expect.poll(syncStates).toEqual(starts.map(() => 'synced'))
  expect(await owner.starts()).toEqual(starts)
  expect(writes).toEqual(starts.map(() => 'POST'))
})

it('gives up on a Google that never answers', async () => {
  const server = await startTestServer()
  onTestFinished(server.stop)
  const owner = await googleOwner(server)
  owner.script(() => new Promise(() => undefined))
  const visit = await owner.book(january(14, '09:00'))
  await expect.poll(() => owner.syncState(visit), { timeout: 30_000 }).toBe('error')
  expect((await owner.connection()).problem).toBe('Google did not answer.')
})
