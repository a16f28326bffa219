import { asc, eq } from 'drizzle-orm'
import { expect } from 'vitest'
import { campaigns } from '../../src/db/schema/campaigns.ts'
import { messages } from '../../src/db/schema/messages.ts'
import { queueCampaignMessages, queueMessage } from '../../src/outbox/queue.ts'
import { addAudience } from '../support/audience.ts'

export const CUSTOMER = '+17735550188'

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
    async queueCampaign(size, { channel = 'sms', body = 'Offer', ...batch } = {}) {
      const recipients = (await addAudience(server, business.id, size)).map((person) => ({
        contactId: person.id,
        address: channel === 'sms' ? person.phone : person.email,
        body,
      }))
      return run(async (scope) => {
        const [{ id: campaignId }] = await scope.tx
          .insert(campaigns)
          .values({ name: 'Offer', channel, audience: { type: 'all' }, body })
          .returning()
        const rules = { expiresAt: null, heedsRecipientZone: false }
        await queueCampaignMessages(scope, { campaignId, channel, recipients, ...rules, ...batch })
        return { campaignId }
      })
    },
  }
}
