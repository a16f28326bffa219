import { CONTACT_SOURCES, CONTACT_TYPES } from '@crm/core/shapes/contact'
import { sql } from 'drizzle-orm'
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { recordColumns, stampedNow } from '../columns.ts'

export const contacts = pgTable(
  'contacts',
  {
    ...recordColumns(),
    type: text({ enum: CONTACT_TYPES }).notNull().default('lead'),
    firstName: text().notNull().default(''),
    lastName: text(),
    phone: text(),
    email: text(),
    address: text(),
    tags: text().array().notNull().default([]),
    source: text({ enum: CONTACT_SOURCES }).notNull().default('manual'),
    updatedAt: stampedNow(),
    /** Alphabetical whatever the case or accent, with nameless leads last. */
    sortName: text()
      .notNull()
      .generatedAlwaysAs(
        sql`CASE first_name WHEN '' THEN 'zzzz' || coalesce(phone, email, '') ELSE folded(first_name || ' ' || coalesce(last_name, '')) END`
      ),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    index('contacts_by_phone').on(t.businessId, t.phone),
    index('contacts_by_email').on(t.businessId, t.email),
    index('contacts_by_name').on(t.businessId, t.sortName, t.id),
  ]
)
export type ContactRow = typeof contacts.$inferSelect
