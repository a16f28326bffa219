import { asc, eq } from 'drizzle-orm'
import { expect } from 'vitest'
import { campaigns } from '../../src/db/schema/campaigns.ts'
import { contacts } from '../../src/db/schema/contacts.ts'
import { messages } from '../../src/db/schema/messages.ts'
import { queueCampaignMessages, queueMessage } from '../../src/outbox/queue.ts'

export const CUSTOMER = '+17735550188'

export function numberOf(index: number): string {
  return `+1312${2_000_000 + index}`
}

/** A new business, driven through the outbox's own functions. */
export async function outboxClient(server, details = {}) {
  const business = await server.newBusiness(details)
  const run = (work) => server.runtime.db.inBusiness(business.id, work)
  const rows = (where?) =>
    run(({ tx }) => tx.select().from(messages).where(where).orderBy(asc(messages.position)))
  const read = async (id) => (await rows(eq(messages.id, id)))[0]
  return {
    ...business,
    run,
    rows,
    read,
    async queue(message = {}) {
      const text = { kind: 'reply', channel: 'sms', address: CUSTOMER, body: 'Hello' }
      return (await run((scope) => queueMessage(scope, { ...text, ...message }))).id
    },
    reaches: (id, state) => expect.poll(() => read(id)).toMatchObject(state),
    async tally() {
      const counts = {}
      for (const { status } of await rows()) counts[status] = (counts[status] ?? 0) + 1
      return counts
    },
    queueCampaign: (size, { channel = 'sms', body = 'Offer', ...batch } = {}) =>
      run(async (scope) => {
        const addresses = Array.from({ length: size }, (_, index) =>
          channel === 'sms' ? numberOf(index) : `person${index}@example.com`
        )
        const people = await scope.tx
          .insert(contacts)
          .values(addresses.map((to) => (channel === 'sms' ? { phone: to } : { email: to })))
          .returning()
        const [{ id: campaignId }] = await scope.tx
          .insert(campaigns)
          .values({ name: 'Offer', channel, audience: { type: 'all' }, body })
          .returning()
        await queueCampaignMessages(scope, {
          campaignId,
          channel,
          expiresAt: null,
          heedsRecipientZone: false,
          recipients: people.map(({ id }, at) => ({ contactId: id, address: addresses[at], body })),
          ...batch,
        })
        return { campaignId }
      }),
  }
}
