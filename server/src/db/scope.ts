import type { NodePgDatabase } from 'drizzle-orm/node-postgres'
import type pg from 'pg'
import type { DomainEvent } from '../kernel/events.ts'

/** Drizzle on the transaction's connection. `$client` takes raw and named (prepared) statements. */
export type Tx = NodePgDatabase & { $client: pg.PoolClient }

/** One transaction that sees one business. Queries need no filter on the business. */
export interface Scope {
  tx: Tx
  businessId: string
  /** The business clock when the transaction began. */
  now: Date
  emit<Payload>(event: DomainEvent<Payload>, payload: Payload): Promise<void>
  /** Tells every process's `db.onSignal` listeners, if and when the transaction commits. */
  signal(name: string, detail?: string): Promise<void>
  /** For outside I/O that may be lost in a crash. The transaction's caller does not wait for it. */
  afterCommit(action: () => unknown): void
  /** Waits for other transactions of this business that hold the same key. Held until the end. */
  lock(key: string): Promise<void>
  /** Undoes only `work` when it throws, as after a violated constraint, and throws on. */
  attempt<Result>(work: () => Promise<Result>): Promise<Result>
}

/** A query across businesses. Only files in `db/system` define them. */
export interface SystemQuery<Result> {
  runAcrossBusinesses(tx: Tx, now: Date): Promise<Result>
}
