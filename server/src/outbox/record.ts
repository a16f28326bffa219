import type { MessageRow } from '../db/schema/messages.ts'
import type { Scope } from '../db/scope.ts'
import type { Claim } from './claim.ts'
import type { SettledMessage } from './events.ts'

/** What becomes of a claimed row. Columns that are left out stay as they are. */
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
    UPDATE messages AS message
    SET (status, reason, cause, provider_id, send_at, attempts, subject, body, segments, sent_at) = (
      SELECT status, reason, cause, provider_id, send_at, attempts, subject, body, segments,
        CASE status WHEN 'sent' THEN (SELECT business_now()) END
      FROM jsonb_populate_record(message, $1::jsonb -> message.id::text))
    WHERE id = ANY (ARRAY(SELECT jsonb_object_keys($1)::uuid))
      AND status IN ('sending', 'unconfirmed')
      AND claimed_at = to_timestamp(($1 -> id::text -> 'claimMs')::float8 / 1000)::timestamptz(3)
    RETURNING business_id, id
  ), parts AS (
    INSERT INTO text_parts (business_id, message_id, index, provider_id)
    SELECT business_id, id, part.key::smallint, part.value
    FROM changed, jsonb_each_text($1 -> id::text -> 'parts') AS part
    ON CONFLICT DO NOTHING
  )
  SELECT id FROM changed`

/** Answers with the messages that this settled. */
export async function recordOutcomes({ tx }: Scope, outcomes: Outcomes): Promise<SettledMessage[]> {
  if (outcomes.size === 0) return []
  const changes = [...outcomes].map(([claim, outcome]) => [claim.id, toColumns(claim, outcome)])
  const { rows } = await tx.$client.query<{ id: string }>({
    name: 'outbox_record',
    text: RECORD,
    values: [JSON.stringify(Object.fromEntries(changes))],
  })
  const changed = new Set(rows.map(({ id }) => id))
  return [...outcomes].flatMap(([claim, { status, cause = null, reason = null }]) => {
    const { id, kind, channel, contactId, campaignId, address } = claim
    if (!changed.has(id) || status === 'queued' || status === 'sending') return []
    return [{ id, kind, channel, contactId, campaignId, address, status, cause, reason }]
  })
}

function toColumns({ claimedAt }: Claim, outcome: Outcome): object {
  const { status, reason, cause, attempts, segments, body, subject } = outcome
  return {
    status,
    reason,
    cause,
    attempts,
    segments,
    body: body && wellFormed(body),
    subject: subject && wellFormed(subject),
    provider_id: outcome.providerId,
    send_at: outcome.sendAt,
    parts: outcome.partIds,
    claimMs: claimedAt.getTime(),
  }
}

// PostgreSQL refuses JSON with half an emoji, which shortening a text can leave behind.
function wellFormed(text: string): string {
  return Buffer.from(text).toString()
}
