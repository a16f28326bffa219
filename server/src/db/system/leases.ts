import { eq, gt, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { leases } from '../schema/system.ts'
import { systemQuery } from './define.ts'

/** True of a row whose owner has stopped renewing its lease. Works inside a business too. */
export function ownerIsGone(ownerId: SQLWrapper): SQL {
  return sql`NOT EXISTS (
    SELECT FROM leases AS lease WHERE lease.owner_id = ${ownerId} AND lease.expires_at > now())`
}

export function renewLease(ownerId: string, lengthMs: number) {
  const expiresAt = sql`now() + make_interval(secs => ${lengthMs / 1000})`
  return systemQuery(async (tx) => {
    await tx
      .insert(leases)
      .values({ ownerId, expiresAt })
      .onConflictDoUpdate({ target: leases.ownerId, set: { expiresAt } })
  })
}

/** Answers how many there were. */
export function dropExpiredLeases() {
  return systemQuery(async (tx) => {
    const dropped = await tx.delete(leases).where(lt(leases.expiresAt, sql`now()`))
    return dropped.rowCount ?? 0
  })
}

export function dropLeases(onlyOwnerId?: string) {
  return systemQuery(async (tx) => {
    await tx.delete(leases).where(onlyOwnerId ? eq(leases.ownerId, onlyOwnerId) : undefined)
  })
}

export function listLiveOwners() {
  return systemQuery(async (tx) => {
    const live = await tx
      .select()
      .from(leases)
      .where(gt(leases.expiresAt, sql`now()`))
    return live.map(({ ownerId }) => ownerId)
  })
}
