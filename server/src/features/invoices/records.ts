import { usualDueDate } from '@crm/core/shapes/document'
import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { currentBusiness } from '../../db/current-business.ts'
import { invoices, type InvoiceRow } from '../../db/schema/documents.ts'
import type { Scope } from '../../db/scope.ts'
import {
  ESTIMATES,
  INVOICES,
  lockDocument,
  newValues,
  requireOpen,
  viewDocument,
} from '../documents/records.ts'
import { updateEstimate } from '../estimates/estimates.ts'

type InvoiceFields = Parameters<typeof newValues>[2] & { dueDate?: string; estimateId?: string }

export async function createInvoice(
  scope: Scope,
  { id = randomUUID(), dueDate, estimateId, ...fields }: InvoiceFields
) {
  const { timezone } = await currentBusiness(scope)
  await scope.tx
    .insert(invoices)
    .values({
      ...(await newValues(scope, INVOICES, { ...fields, id })),
      dueDate: dueDate ?? usualDueDate(scope.now, timezone),
      estimateId,
    })
    .onConflictDoNothing({ target: [invoices.businessId, invoices.id] })
  return viewDocument(scope, INVOICES, id)
}

export async function convertEstimate(scope: Scope, estimateId: string) {
  const estimate = await lockDocument(scope, ESTIMATES, estimateId)
  requireOpen(estimate)
  await updateEstimate(scope, estimateId, { status: 'converted' })
  return createInvoice(scope, { ...estimate, id: undefined, estimateId })
}

export async function updateInvoice(scope: Scope, id: string, values: Partial<InvoiceRow>) {
  await scope.tx.update(invoices).set(values).where(eq(invoices.id, id))
  return viewDocument(scope, INVOICES, id)
}

/** Forgets the link, and makes sure that one still being made is never taken up. */
export function withoutLink(paymentLinkProblem: string | null = null): Partial<InvoiceRow> {
  return {
    paymentLinkUrl: null,
    paymentRef: null,
    paymentLinkKey: randomUUID(),
    paymentLinkProblem,
  }
}
