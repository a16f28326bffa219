import { boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { owningBusiness, stampedNow } from '../columns.ts'

/** It outlives a disconnection, so that connecting again carries on in the same calendar. */
export const calendarConnections = pgTable('calendar_connections', {
  businessId: owningBusiness().primaryKey(),
  /** Names the one visit to Google's consent page that may still come back. */
  consentId: uuid(),
  /** Encrypted. Null unless connected. */
  refreshToken: text(),
  isRevoked: boolean().notNull().default(false),
  calendarId: text(),
  dueAt: stampedNow(),
  failures: integer().notNull().default(0),
  problem: text(),
  /** The process that is talking to Google for this business. */
  ownerId: uuid(),
})
export type CalendarConnectionRow = typeof calendarConnections.$inferSelect

/** Appointments that Google has yet to hear of. No foreign key: a deleted one must still be told. */
export const calendarChanges = pgTable(
  'calendar_changes',
  {
    businessId: owningBusiness(),
    appointmentId: uuid().notNull(),
    /** New with each change, so that one made during a sync is not taken as sent. */
    revision: uuid().notNull().defaultRandom(),
    /** It waits for the connection's `dueAt`. */
    hasFailed: boolean().notNull().default(false),
  },
  (t) => [primaryKey({ columns: [t.businessId, t.appointmentId] })]
)
export type CalendarChangeRow = typeof calendarChanges.$inferSelect

/** Each business's account at the simulated Google. Empty in live mode. */
export const simulatedGoogleAccounts = pgTable('simulated_google_accounts', {
  businessId: owningBusiness().primaryKey(),
  account: jsonb().notNull(),
})
