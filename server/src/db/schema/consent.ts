import { MESSAGE_CHANNELS } from '@crm/core/shapes/common'
import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { owningBusiness, stampedNow } from '../columns.ts'

export const consents = pgTable(
  'consents',
  {
    businessId: owningBusiness(),
    channel: text({ enum: MESSAGE_CHANNELS }).notNull(),
    address: text().notNull(),
    optedOut: boolean().notNull(),
    changedAt: stampedNow(),
  },
  (t) => [primaryKey({ columns: [t.businessId, t.channel, t.address] })]
)
