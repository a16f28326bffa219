import { and, sql } from 'drizzle-orm'
import { calls } from '../schema/calls.ts'
import { systemQuery } from './define.ts'
import { ownerIsGone } from './leases.ts'

/** Hands this process the unfinished calls of processes that died. */
export function adoptAbandonedCalls(ownerId: string) {
  return systemQuery((tx) =>
    tx
      .update(calls)
      .set({ ownerId })
      .where(and(sql`${calls.status} in ('live', 'processing')`, ownerIsGone(calls.ownerId)))
      .returning({ businessId: calls.businessId, callId: calls.id, status: calls.status })
  )
}
