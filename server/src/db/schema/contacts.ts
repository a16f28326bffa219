import { CONTACT_SOURCES, CONTACT_TYPES } from '@crm/core/shapes/contact'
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
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    index('contacts_by_phone').on(t.businessId, t.phone),
    index('contacts_by_email').on(t.businessId, t.email),
    index('contacts_by_creation').on(t.businessId, t.createdAt, t.id),
  ]
)
export type ContactRow = typeof contacts.$inferSelect
