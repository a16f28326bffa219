import { sql } from 'drizzle-orm'
import { expect } from 'vitest'
import type { TestBusiness } from '../../support/business.ts'
import type { TestServer } from '../../support/server.ts'

export const OFFER = 'Hi {{firstName|there}}, a freeze is coming.'

/** Different for each index, and in Chicago's zone. */
export function phone(index: number): string {
  return `+1312${2_000_000 + index}`
}

export function addPeople(server: TestServer, business: TestBusiness, count: number) {
  return server.runtime.db.inBusiness(business.id, ({ tx }) =>
    tx.execute(sql`
      INSERT INTO contacts (first_name, phone, email)
      SELECT 'Pat', '+1312' || 2000000 + n, 'pat' || n || '@example.com'
      FROM generate_series(0, ${count - 1}::int) AS n`)
  )
}

export async function draft(business: TestBusiness, fields: object = {}): Promise<string> {
  const campaign = { name: 'Winter', channel: 'sms', audience: { type: 'all' }, body: OFFER }
  return `/campaigns/${(await business.post('/campaigns', { ...campaign, ...fields })).id}`
}

export async function send(business: TestBusiness, fields: object = {}): Promise<string> {
  const path = await draft(business, fields)
  await business.post(`${path}/send`)
  return path
}

/** Waits for these fields, checking on every look that the counts add up. */
export async function reaches(business: TestBusiness, path: string, expected: object) {
  const sums = new Set<number>()
  let campaign
  await expect
    .poll(
      async () => {
        campaign = await business.get(path)
        const { sentCount, failedCount, skippedCount, pendingCount, unconfirmedCount } = campaign
        const sum = sentCount + failedCount + skippedCount + pendingCount + unconfirmedCount
        if (campaign.startedAt) sums.add(sum).add(campaign.audienceCount)
        return campaign
      },
      { timeout: 30_000 }
    )
    .toMatchObject(expected)
  expect(sums.size).toBeLessThanOrEqual(1)
  return campaign
}

export async function offersSent(business: TestBusiness, count: number) {
  const offers = async () =>
    (await business.deliveries()).filter(({ body }) => body?.includes('freeze is coming'))
  await expect.poll(async () => (await offers()).length, { timeout: 30_000 }).toBe(count)
  return offers()
}
