import { beforeEach, describe, expect, test } from 'vitest'
import { STATUS } from '../../../src/adapters/sms/smpp-status.ts'
import { campaigns } from '../../../src/db/schema/campaigns.ts'
import { serverForFile } from '../../support/server.ts'
import { addPeople, draft, offersSent, phone, reaches, send } from './support.ts'

const TUESDAY_NIGHT = '2027-01-13T03:00:00.000Z'
const WEDNESDAY_AT_EIGHT = '2027-01-13T14:00:00.000Z'
const WEDNESDAY_NOON = '2027-01-13T18:00:00.000Z'

const server = serverForFile()
beforeEach(() => void (server.world.smsCentre.script = () => ({})))

async function businessWith(people: number, details?: Record<string, unknown>) {
  const business = await server.newBusiness(details)
  await addPeople(server, business, people)
  return business
}

test('check 6: a contact who replied STOP is counted in skippedCount', async () => {
  const business = await server.newBusiness()
  await business.post('/contacts', { firstName: 'MARIA', phone: phone(1) })
  await business.post('/contacts', { firstName: 'Glen', phone: phone(2) })
  await business.text(phone(2), 'STOP')

  const path = await send(business)

  await reaches(business, path, {
    status: 'sent',
    sentCount: 1,
    failedCount: 0,
    skippedCount: 1,
    optedOutCount: 1,
    confirmedBy: { id: business.memberId },
  })
  expect(await offersSent(business, 1)).toMatchObject([
    { to: phone(1), body: 'Ortega Plumbing: Hi Maria, a freeze is coming. Reply STOP to opt out.' },
  ])
})

test('many taps at once send once, across several batches', async () => {
  const business = await businessWith(450)
  const path = await draft(business)
  await Promise.all([1, 2, 3, 4].map(() => business.post(`${path}/send`)))
  await reaches(business, path, { status: 'sent', sentCount: 450, audienceCount: 450 })
  await business.post(`${path}/send`)
  expect(new Set((await offersSent(business, 450)).map(({ to }) => to)).size).toBe(450)
})

test('at night the audience is fixed, texts wait, and consent is checked again', async () => {
  const business = await businessWith(3, { now: TUESDAY_NIGHT })
  const path = await send(business)
  await reaches(business, path, {
    status: 'sending',
    pendingCount: 3,
    waitsUntil: WEDNESDAY_AT_EIGHT,
  })
  expect((await business.raw('PATCH', path, { body: 'Other words' })).status).toBe(409)
  expect((await business.raw('DELETE', path)).status).toBe(409)

  const leaving = (await business.all('/contacts')).find((contact) => contact.phone === phone(1))
  await business.delete(`/contacts/${leaving.id}`)
  await business.post('/contacts', { firstName: 'Late', phone: phone(9) })
  await business.text(phone(0), 'stop')
  await business.setClock(WEDNESDAY_AT_EIGHT)

  await reaches(business, path, { status: 'sent', sentCount: 1, skippedCount: 2, optedOutCount: 1 })
  expect(await offersSent(business, 1)).toMatchObject([{ to: phone(2) }])
})

test('an e-mail goes at any hour, and only with a postal address', async () => {
  const business = await businessWith(1, { now: TUESDAY_NIGHT, postalAddress: null })
  const path = await draft(business, { channel: 'email', subject: '{{firstName}}, mind the pipes' })
  expect((await business.raw('POST', `${path}/send`)).body.error.code).toBe('postal_address_needed')

  await business.patch(`/businesses/${business.id}`, { postalAddress: '12 Canal St' })
  await business.post(`${path}/send`)
  const [mail] = await offersSent(business, 1)
  expect(mail).toMatchObject({ to: 'pat0@example.com', subject: 'Pat, mind the pipes' })
  expect(mail.body).toMatch(/12 Canal St\nUnsubscribe: http/)
})

test('nothing goes after its “don’t send after” time', async () => {
  const business = await businessWith(2, { now: TUESDAY_NIGHT })
  const path = await send(business, { expiresAt: '2027-01-13T12:00:00Z' })
  await reaches(business, path, { status: 'sent', sentCount: 0, skippedCount: 2 })
})

describe('a schedule', () => {
  test('takes the audience when its time comes', async () => {
    const business = await businessWith(1)
    const path = await send(business, { scheduledAt: WEDNESDAY_NOON })
    await business.patch(path, { name: 'Renamed' })
    await reaches(business, path, { status: 'scheduled', audienceCount: 0 })
    await business.post('/contacts', { firstName: 'Late', phone: phone(9) })
    await business.setClock('2027-01-13T23:59:00Z')
    await reaches(business, path, { status: 'sent', sentCount: 2 })
  })

  test('missed by over 6 hours waits for a person', async () => {
    const business = await businessWith(1)
    const path = await send(business, { scheduledAt: WEDNESDAY_NOON })
    await business.setClock('2027-01-14T00:01:00Z')
    const reason = expect.stringContaining('did not go on Wednesday, January 13 at 12:00 PM')
    await reaches(business, path, { status: 'paused', startedAt: null, reason })
    await business.post(`${path}/resume`)
    await reaches(business, path, { status: 'sent', sentCount: 1, reason: null })
  })

  test('whose audience has outgrown the limit waits and says so', async () => {
    const business = await businessWith(1)
    const path = await send(business, { scheduledAt: WEDNESDAY_NOON })
    await addPeople(server, business, 2001)
    await business.setClock(WEDNESDAY_NOON)
    await reaches(business, path, { status: 'paused', reason: expect.stringContaining('2,001') })
  })

  test('sends nothing unconfirmed, unscheduled or cancelled', async () => {
    const business = await businessWith(1)
    const later = { scheduledAt: WEDNESDAY_NOON }
    const unconfirmed = await draft(business, later)
    const unscheduled = await send(business, later)
    const cancelled = await send(business, later)
    const kept = await send(business, later)
    await business.patch(unscheduled, { scheduledAt: null })
    await business.post(`${cancelled}/cancel`)
    await business.setClock(WEDNESDAY_NOON)

    await reaches(business, kept, { status: 'sent' })
    await reaches(business, unconfirmed, { status: 'draft' })
    await reaches(business, unscheduled, { status: 'draft', confirmedBy: null })
    await reaches(business, cancelled, { status: 'cancelled' })
    await offersSent(business, 1)
    const past = await business.raw('POST', `${unconfirmed}/send`, { scheduledAt: TUESDAY_NIGHT })
    expect(past.body.error.fields).toEqual({ scheduledAt: 'This time has already passed.' })
  })
})

test('a paused campaign holds everything until it resumes', async () => {
  const business = await businessWith(3, { now: TUESDAY_NIGHT })
  const paused = await send(business)
  const other = await send(business)
  await business.post(`${paused}/pause`)
  await business.setClock(WEDNESDAY_NOON)
  await reaches(business, other, { status: 'sent' })
  await reaches(business, paused, { status: 'paused', pendingCount: 3 })
  const reasons = (await business.all(`${paused}/recipients`)).map(({ reason }) => reason)
  expect(reasons).toEqual(Array(3).fill('Waiting until you resume'))

  await business.post(`${paused}/resume`)
  await reaches(business, paused, { status: 'sent', sentCount: 3 })
})

test('the list’s filter goes by the status that is shown, not the one that is stored', async () => {
  const business = await businessWith(1)
  const { id } = await reaches(business, await send(business), { status: 'sent' })
  await server.runtime.db.inBusiness(business.id, ({ tx }) =>
    tx.update(campaigns).set({ status: 'paused' })
  )
  expect(await business.all('/campaigns?status=sent')).toMatchObject([{ id, status: 'sent' }])
  expect(await business.all('/campaigns?status=paused')).toEqual([])
})

test('an export just after the start holds everyone', async () => {
  const business = await businessWith(1500, { now: TUESDAY_NIGHT })
  const path = await send(business)
  expect((await business.get(`${path}/export`)).trim().split('\r\n')).toHaveLength(1 + 1500)
  await business.post(`${path}/cancel`)
})

test('cancelling skips the rest, batches still to be queued included', async () => {
  const business = await businessWith(1200, { now: TUESDAY_NIGHT })
  const path = await send(business)
  const cancelled = await business.post(`${path}/cancel`)
  expect(cancelled).toMatchObject({ status: 'cancelled', skippedCount: 1200, pendingCount: 0 })
  expect((await business.raw('POST', `${path}/send`)).status).toBe(409)
})

test('it pauses itself when the carrier keeps refusing, and a retry reaches the failed', async () => {
  const business = await businessWith(120)
  server.world.smsCentre.script = () => ({ status: STATUS.badSource })
  const path = await send(business)
  const reason = expect.stringContaining('did not take 20 messages in a row')
  const { pendingCount } = await reaches(business, path, { status: 'paused', reason })
  expect(pendingCount).toBeGreaterThan(60)

  server.world.smsCentre.script = () => ({})
  await business.post(`${path}/resume`)
  await reaches(business, path, { status: 'sent' })
  await business.post(`${path}/retry`)
  await reaches(business, path, { status: 'sent', sentCount: 120, failedCount: 0 })
  expect(new Set((await offersSent(business, 120)).map(({ to }) => to)).size).toBe(120)
})

test('a retry leaves dead numbers alone, and the unconfirmed unless asked', async () => {
  const business = await businessWith(1)
  server.world.smsCentre.script = () => ({ status: STATUS.badDestination })
  const dead = await send(business)
  await reaches(business, dead, { status: 'sent', failedCount: 1 })
  expect(await business.post(`${dead}/retry`)).toMatchObject({ failedCount: 1, pendingCount: 0 })

  await business.post('/contacts', { firstName: 'Ana', phone: phone(9) })
  server.world.smsCentre.script = () => ({ dropLink: true, receipt: 'none' })
  const unsure = await send(business)
  await reaches(business, unsure, { status: 'sent', unconfirmedCount: 1, skippedCount: 1 })
  server.world.smsCentre.script = () => ({})
  expect(await business.post(`${unsure}/retry`)).toMatchObject({ unconfirmedCount: 1 })
  await business.post(`${unsure}/retry`, { which: 'unconfirmed' })
  await reaches(business, unsure, { status: 'sent', sentCount: 1 })
})

test('it leaves out those whom a campaign of a moment ago has yet to queue', async () => {
  const business = await businessWith(450)
  const [first, second] = [await draft(business), await draft(business, { skipRecent: true })]
  await business.post(`${first}/send`, { scheduledAt: '2027-01-12T17:00:00.000Z' })
  await business.post(`${second}/send`, { scheduledAt: '2027-01-12T17:00:00.001Z' })
  await business.setClock('2027-01-12T17:00:01Z')
  await reaches(business, first, { status: 'sent', sentCount: 450 })
  await reaches(business, second, { status: 'sent', sentCount: 0, skippedCount: 450 })
})
