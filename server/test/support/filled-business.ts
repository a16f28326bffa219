import { expect, vi } from 'vitest'
import type { TestBusiness } from './business.ts'

/** Appears in the text of every record that `fillBusiness` makes. */
export const MARKER = 'Zanzibar'

/** One record of every kind, made through the API, with all its background work finished. */
export async function fillBusiness(business: TestBusiness): Promise<void> {
  const phone = '+13125550101'
  const { id: contactId } = await business.post('/contacts', { firstName: MARKER, phone })
  const { id: callId } = await business.call(phone, `Can I get an estimate on a ${MARKER} furnace?`)
  await business.text(phone, `Is ${MARKER} in your area?`)
  await business.post('/invites')
  await business.post('/deals', { contactId, callId, title: MARKER })
  await business.post('/appointments', {
    contactId,
    service: MARKER,
    start: '2027-01-20T16:00:00Z',
  })
  const items = [{ description: MARKER, qty: 1, unitPriceCents: 100 }]
  await business.post('/estimates', { contactId, items })
  await business.post('/invoices', { contactId, items })
  const campaign = { name: MARKER, channel: 'sms', audience: { type: 'all' }, body: MARKER }
  await business.post('/campaigns', campaign)

  await vi.waitFor(async () => {
    expect(await business.all('/notes')).toHaveLength(1)
    const statuses = (await business.all('/messages')).map(({ status }) => status)
    expect(statuses).toEqual(expect.arrayContaining(['delivered', 'received', 'draft']))
  }, 30_000)
  await business.deliveries()
}
