import type { MessageRow } from '../db/schema/messages.ts'
import { defineEvent } from '../kernel/events.ts'

export type SettledMessage = Pick<
  MessageRow,
  'id' | 'kind' | 'channel' | 'contactId' | 'campaignId' | 'address' | 'status' | 'cause' | 'reason'
>

/**
 * Messages became `sent`, `delivered`, `unconfirmed`, `failed` or `skipped`. One message can settle
 * more than once, as when a receipt follows. A campaign raises this many times a second, so a
 * subscriber picks out its own messages before it queries.
 */
export const messagesSettled = defineEvent<SettledMessage[]>('messages.settled')

export interface LeavingMessage {
  message: Pick<MessageRow, 'id' | 'kind' | 'channel' | 'contactId' | 'body' | 'subject'>
  reword(wording: { body: string; subject?: string | null }): void
  /** Skips it with the cause `expired`. */
  lapse(reason: string): void
}

/** The gate has passed a message and it is about to be claimed. Not raised for campaigns. */
export const messageLeaving = defineEvent<LeavingMessage>('message.leaving')
