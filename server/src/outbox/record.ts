import type { MessageRow } from '../db/schema/messages.ts'
import type { Scope } from '../db/scope.ts'
import type { Claim } from './claim.ts'
import type { SettledMessage } from './events.ts'

/** What becomes of a claimed row. Columns that are left out stay, but for reason and cause. */
export interface Outcome extends Partial<Pick<MessageRow, ChangedColumns>> {
  status: MessageRow['status']
  /** The carrier's id for each segment that it took, by the segment's number. */
  partIds?: Record<number, string>
}

type ChangedColumns =
  'reason' | 'cause' | 'providerId' | 'sendAt' | 'attempts' | 'subject' | 'body' | 'segments'

export type Outcomes = Map<Claim, Outcome>

// An outcome applies only to the claim that it answers, and never undoes a receipt or a bounce.
const RECORD = `
  WITH changed AS (
    UPDATE messages
    SET (status, reason, cause, provider_id, send_at, attempts, subject, body, segments, sent_at) = (
      SELECT outcome ->> 'status', outcome ->> 'reason', outcome ->> 'cause',
        coalesce(outcome ->> 'providerId', provider_id),
        coalesce((outcome ->> 'sendAt')::timestamptz, send_at),
        coalesce((outcome ->> 'attempts')::int, attempts),
        coalesce(outcome ->> 'subject', subject),
        coalesce(outcome ->> 'body', body),
        coalesce((outcome ->> 'segments')::smallint, segments),
        CASE outcome ->> 'status' WHEN 'sent' THEN (SELECT business_now()) END
      FROM (SELECT $3::jsonb -> array_position($1::uuid[], id) - 1 AS outcome OFFSET 0) AS own)
    WHERE id = ANY ($1) AND status IN ('sending', 'unconfirmed')
      AND claimed_at = to_timestamp(($2::float8[])[array_position($1, id)] / 1000)::timestamptz(3)
    RETURNING id
  ), parts AS (
    INSERT INTO text_parts (business_id, message_id, index, provider_id)
    SELECT (SELECT current_business()), part.*
    FROM unnest($4::uuid[], $5::smallint[], $6::text[]) AS part(id)
    WHERE id IN (SELECT id FROM changed) IS TRUE
    ON CONFLICT DO NOTHING
  )
  SELECT id FROM changed`

/** Answers with the messages that this settled. */
export async function recordOutcomes({ tx }: Scope, all: Outcomes): Promise<SettledMessage[]> {
  if (all.size === 0) return []
  const outcomes = ofLatestClaims(all)
  const claims = outcomes.map(([claim]) => claim)
  const parts = outcomes.flatMap(([{ id }, { partIds = {} }]) =>
    Object.entries(partIds).map(([index, providerId]) => ({ id, index, providerId }))
  )
  const { rows } = await tx.$client.query<{ id: string }>({
    name: 'outbox_record',
    text: RECORD,
    values: [
      claims.map(({ id }) => id),
      claims.map(({ claimedAt }) => claimedAt.getTime()),
      JSON.stringify(outcomes.map(([, outcome]) => toColumns(outcome))),
      parts.map(({ id }) => id),
      parts.map(({ index }) => index),
      parts.map(({ providerId }) => providerId),
    ],
  })
  const changed = new Set(rows.map(({ id }) => id))
  return outcomes.flatMap(([claim, { status, cause = null, reason = null }]) => {
    const { id, kind, channel, contactId, campaignId, address } = claim
    if (!changed.has(id) || status === 'queued' || status === 'sending') return []
    return [{ id, kind, channel, contactId, campaignId, address, status, cause, reason }]
  })
}

// A late answer can come together with the answer to a retry, and a row takes only one of them.
function ofLatestClaims(outcomes: Outcomes): [Claim, Outcome][] {
  const latest = new Map<string, [Claim, Outcome]>()
  for (const [claim, outcome] of outcomes) {
    const [other] = latest.get(claim.id) ?? []
    if (!other || other.claimedAt <= claim.claimedAt) latest.set(claim.id, [claim, outcome])
  }
  return [...latest.values()]
}

function toColumns(outcome: Outcome): Record<ChangedColumns | 'status', unknown> {
  const { status, reason, cause, providerId, sendAt, attempts, segments } = outcome
  const [body, subject] = [outcome.body, outcome.subject].map((text) => text && wellFormed(text))
  return { status, reason, cause, providerId, sendAt, attempts, segments, body, subject }
}

// PostgreSQL refuses JSON with half an emoji, which shortening a text can leave behind.
function wellFormed(text: string): string {
  return Buffer.from(text).toString()
}
