import {
  RESPONSE_DAYS,
  type CampaignResults,
  type Recipient,
  type RecipientFilter,
} from '@crm/core/shapes/campaign'
import type { Page, PageQuery } from '@crm/core/shapes/common'
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import type * as z from 'zod'
import { paging } from '../../db/paging.ts'
import type { CampaignRow } from '../../db/schema/campaigns.ts'
import { contacts } from '../../db/schema/contacts.ts'
import { hasStatus, isPending, messages } from '../../db/schema/messages.ts'
import type { Scope } from '../../db/scope.ts'
import { onlyRow } from '../../kernel/errors.ts'

export async function countResults({ tx }: Scope, campaign: CampaignRow): Promise<CampaignResults> {
  const { reply, booked, optedOutSince } = responsesTo(campaign)
  const count = (condition: SQL) => sql<number>`count(*) FILTER (WHERE ${condition})::int`
  const rows = await tx
    .select({
      repliedCount: count(sql`${reply} IS NOT NULL`),
      bookedCount: count(booked),
      optedOutSinceCount: count(optedOutSince),
    })
    .from(messages)
    .where(eq(messages.campaignId, campaign.id))
  return onlyRow(rows)
}

export async function listRecipients(
  { tx }: Scope,
  campaign: CampaignRow,
  query: PageQuery & { show?: RecipientFilter }
): Promise<Page<z.output<typeof Recipient>>> {
  const responses = responsesTo(campaign)
  const filters: Record<RecipientFilter, SQL | undefined> = {
    replied: sql`${responses.reply} IS NOT NULL`,
    booked: responses.booked,
    pending: isPending,
    failed: hasStatus('failed'),
    unconfirmed: hasStatus('unconfirmed'),
    skipped: hasStatus('skipped'),
    opted_out: or(eq(messages.cause, 'opted_out'), responses.optedOutSince),
  }
  const page = paging(query, 'asc', [messages.position])
  const { id, position, contactId, conversationId, address, status, cause, sentAt } = messages
  const reason = sql<string | null>`CASE WHEN ${and(eq(messages.held, true), hasStatus('queued'))}
    THEN 'Waiting until you resume' ELSE ${messages.reason} END`
  const { firstName, lastName } = contacts
  const rows = await tx
    .select({
      ...{ id, position, contactId, conversationId, address, status, cause, reason, sentAt },
      ...{ firstName, lastName, ...responses },
    })
    .from(messages)
    .leftJoin(contacts, eq(contacts.id, contactId))
    .where(and(eq(messages.campaignId, campaign.id), page.after, query.show && filters[query.show]))
    .orderBy(...page.order)
    .limit(page.limit)
  return page.toPage(rows, (row) => [row.position])
}

// Each is a column of `messages`. Its first condition is one small set, built once, which spares
// most recipients the exact lookup.
function responsesTo({ startedAt }: CampaignRow) {
  const sentAt = sql`coalesce(messages.sent_at, messages.send_at)`
  const wasSent = sql`messages.status IN ('sent', 'delivered', 'unconfirmed')`
  const isResponse = (at: SQL) => sql`
    ${at} >= ${sentAt} - interval '1 second'
    AND ${at} <= ${sentAt} + make_interval(days => ${RESPONSE_DAYS})
    AND NOT EXISTS (
      SELECT FROM messages AS later WHERE later.contact_id = messages.contact_id
        AND later.campaign_id <> messages.campaign_id AND later.status <> 'failed'
        AND later.sent_at > ${sentAt} AND later.sent_at <= ${at})`
  return {
    reply: sql<string | null>`CASE WHEN ${wasSent} AND messages.conversation_id IN (
        SELECT c.id FROM conversations AS c WHERE c.last_message_at >= ${startedAt})
      THEN (
        SELECT left(answer.body, 200) FROM messages AS answer
        WHERE answer.conversation_id = messages.conversation_id AND answer.position > messages.position
          AND answer.direction = 'in' AND answer.kind = 'reply' AND ${isResponse(sql`answer.created_at`)}
        ORDER BY answer.position LIMIT 1) END`,
    booked: sql<boolean>`CASE WHEN ${wasSent} AND messages.contact_id IN (
        SELECT a.contact_id FROM appointments AS a WHERE a.created_at >= ${startedAt})
      THEN EXISTS (
        SELECT FROM appointments AS visit WHERE visit.contact_id = messages.contact_id
          AND visit.status <> 'cancelled' AND ${isResponse(sql`visit.created_at`)})
      ELSE false END`,
    optedOutSince: sql<boolean>`CASE WHEN ${wasSent} AND messages.address IN (
        SELECT c.address FROM consents AS c WHERE c.opted_out AND c.changed_at >= ${startedAt})
      THEN EXISTS (
        SELECT FROM consents AS consent
        WHERE consent.channel = messages.channel AND consent.address = messages.address
          AND ${isResponse(sql`consent.changed_at`)})
      ELSE false END`,
  }
}
