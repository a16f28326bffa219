import { DAY_MS } from '@crm/core/time'
import type { Clock } from '../kernel/clock.ts'
import { startDueLoop } from '../kernel/due-loop.ts'
import type { Log } from '../kernel/log.ts'
import type { Database } from './database.ts'
import { dropExpiredLeases, dropLeases, renewLease } from './system/leases.ts'

const RENEWALS_PER_LEASE = 5

/** This process's claim on the rows that carry its `ownerId`. */
export interface Lease {
  ownerId: string
  /** Runs when this process finds that another has died: the time to recover its work. */
  onOwnerLost(listener: () => unknown): void
  release(): Promise<void>
}

interface LeaseOptions {
  ownerId: string
  db: Database
  clock: Clock
  log: Log
  lengthMs: number
  /** The folder lock proves that earlier owners are dead, so nothing waits for their leases. */
  isOnlyProcess: boolean
}

export async function takeLease(options: LeaseOptions): Promise<Lease> {
  const { ownerId, db, clock, log, lengthMs, isOnlyProcess } = options
  const listeners: (() => unknown)[] = []
  const heldForMs = isOnlyProcess ? 365 * DAY_MS : lengthMs
  if (isOnlyProcess) await db.system(dropLeases())
  await db.system(renewLease(ownerId, heldForMs))

  const renewal = startDueLoop({
    name: 'lease',
    clock,
    log,
    sweepMs: isOnlyProcess ? DAY_MS : lengthMs / RENEWALS_PER_LEASE,
    async pass() {
      await db.system(renewLease(ownerId, heldForMs))
      if (await db.system(dropExpiredLeases())) for (const listener of listeners) listener()
    },
  })

  return {
    ownerId,
    onOwnerLost: (listener) => listeners.push(listener),
    async release() {
      await renewal.stop()
      await db.system(dropLeases(ownerId))
    },
  }
}
