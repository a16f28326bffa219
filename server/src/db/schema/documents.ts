import { ESTIMATE_STATUSES, INVOICE_STATUSES, type LineItem } from '@crm/core/shapes/document'
import {
  bigint,
  date,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant, linkTo, recordColumns } from '../columns.ts'
import { contacts } from './contacts.ts'
import { deals } from './deals.ts'

export const estimates = pgTable(
  'estimates',
  { ...documentColumns(), status: text({ enum: ESTIMATE_STATUSES }).notNull().default('draft') },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    linkTo('estimate_contact', t.businessId, t.contactId, contacts).onDelete('set null'),
    linkTo('estimate_deal', t.businessId, t.dealId, deals).onDelete('set null'),
    uniqueIndex('estimates_by_number').on(t.businessId, t.number),
  ]
)
export type EstimateRow = typeof estimates.$inferSelect

export const invoices = pgTable(
  'invoices',
  {
    ...documentColumns(),
    estimateId: uuid(),
    dueDate: date().notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull().default('draft'),
    paymentLinkUrl: text(),
    paymentRef: text(),
    paidAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    linkTo('invoice_contact', t.businessId, t.contactId, contacts).onDelete('set null'),
    linkTo('invoice_deal', t.businessId, t.dealId, deals).onDelete('set null'),
    linkTo('invoice_estimate', t.businessId, t.estimateId, estimates),
    uniqueIndex('invoices_by_number').on(t.businessId, t.number),
    uniqueIndex('one_invoice_per_estimate').on(t.businessId, t.estimateId),
  ]
)
export type InvoiceRow = typeof invoices.$inferSelect

function documentColumns() {
  return {
    ...recordColumns(),
    contactId: uuid(),
    dealId: uuid(),
    number: text().notNull(),
    items: jsonb().$type<LineItem[]>().notNull(),
    taxRatePct: numeric({ mode: 'number' }).notNull().default(0),
    notes: text().notNull().default(''),
    subtotalCents: bigint({ mode: 'number' }).notNull(),
    taxCents: bigint({ mode: 'number' }).notNull(),
    totalCents: bigint({ mode: 'number' }).notNull(),
    sentAt: instant(),
  }
}
