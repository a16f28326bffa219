import { MESSAGE_CHANNELS } from '@crm/core/shapes/common'
import { integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { instant, linkTo, recordColumns } from '../columns.ts'
import { contacts } from './contacts.ts'

export const conversations = pgTable(
  'conversations',
  {
    ...recordColumns(),
    contactId: uuid().notNull(),
    channel: text({ enum: MESSAGE_CHANNELS }).notNull(),
    /** Null while it holds only campaign sends, which keeps it out of the inbox. */
    lastMessageAt: instant(),
    unreadCount: integer().notNull().default(0),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    linkTo('conversation_contact', t.businessId, t.contactId, contacts).onDelete('cascade'),
    uniqueIndex('one_conversation_per_channel').on(t.businessId, t.contactId, t.channel),
  ]
)
export type ConversationRow = typeof conversations.$inferSelect
