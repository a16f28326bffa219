import { sql } from 'drizzle-orm'
import { expect, it, onTestFinished } from 'vitest'
import { writeText } from '../server/src/adapters/sms/text-pdu.ts'
import { optOut } from '../server/src/consent/ledger.ts'
import { readSettings } from '../server/src/kernel/settings.ts'
import { startSmsCentre } from '../server/src/sandbox/sms-centre.ts'
import { startServer } from '../server/src/start.ts'
import { DANA, received } from '../server/test/inbound/support.ts'
import { apiClient } from '../server/test/support/api.ts'
import { newBusiness } from '../server/test/support/business.ts'
import { spawnServer } from '../server/test/support/server-process.ts'
import { newStorage, postgresAdminUrl } from '../server/test/support/storage.ts'
import { TEST_SETTINGS } from '../server/test/support/test-settings.ts'

const WAITING_FOR_LOCKS = sql`
  SELECT FROM pg_locks JOIN pg_database ON oid = database
  WHERE locktype = 'advisory' AND NOT granted AND datname = current_database()`

async function setUp(adminUrl: string | null) {
  const reached: string[] = []
  const centre = await startSmsCentre({ onText: ({ to }) => reached.push(to) })
  const storage = await newStorage(adminUrl)
  const running: { stop(): Promise<unknown> }[] = []
  onTestFinished(async () => {
    await Promise.all(running.map((server) => server.stop()))
    await centre.stop()
    await storage.remove()
  })
  return { centre, reached, running, env: { ...storage.env, SMPP_URL: centre.url } }
}

it('on PostgreSQL with 3 processes, no claim overtakes an opt-out that is committing', async () => {
  const { reached, running, env } = await setUp(postgresAdminUrl())
  const here = await startServer(readSettings({ ...TEST_SETTINGS, ...env }))
  running.push(here, ...(await Promise.all([spawnServer(env), spawnServer(env)])))
  const { db } = here.runtime
  const business = await newBusiness(here.url, { now: '2027-01-13T08:00:00Z' })
  const numbers = Array.from({ length: 40 }, (_, index) => `+1312555${1000 + index}`)
  const [leaving, staying] = [numbers.slice(0, 20), numbers.slice(20)]
  for (const phone of numbers) await business.post('/contacts', { firstName: 'Sam', phone })
  const { id } = await business.post('/campaigns', {
    name: 'Offer',
    channel: 'sms',
    audience: { type: 'all' },
    body: 'Hello',
  })
  await business.post(`/campaigns/${id}/send`)
  const waiting = async () =>
    (await business.all('/messages?status=queued')).filter(({ reason }) => reason)
  await expect.poll(waiting).toHaveLength(40)

  // Morning comes while the opt-out is written but not committed, so only its lock can hold them.
  let morning: Promise<unknown> | undefined
  await db.inBusiness(business.id, async (scope) => {
    await optOut(scope, 'sms', leaving, { source: 'text', words: 'STOP' })
    morning = business.setClock('2027-01-13T15:00:00Z')
    await expect
      .poll(async () => (await scope.tx.execute(WAITING_FOR_LOCKS)).rowCount)
      .toBeGreaterThanOrEqual(3)
  })
  await morning

  await expect
    .poll(() => business.get(`/campaigns/${id}`))
    .toMatchObject({ status: 'sent', sentCount: 20, skippedCount: 20 })
  expect(reached.sort()).toEqual(staying)
})

it('an acknowledged part of a long text outlives kill -9', async () => {
  const { centre, running, env } = await setUp(null)
  const first = await spawnServer(env)
  running.push(first)
  const business = await newBusiness(first.url)
  const deliver = (index: number, body: string) =>
    centre.deliver(
      writeText({
        from: DANA.phone,
        to: business.phoneNumber,
        body,
        encoding: 'gsm',
        part: { reference: 9, index, total: 2 },
        validForSec: null,
      })
    )
  await deliver(1, 'Please stop ')
  await first.kill()

  const second = await spawnServer(env)
  running.push(second)
  await deliver(2, 'texting me')
  const afterwards = { ...business, ...apiClient(second.url, business.token) }
  expect(await received(afterwards)).toMatchObject([{ body: 'Please stop texting me' }])
  expect(await afterwards.all('/contacts')).toMatchObject([{ optedOutSms: true }])
})
