import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { linkTo, recordColumns } from '../columns.ts'
import { calls } from './calls.ts'
import { contacts } from './contacts.ts'

export const notes = pgTable(
  'notes',
  {
    ...recordColumns(),
    contactId: uuid().notNull(),
    callId: uuid(),
    authorId: text().notNull(),
    text: text().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    linkTo('note_contact', t.businessId, t.contactId, contacts).onDelete('cascade'),
    linkTo('note_call', t.businessId, t.callId, calls).onDelete('set null'),
    index('notes_by_contact').on(t.businessId, t.contactId, t.createdAt, t.id),
    index('notes_by_creation').on(t.businessId, t.createdAt, t.id),
    index('notes_by_call').on(t.businessId, t.callId),
  ]
)
export type NoteRow = typeof notes.$inferSelect
