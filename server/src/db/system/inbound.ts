import { lt, sql } from 'drizzle-orm'
import { arrivals, incomingParts } from '../schema/inbound.ts'
import { systemQuery } from './define.ts'

export function unfinishedTextsBefore(realTime: Date) {
  const { businessId, sender, reference, total, receivedAt } = incomingParts
  return systemQuery((tx) =>
    tx
      .select({ businessId, sender, reference, total })
      .from(incomingParts)
      .groupBy(businessId, sender, reference, total)
      .having(sql`max(${receivedAt}) < ${realTime}`)
  )
}

export function forgetOldArrivals() {
  return systemQuery((tx) => tx.delete(arrivals).where(lt(arrivals.expiresAt, sql`now()`)))
}
