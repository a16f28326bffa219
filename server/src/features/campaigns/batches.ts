import { campaignComposer } from '@crm/core/campaign-wording'
import { RECENT_CAMPAIGN_DAYS, type LeftOutCause } from '@crm/core/shapes/campaign'
import type { MessageChannel } from '@crm/core/shapes/common'
import { and, eq, isNull, lt, sql } from 'drizzle-orm'
import { loadSendingRules } from '../../consent/sending-rules.ts'
import { currentBusiness } from '../../db/current-business.ts'
import { campaignBatches, type CampaignRow } from '../../db/schema/campaigns.ts'
import { contacts } from '../../db/schema/contacts.ts'
import type { Scope } from '../../db/scope.ts'
import { queueCampaignMessages } from '../../outbox/queue.ts'
import { audienceMembers } from './audience-sql.ts'

const BATCH_SIZE = 100
const HURRIED_BATCHES = 3

const REASONS: Record<LeftOutCause, string | Record<MessageChannel, string>> = {
  no_address: { sms: 'No phone number on file.', email: 'No e-mail address on file.' },
  opted_out: { sms: 'They opted out of texts.', email: 'They unsubscribed from e-mail.' },
  dead_address: { sms: 'This number cannot get texts.', email: 'Mail to this address bounces.' },
  spam_caller: 'Only ever a spam caller.',
  shared_address: {
    sms: 'Another contact with this number was counted.',
    email: 'Another contact with this address was counted.',
  },
  recent_campaign: `They had a campaign in the last ${RECENT_CAMPAIGN_DAYS} days.`,
}

/** Takes the audience in one statement, recipients first. Answers with the size of each batch. */
export async function fixAudience({ tx }: Scope, campaign: CampaignRow) {
  const { rows } = await tx.execute<{ cause: LeftOutCause | null; size: number }>(sql`
    INSERT INTO campaign_batches (campaign_id, position, cause, size, people)
    SELECT ${campaign.id}, row_number() OVER (ORDER BY cause NULLS FIRST, batch), cause, count(*),
      jsonb_agg(jsonb_build_object(
        'id', id, 'firstName', "firstName", 'lastName', "lastName", 'address', address))
    FROM (
      SELECT *, (row_number() OVER (PARTITION BY cause) - 1) / ${BATCH_SIZE} AS batch
      FROM ${audienceMembers(campaign)} AS audience) AS numbered
    GROUP BY cause, batch RETURNING cause, size`)
  return rows
}

/** Turns the next people into messages, and answers whether any were left. Needs the lock. */
export async function queueMore(
  scope: Scope,
  campaign: CampaignRow,
  { onlyRecipients = false, inHurry = true } = {}
): Promise<boolean> {
  const { id: campaignId, channel, expiresAt } = campaign
  const isOurs = eq(campaignBatches.campaignId, campaignId)
  const isWanted = onlyRecipients ? isNull(campaignBatches.cause) : undefined
  const first = sql`(SELECT min(position) FROM campaign_batches WHERE campaign_id = ${campaignId})`
  const isNext = lt(campaignBatches.position, sql`${first} + ${inHurry ? HURRIED_BATCHES : 1}`)
  const batches = await scope.tx
    .delete(campaignBatches)
    .where(and(isOurs, isWanted, isNext))
    .returning()
  if (batches.length === 0) return false

  const people = batches
    .sort((a, b) => a.position - b.position)
    .flatMap((batch) => batch.people.map((person) => ({ ...person, cause: batch.cause })))
  const compose = campaignComposer(campaign, await currentBusiness(scope))
  const deleted = { cause: 'cancelled', reason: 'The contact was deleted.' } as const
  const remaining = await holdContacts(scope, people)
  await queueCampaignMessages(scope, {
    campaignId,
    channel,
    expiresAt,
    heedsRecipientZone: (await loadSendingRules(scope)).heedsRecipientZone,
    held: campaign.status === 'paused',
    recipients: people.map(({ id, address, cause, ...name }) => {
      if (!remaining.has(id)) return { contactId: null, address, body: '', leftOut: deleted }
      if (!cause) return { contactId: id, address, ...compose(name) }
      const leftOut = { cause, reason: reasonFor(cause, channel) }
      return { contactId: id, address, body: '', leftOut }
    }),
  })
  return true
}

async function holdContacts({ tx }: Scope, people: { id: string }[]): Promise<Set<string>> {
  const rows = await tx
    .select({ id: contacts.id })
    .from(contacts)
    .where(sql`${contacts.id} = ANY (${sql.param(people.map(({ id }) => id))})`)
    .for('key share')
  return new Set(rows.map(({ id }) => id))
}

function reasonFor(cause: LeftOutCause, channel: MessageChannel): string {
  const reason = REASONS[cause]
  return typeof reason === 'string' ? reason : reason[channel]
}
