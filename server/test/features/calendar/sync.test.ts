import { expect, it } from 'vitest'
import { calendarConnections } from '../../../src/db/schema/calendar.ts'
import { dropLeases, renewLease } from '../../../src/db/system/leases.ts'
import { revokeGrant } from '../../../src/sandbox/google/oauth.ts'
import { serverForFile } from '../../support/server.ts'
import { january } from '../follow-ups/office.ts'
import { googleOwner } from './google-owner.ts'

const server = serverForFile()
const [NINE, ELEVEN] = [january(14, '09:00'), january(14, '11:00')]

const connectionRow = async ({ id }) =>
  (await server.runtime.db.inBusiness(id, ({ tx }) => tx.select().from(calendarConnections)))[0]

it('creates, moves, deletes and brings back one event', async () => {
  const owner = await googleOwner(server)
  const visit = await owner.book(NINE)
  const path = `/appointments/${visit.id}`
  const eventId = visit.id.replaceAll('-', '')
  await expect
    .poll(() => owner.get(path))
    .toMatchObject({ syncState: 'synced', externalEventId: eventId })
  expect(await owner.events()).toMatchObject([
    {
      id: eventId,
      summary: 'Leak repair: Dana Cole',
      location: '9 Elm St',
      end: { dateTime: january(14, '10:00') },
    },
  ])

  await owner.patch(path, { start: ELEVEN })
  await expect.poll(owner.starts).toEqual([ELEVEN])
  await owner.post(`${path}/cancel`)
  await expect.poll(owner.starts).toEqual([])
  expect(await owner.post(`${path}/sync`)).toMatchObject({
    syncState: 'synced',
    externalEventId: null,
  })
  await owner.patch(path, { status: 'booked' })
  await expect.poll(owner.starts).toEqual([ELEVEN])
})

it('sends what is still ahead on connecting, and follows a contact’s new name and deletion', async () => {
  const owner = await googleOwner(server, { connected: false })
  await owner.book(january(10, '09:00'))
  const visit = await owner.book(NINE)
  expect((await owner.raw('POST', `/appointments/${visit.id}/sync`)).status).toBe(409)
  expect(await owner.post('/sandbox/connect')).toMatchObject({
    calendarConnected: true,
    paymentAccountId: expect.stringMatching(/^acct_/),
  })
  await expect.poll(owner.starts).toEqual([NINE])

  await owner.patch(`/contacts/${owner.dana.id}`, { lastName: 'Diaz' })
  await expect.poll(owner.events).toMatchObject([{ summary: 'Leak repair: Dana Diaz' }])
  await owner.delete(`/contacts/${owner.dana.id}`)
  await expect.poll(owner.events).toEqual([])
})

it('does not lose a move made while Google is being told the old time', async () => {
  const owner = await googleOwner(server)
  let hasMoved = false
  owner.script(async ({ path }) => {
    if (hasMoved || !path.endsWith('/events')) return
    hasMoved = true
    const [{ id }] = await owner.all('/appointments')
    await owner.patch(`/appointments/${id}`, { start: ELEVEN })
  })
  await owner.book(NINE)
  await expect.poll(owner.starts).toEqual([ELEVEN])
})

it.each(['rateLimitExceeded', 'tooManyRequests', 'backendError'])(
  'backs off after %s, and recovers by itself',
  async (failure) => {
    const owner = await googleOwner(server)
    await owner.setClock(january(12, '10:00'))
    owner.script(() => failure)
    const visit = await owner.book(NINE)
    await expect.poll(() => owner.syncState(visit)).toBe('error')
    expect((await owner.connection()).problem).toMatch(/^Google/)

    const waitsS = []
    for (let retry = 0; retry < 3; retry++) {
      const { dueAt } = await connectionRow(owner)
      await owner.setClock(new Date(dueAt.getTime() + 1))
      waitsS.push(((await connectionRow(owner)).dueAt.getTime() - dueAt.getTime()) / 1000)
    }
    expect(waitsS[1] / waitsS[0]).toBeCloseTo(2, 0)
    expect(waitsS[2] / waitsS[1]).toBeCloseTo(2, 0)

    owner.script(() => undefined)
    await owner.setClock(january(12, '11:30'))
    expect(await owner.syncState(visit)).toBe('synced')
    expect(await owner.connection()).toEqual({ status: 'connected', problem: null })
  }
)

it('lets other events pass one that Google refuses, and retries it on request', async () => {
  const owner = await googleOwner(server)
  const refused = await owner.book(NINE)
  await expect.poll(owner.starts).toEqual([NINE])
  owner.script(({ method }) => (method === 'PUT' ? 'invalid' : undefined))
  await owner.patch(`/appointments/${refused.id}`, { address: '1 Oak St' })
  await owner.book(ELEVEN)
  await expect.poll(owner.starts).toEqual([NINE, ELEVEN])
  await expect.poll(() => owner.syncState(refused)).toBe('error')

  owner.script(() => undefined)
  expect(await owner.post(`/appointments/${refused.id}/sync`)).toMatchObject({
    syncState: 'synced',
  })
})

it('books around busy times, also while Google cannot tell them or hangs', async () => {
  const owner = await googleOwner(server)
  const firstFree = async (from = january(14, '08:00')) =>
    (await owner.get(`/appointments/slots?from=${from}`)).items[0].start
  await owner.atGoogle((account) => {
    account.busy = [
      { start: january(14, '08:00'), end: ELEVEN },
      { start: '2027-06-01T13:00:00Z', end: '2027-06-01T15:00:00Z' },
    ]
  })
  await owner.setClock(january(12, '10:06'))
  expect(await firstFree()).toBe(ELEVEN)
  expect(await firstFree('2027-06-01T13:00:00Z')).toBe('2027-06-01T15:00:00.000Z')

  await owner.atGoogle((account) => (account.busy = null))
  await owner.setClock(january(12, '10:12'))
  expect((await owner.connection()).problem).toBe('Google could not tell your busy times.')

  let answer
  const hang = new Promise((resolve) => (answer = resolve))
  owner.script(() => hang)
  await expect(owner.book(NINE, { bookedVia: 'chat' })).rejects.toThrow('at 11:00 AM')
  expect(await owner.book(ELEVEN, { bookedVia: 'chat' })).toMatchObject({ syncState: 'pending' })
  answer(undefined)

  await owner.post('/calendar/disconnect')
  expect(await firstFree()).toBe(january(14, '08:00'))
})

it('asks to reconnect once the grant is revoked, and catches up in the same calendar', async () => {
  const owner = await googleOwner(server)
  const cancelled = await owner.book(NINE)
  await expect.poll(() => owner.syncState(cancelled)).toBe('synced')
  await owner.atGoogle(revokeGrant)
  await owner.post(`/appointments/${cancelled.id}/cancel`)
  await owner.book(ELEVEN)
  await expect.poll(() => owner.syncState(cancelled)).toBe('error')
  await owner.setClock(january(12, '10:06'))
  expect(await owner.connection()).toMatchObject({ status: 'revoked' })

  await owner.post('/sandbox/connect')
  await expect.poll(owner.starts).toEqual([ELEVEN])
  expect(await owner.atGoogle(({ calendars }) => Object.keys(calendars))).toHaveLength(1)
})

it('makes its calendar again when the owner deletes it', async () => {
  const owner = await googleOwner(server)
  const visit = await owner.book(NINE)
  await expect.poll(() => owner.syncState(visit)).toBe('synced')
  await owner.atGoogle((account) => (account.calendars = {}))
  await owner.setClock(january(12, '10:06'))
  await expect.poll(owner.starts).toEqual([NINE])
})

it('leaves a business to the live process that holds it, and takes over from a dead one', async () => {
  const owner = await googleOwner(server)
  await owner.setClock(january(12, '10:00'))
  const { db } = server.runtime
  const ownerId = crypto.randomUUID()
  await db.system(renewLease(ownerId, 60_000))
  await db.inBusiness(owner.id, ({ tx }) => tx.update(calendarConnections).set({ ownerId }))
  await owner.book(NINE)
  await owner.setClock(january(12, '10:06'))
  expect(await owner.starts()).toEqual([])

  await db.system(dropLeases(ownerId))
  await owner.setClock(january(12, '10:07'))
  expect(await owner.starts()).toEqual([NINE])
})
