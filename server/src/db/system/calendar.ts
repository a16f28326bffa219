import { HOUR_MS } from '@crm/core/time'
import { and, eq, exists, isNotNull, min, not, notBetween, or, type SQL } from 'drizzle-orm'
import { calendarChanges, calendarConnections } from '../schema/calendar.ts'
import { systemQuery } from './define.ts'
import { ownerIsGone } from './leases.ts'

export const LONGEST_SYNC_WAIT_MS = HOUR_MS

const { businessId, dueAt, ownerId, refreshToken } = calendarConnections

/** A time further off than any wait means that the sandbox's clock was put back. */
export function isSyncDue(now: Date): SQL {
  return notBetween(dueAt, now, new Date(now.getTime() + LONGEST_SYNC_WAIT_MS))
}

export function isFreeToSync(forOwnerId: string): SQL | undefined {
  return and(isNotNull(refreshToken), or(eq(ownerId, forOwnerId), ownerIsGone(ownerId)))
}

export function calendarsToSync(forOwnerId: string, limit: number) {
  return systemQuery((tx, now) => {
    const untried = tx
      .select()
      .from(calendarChanges)
      .where(and(eq(calendarChanges.businessId, businessId), not(calendarChanges.hasFailed)))
    return tx
      .select({ businessId })
      .from(calendarConnections)
      .where(and(isFreeToSync(forOwnerId), or(isSyncDue(now), exists(untried))))
      .orderBy(dueAt)
      .limit(limit)
  })
}

export function nextCalendarSync(forOwnerId: string) {
  return systemQuery(async (tx) => {
    const [next] = await tx
      .select({ at: min(dueAt) })
      .from(calendarConnections)
      .where(isFreeToSync(forOwnerId))
    return next?.at
  })
}
