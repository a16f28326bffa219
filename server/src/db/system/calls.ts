import { and, eq, sql } from 'drizzle-orm'
import { calls } from '../schema/calls.ts'
import { systemQuery } from './define.ts'
import { ownerIsGone } from './leases.ts'

const isUnfinished = sql`${calls.status} in ('live', 'processing')`

/** Hands this process the unfinished calls of processes that died, and answers with their ids. */
export function adoptAbandonedCalls(ownerId: string) {
  return systemQuery(async (tx) => {
    const adopted = await tx
      .update(calls)
      .set({ ownerId })
      .where(and(isUnfinished, ownerIsGone(calls.ownerId)))
      .returning({ id: calls.id })
    return adopted.map(({ id }) => id)
  })
}

export function unfinishedCalls(ownerId: string) {
  return systemQuery((tx) =>
    tx
      .select({ businessId: calls.businessId, callId: calls.id, status: calls.status })
      .from(calls)
      .where(and(isUnfinished, eq(calls.ownerId, ownerId)))
  )
}
