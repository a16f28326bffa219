import { sql } from 'drizzle-orm'
import { campaigns } from '../schema/campaigns.ts'
import { systemQuery } from './define.ts'

/** Those that are scheduled, sending, or still have batches to turn into messages. */
export function campaignsUnderWay() {
  const { businessId, id, status, scheduledAt } = campaigns
  return systemQuery((tx) =>
    tx
      .select({ businessId, id, status, scheduledAt })
      .from(campaigns)
      .where(
        sql`status IN ('scheduled', 'sending')
          OR id IN (SELECT campaign_id FROM campaign_batches)`
      )
      .orderBy(scheduledAt)
  )
}
