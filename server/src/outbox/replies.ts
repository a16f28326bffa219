import type { ReplyMeaning } from '@crm/core/reply-meaning'
import type { MessageRow } from '../db/schema/messages.ts'
import { defineEvent } from '../kernel/events.ts'

export interface ReceivedReply {
  message: MessageRow & { contactId: string; conversationId: string; address: string }
  /** `none` is an ordinary message, which a person should answer. */
  meaning: ReplyMeaning
  /** The one word CANCEL. It opted out, but may have been meant for an appointment. */
  isBareCancel: boolean
  /** The mail that it names, or else the last message that was sent to this address. */
  answers: Pick<MessageRow, 'id' | 'kind' | 'campaignId' | 'sentAt'> | null
}

/**
 * A customer's text or mail is stored, and what it means for consent has been applied. The outbox
 * lock is held. Bounces, automatic replies and the team's own texts do not raise it.
 */
export const replyReceived = defineEvent<ReceivedReply>('reply.received')
