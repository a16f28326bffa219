import { CAMPAIGN_STATUSES } from '@crm/core/shapes/campaign'
import { MESSAGE_CHANNELS } from '@crm/core/shapes/common'
import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { instant, recordColumns } from '../columns.ts'

export const campaigns = pgTable(
  'campaigns',
  {
    ...recordColumns(),
    name: text().notNull(),
    channel: text({ enum: MESSAGE_CHANNELS }).notNull(),
    audience: jsonb().$type<{ type: string; tag?: string }>().notNull(),
    subject: text(),
    body: text().notNull(),
    scheduledAt: instant(),
    expiresAt: instant(),
    status: text({ enum: CAMPAIGN_STATUSES }).notNull().default('draft'),
  },
  (t) => [primaryKey({ columns: [t.businessId, t.id] })]
)
export type CampaignRow = typeof campaigns.$inferSelect
