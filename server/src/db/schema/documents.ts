import { ESTIMATE_STATUSES, INVOICE_STATUSES, type LineItem } from '@crm/core/shapes/document'
import { sql } from 'drizzle-orm'
import {
  bigint,
  bigserial,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant, linkTo, owningBusiness, recordColumns } from '../columns.ts'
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
    uniqueIndex('estimates_by_token').on(t.pageToken),
    index('estimates_in_order').on(t.businessId, t.position),
    index('estimates_by_contact').on(t.contactId),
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
    /** The Payment Link's id. */
    paymentRef: text(),
    paymentLinkProblem: text(),
    /** Stripe's idempotency key for the link that is wanted now. */
    paymentLinkKey: uuid().notNull().defaultRandom(),
    paidAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    linkTo('invoice_contact', t.businessId, t.contactId, contacts).onDelete('set null'),
    linkTo('invoice_deal', t.businessId, t.dealId, deals).onDelete('set null'),
    linkTo('invoice_estimate', t.businessId, t.estimateId, estimates),
    uniqueIndex('invoices_by_number').on(t.businessId, t.number),
    uniqueIndex('invoices_by_token').on(t.pageToken),
    index('invoices_in_order').on(t.businessId, t.position),
    index('invoices_by_contact').on(t.contactId),
    uniqueIndex('one_invoice_per_estimate').on(t.businessId, t.estimateId),
    index('invoices_by_status').on(t.businessId, t.status, t.position),
    index('invoices_by_payment_ref').on(t.paymentRef),
    index('invoices_falling_due')
      .on(t.businessId, t.dueDate)
      .where(sql`${t.status} = 'sent'`),
  ]
)
export type InvoiceRow = typeof invoices.$inferSelect

export type DocumentTable = typeof estimates | typeof invoices
export type DocumentRow = EstimateRow | InvoiceRow

/** An account becomes the business's `paymentAccountId` only once it can take payments. */
export const stripeAccounts = pgTable('stripe_accounts', {
  businessId: owningBusiness().primaryKey(),
  accountId: text().notNull(),
})

function documentColumns() {
  return {
    ...recordColumns(),
    /** The lists' order. The sandbox can move times back. */
    position: bigserial({ mode: 'number' }),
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
    /** The secret in the customer's link, made at the first sending. */
    pageToken: text(),
  }
}
