import type { EstimateChanges, NewEstimate } from '@crm/core/shapes/document'
import { isClosed } from '@crm/core/shapes/document'
import { totalsOf } from '@crm/core/totals'
import { desc, eq, getTableColumns, type SQL } from 'drizzle-orm'
import { contacts, type ContactRow } from '../../db/schema/contacts.ts'
import { deals } from '../../db/schema/deals.ts'
import {
  estimates,
  invoices,
  type DocumentRow,
  type DocumentTable,
} from '../../db/schema/documents.ts'
import type { Scope } from '../../db/scope.ts'
import { found, invalidField, Refusal } from '../../kernel/errors.ts'
import { lockOutbox } from '../../outbox/lock.ts'
import { contactBrief } from '../contacts/lookup.ts'

export const ESTIMATES = { table: estimates, noun: 'estimate', prefix: 'EST' } as const
export const INVOICES = { table: invoices, noun: 'invoice', prefix: 'INV' } as const
export type Kind = typeof ESTIMATES | typeof INVOICES

export type Viewed<K extends Kind> = K['table']['$inferSelect'] & {
  contact: Pick<ContactRow, keyof typeof contactBrief> | null
}

export function viewDocuments<K extends Kind>(
  { tx }: Scope,
  kind: K,
  { where, order = [], limit = 1 }: { where: SQL | undefined; order?: SQL[]; limit?: number }
): Promise<Viewed<K>[]> {
  const table: DocumentTable = kind.table
  return tx
    .select({ ...getTableColumns(table), contact: contactBrief })
    .from(table)
    .leftJoin(contacts, eq(contacts.id, table.contactId))
    .where(where)
    .orderBy(...order)
    .limit(limit)
}

export async function viewDocument<K extends Kind>(scope: Scope, kind: K, id: string) {
  const [document] = await viewDocuments(scope, kind, { where: eq(kind.table.id, id) })
  return found(document, kind.noun)
}

/** Sending needs the outbox's lock, so every change takes that one and no two can deadlock. */
export async function lockDocument<K extends Kind>(scope: Scope, kind: K, id: string) {
  await lockOutbox(scope)
  return viewDocument(scope, kind, id)
}

export function requireOpen(document: Pick<DocumentRow, 'number' | 'status'>): void {
  if (!isClosed(document)) return
  throw new Refusal('conflict', `${document.number} is already ${document.status}.`)
}

/** The row to insert. Its number follows the last one, so a refused insert leaves no gap. */
export async function newValues(
  scope: Scope,
  { table, prefix }: Kind,
  fields: Omit<NewEstimate, 'contactId'> & { contactId: string | null }
) {
  await lockOutbox(scope)
  const { id, contactId, dealId, items, notes, taxRatePct = 0 } = fields
  const [last] = await scope.tx
    .select({ number: table.number })
    .from(table)
    .orderBy(desc(table.position))
    .limit(1)
  const count = Number(last?.number.replace(/\D/g, '') ?? 0) + 1
  const number = `${prefix}-${String(count).padStart(4, '0')}`
  const totals = totalsOf({ items, taxRatePct })
  return { id, number, contactId, dealId, items, notes, taxRatePct, ...totals }
}

export async function changedValues<Changes extends EstimateChanges>(
  scope: Scope,
  before: DocumentRow,
  { status = before.status, ...changes }: Changes
) {
  requireOpen(before)
  if (status !== before.status) {
    const causes = 'sending, converting or voiding it, or by the customer’s answer or payment'
    throw invalidField('status', `The status of ${before.number} changes only by ${causes}.`)
  }
  const after = { ...before, ...changes }
  if (after.contactId !== before.contactId && before.contactId && before.sentAt) {
    throw invalidField('contactId', `${before.number} has been sent, so its customer stays.`)
  }
  if (after.contactId !== before.contactId || after.dealId !== before.dealId) {
    await requireOwnDeal(scope, after)
  }
  return { ...changes, ...totalsOf(after) }
}

export async function requireOwnDeal(
  { tx }: Scope,
  { contactId, dealId }: { contactId: string | null; dealId?: string | null }
): Promise<void> {
  if (!dealId) return
  const [deal] = await tx.select().from(deals).where(eq(deals.id, dealId))
  if (found(deal, 'deal').contactId === contactId) return
  throw invalidField('dealId', 'This deal belongs to another contact.')
}
