import type { MessageChannel } from '@crm/core/shapes/common'
import { awaitsPayment, type InvoiceChanges } from '@crm/core/shapes/document'
import type { InvoiceRow } from '../../db/schema/documents.ts'
import type { RecordKey } from '../../kernel/record-token.ts'
import { Refusal } from '../../kernel/errors.ts'
import type { Runtime } from '../../runtime.ts'
import {
  changedValues,
  INVOICES,
  lockDocument,
  requireOpen,
  viewDocument,
} from '../documents/records.ts'
import { sendLink } from '../documents/send.ts'
import { unpaidStatus } from './overdue.ts'
import { retirePaymentLink, withPaymentLink } from './payment-link.ts'
import { updateInvoice, withoutLink } from './records.ts'

export async function sendInvoice(runtime: Runtime, key: RecordKey, channel: MessageChannel) {
  const sent = await runtime.db.inBusiness(key.businessId, async (scope) => {
    const invoice = await lockDocument(scope, INVOICES, key.id)
    const values = await sendLink(runtime, scope, INVOICES, invoice, channel)
    const status = await unpaidStatus(scope, invoice.dueDate)
    return updateInvoice(scope, key.id, { ...values, status })
  })
  return withPaymentLink(runtime, sent)
}

export async function editInvoice(runtime: Runtime, key: RecordKey, changes: InvoiceChanges) {
  const { db } = runtime
  const repriced = await db.inBusiness(key.businessId, async (scope) => {
    const invoice = await viewDocument(scope, INVOICES, key.id)
    const { totalCents } = await changedValues(scope, invoice, changes)
    return totalCents === invoice.totalCents ? null : invoice
  })
  if (repriced) await retirePaymentLink(runtime, repriced)

  const edited = await db.inBusiness(key.businessId, async (scope) => {
    const before = await lockDocument(scope, INVOICES, key.id)
    const values = await changedValues(scope, before, changes)
    const dueDate = changes.dueDate ?? before.dueDate
    return updateInvoice(scope, key.id, {
      ...values,
      ...(values.totalCents !== before.totalCents && afterRetiring(before)),
      status: awaitsPayment(before) ? await unpaidStatus(scope, dueDate) : before.status,
    })
  })
  return repriced ? withPaymentLink(runtime, edited) : edited
}

export async function voidInvoice(runtime: Runtime, key: RecordKey) {
  const invoice = await readOpenInvoice(runtime, key)
  await retirePaymentLink(runtime, invoice)
  return runtime.db.inBusiness(key.businessId, async (scope) => {
    const latest = await lockDocument(scope, INVOICES, key.id)
    requireOpen(latest)
    return updateInvoice(scope, key.id, { ...afterRetiring(latest), status: 'void' })
  })
}

export async function requirePaymentLink(runtime: Runtime, key: RecordKey) {
  const invoice = await withPaymentLink(runtime, await readOpenInvoice(runtime, key))
  if (invoice.paymentLinkUrl) return invoice
  throw new Refusal('conflict', invoice.paymentLinkProblem ?? 'Send the invoice first.', {
    code: 'no_payment_link',
  })
}

async function readOpenInvoice({ db }: Runtime, { businessId, id }: RecordKey) {
  const invoice = await db.inBusiness(businessId, (scope) => viewDocument(scope, INVOICES, id))
  requireOpen(invoice)
  return invoice
}

// No transaction is held while Stripe answers, so another request may have made a link meanwhile.
function afterRetiring(latest: InvoiceRow): Partial<InvoiceRow> {
  if (!latest.paymentRef) return withoutLink()
  throw new Refusal('conflict', 'Someone else just changed this invoice. Try again.')
}
