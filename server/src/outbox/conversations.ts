import type { MessageChannel } from '@crm/core/shapes/common'
import { sql } from 'drizzle-orm'
import { conversations } from '../db/schema/conversations.ts'
import type { Scope } from '../db/scope.ts'

/** Each contact's conversation id, made if need be. Without `showInInbox` none moves or appears. */
export async function openConversations(
  { tx, now }: Scope,
  channel: MessageChannel,
  contactIds: string[],
  { showInInbox }: { showInInbox: boolean }
): Promise<Map<string, string>> {
  if (contactIds.length === 0) return new Map()
  const lastMessageAt = showInInbox ? now : null
  const rows = await tx
    .insert(conversations)
    .values([...new Set(contactIds)].map((contactId) => ({ contactId, channel, lastMessageAt })))
    .onConflictDoUpdate({
      target: [conversations.businessId, conversations.contactId, conversations.channel],
      set: { lastMessageAt: lastMessageAt ?? sql`${conversations.lastMessageAt}` },
    })
    .returning({ id: conversations.id, contactId: conversations.contactId })
  return new Map(rows.map(({ contactId, id }) => [contactId, id]))
}
