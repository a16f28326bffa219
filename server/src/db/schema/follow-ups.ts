import { CHANNELS } from '@crm/core/shapes/common'
import { FOLLOW_UP_SOURCES, FOLLOW_UP_STATUSES } from '@crm/core/shapes/follow-up'
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant, linkTo, recordColumns } from '../columns.ts'
import { contacts } from './contacts.ts'
import { messages } from './messages.ts'

export const followUps = pgTable(
  'follow_ups',
  {
    ...recordColumns(),
    contactId: uuid().notNull(),
    sourceType: text({ enum: FOLLOW_UP_SOURCES }).notNull(),
    sourceId: uuid().notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    dueAt: instant().notNull(),
    runsAt: instant().notNull(),
    status: text({ enum: FOLLOW_UP_STATUSES }).notNull().default('pending'),
    reason: text().notNull(),
    attempts: integer().notNull().default(0),
    messageId: uuid(),
    result: text(),
    ownerId: uuid(),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    linkTo('follow_up_contact', t.businessId, t.contactId, contacts).onDelete('cascade'),
    linkTo('follow_up_message', t.businessId, t.messageId, messages).onDelete('set null'),
  ]
)
export type FollowUpRow = typeof followUps.$inferSelect
