import type { MessageChannel } from '@crm/core/shapes/common'
import { sql } from 'drizzle-orm'
import type { Scope } from '../db/scope.ts'

/** Each contact's conversation id, made if need be. Without `showInInbox` none moves or appears. */
export async function openConversations(
  { tx, now }: Scope,
  channel: MessageChannel,
  contactIds: string[],
  { showInInbox }: { showInInbox: boolean }
): Promise<Map<string, string>> {
  if (contactIds.length === 0) return new Map()
  const { rows } = await tx.execute<{ id: string; contact_id: string }>(sql`
    WITH wanted AS (
      SELECT contact_id, (
        SELECT id FROM conversations
        WHERE contact_id = person.contact_id AND channel = ${channel} AND NOT ${showInInbox}) AS id
      FROM unnest(${sql.param([...new Set(contactIds)])}::uuid[]) AS person(contact_id)
    ), opened AS (
      INSERT INTO conversations (contact_id, channel, last_message_at)
      SELECT contact_id, ${channel}, ${showInInbox ? now : null} FROM wanted WHERE id IS NULL
      ON CONFLICT (business_id, contact_id, channel) DO UPDATE
        SET last_message_at = coalesce(excluded.last_message_at, conversations.last_message_at)
      RETURNING contact_id, id
    )
    SELECT * FROM opened UNION ALL SELECT * FROM wanted WHERE id IS NOT NULL`)
  return new Map(rows.map((row) => [row.contact_id, row.id]))
}
