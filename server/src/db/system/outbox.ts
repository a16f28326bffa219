import type { MessageChannel } from '@crm/core/shapes/common'
import { and, eq, not, sql, type SQL } from 'drizzle-orm'
import { hasStatus, messages } from '../schema/messages.ts'
import { systemQuery } from './define.ts'

export function businessesWithQueuedMessages(channel: MessageChannel) {
  const { businessId, priority } = messages
  const sendAt = sql`min(${messages.sendAt})`.mapWith(messages.sendAt)
  return systemQuery((tx) =>
    tx
      .select({ businessId, priority, sendAt })
      .from(messages)
      .where(and(hasStatus('queued'), not(messages.held), eq(messages.channel, channel)))
      .groupBy(businessId, priority)
  )
}

export function businessesWithMessages(where: SQL | undefined) {
  return systemQuery(async (tx) => {
    const rows = await tx.selectDistinct({ id: messages.businessId }).from(messages).where(where)
    return rows.map(({ id }) => id)
  })
}
