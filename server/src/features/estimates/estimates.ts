import type { MessageChannel } from '@crm/core/shapes/common'
import type { EstimateChanges, NewEstimate } from '@crm/core/shapes/document'
import { and, eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { deals } from '../../db/schema/deals.ts'
import { estimates, type EstimateRow } from '../../db/schema/documents.ts'
import type { Scope } from '../../db/scope.ts'
import type { Runtime } from '../../runtime.ts'
import { moveDeal } from '../deals/pipeline.ts'
import {
  changedValues,
  ESTIMATES,
  lockDocument,
  newValues,
  requireOwnDeal,
  viewDocument,
} from '../documents/records.ts'
import { sendLink } from '../documents/send.ts'

export async function createEstimate(scope: Scope, { id = randomUUID(), ...fields }: NewEstimate) {
  await requireOwnDeal(scope, fields)
  await scope.tx
    .insert(estimates)
    .values(await newValues(scope, ESTIMATES, { ...fields, id }))
    .onConflictDoNothing({ target: [estimates.businessId, estimates.id] })
  return viewDocument(scope, ESTIMATES, id)
}

export async function editEstimate(scope: Scope, id: string, changes: EstimateChanges) {
  const before = await lockDocument(scope, ESTIMATES, id)
  const values = await changedValues(scope, before, changes)
  // The customer has neither seen nor answered the new price.
  const isNewOffer = before.sentAt && values.totalCents !== before.totalCents
  return updateEstimate(scope, id, { ...values, status: isNewOffer ? 'sent' : before.status })
}

export async function sendEstimate(
  runtime: Runtime,
  scope: Scope,
  id: string,
  channel: MessageChannel
) {
  const estimate = await lockDocument(scope, ESTIMATES, id)
  const values = await sendLink(runtime, scope, ESTIMATES, estimate, channel)
  const { dealId, status } = estimate
  if (
    dealId &&
    !(await scope.tx.$count(deals, and(eq(deals.id, dealId), eq(deals.stage, 'won'))))
  ) {
    await moveDeal(scope, dealId, 'estimate_sent')
  }
  return updateEstimate(scope, id, { ...values, status: status === 'accepted' ? status : 'sent' })
}

export async function updateEstimate(scope: Scope, id: string, values: Partial<EstimateRow>) {
  await scope.tx.update(estimates).set(values).where(eq(estimates.id, id))
  return viewDocument(scope, ESTIMATES, id)
}
