import { CHANNELS } from '@crm/core/shapes/common'
import { bigserial, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { instant, owningBusiness } from '../columns.ts'

/** What reached the simulated outside world. Empty in live mode. */
export const deliveries = pgTable(
  'deliveries',
  {
    businessId: owningBusiness(),
    position: bigserial({ mode: 'number' }),
    channel: text({ enum: CHANNELS }).notNull(),
    to: text().notNull(),
    from: text().notNull(),
    at: instant().notNull(),
    body: text(),
    /** A mail as it arrived, in base64. It is parsed only when someone reads it. */
    rawMail: text(),
  },
  (t) => [primaryKey({ columns: [t.businessId, t.position] })]
)
