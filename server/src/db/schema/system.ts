import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../columns.ts'

export const serverState = pgTable('server_state', {
  key: text().primaryKey(),
  value: jsonb().notNull(),
})

/** One row for each running process, renewed in real time. Its id is on the work that it holds. */
export const leases = pgTable('leases', {
  ownerId: uuid().primaryKey(),
  expiresAt: instant().notNull(),
})

export const attemptCounts = pgTable('attempt_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
})
