import { awaitsPayment } from '@crm/core/shapes/document'
import { eq } from 'drizzle-orm'
import type { PaymentEvent } from '../../adapters/stripe/types.ts'
import { invoices } from '../../db/schema/documents.ts'
import { businessPaidThrough } from '../../db/system/documents.ts'
import { lockOutbox } from '../../outbox/lock.ts'
import type { Runtime } from '../../runtime.ts'
import { makeCustomer } from '../contacts/lookup.ts'
import { moveDeal } from '../deals/pipeline.ts'
import { markDisconnected } from './disconnection.ts'
import { updateInvoice, withoutLink } from './records.ts'

const PAYMENT_FAILED = 'The customer’s bank payment failed, so they need a new link.'

/** Events repeat and come in any order. Only the first that matches an unpaid invoice counts. */
export async function applyPaymentEvent({ db, log }: Runtime, event: PaymentEvent): Promise<void> {
  if (!('accountId' in event)) return
  const businessId = await db.system(businessPaidThrough(event.accountId))
  if (!businessId) return
  await db.inBusiness(businessId, async (scope) => {
    if (event.type === 'disconnected') return markDisconnected(scope, event.accountId)
    await lockOutbox(scope)
    const [invoice] = await scope.tx
      .select()
      .from(invoices)
      .where(eq(invoices.paymentRef, event.linkId))
    if (!invoice || !awaitsPayment(invoice)) return
    const { id, totalCents, contactId, dealId } = invoice
    if (event.amountCents !== totalCents) {
      log.warn({ invoiceId: id, ...event }, 'A payment event does not match its invoice’s total')
    } else if (event.type === 'failed') {
      await updateInvoice(scope, id, withoutLink(PAYMENT_FAILED))
    } else {
      await updateInvoice(scope, id, {
        status: 'paid',
        paidAt: scope.now,
        paymentLinkProblem: null,
      })
      if (contactId) await makeCustomer(scope, contactId)
      if (dealId) await moveDeal(scope, dealId, 'won')
    }
  })
}
