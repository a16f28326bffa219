export const MESSAGE_STATUSES = [
  'draft',
  'queued',
  'sending',
  'sent',
  'delivered',
  'unconfirmed',
  'failed',
  'skipped',
  'received',
] as const
export type MessageStatus = (typeof MESSAGE_STATUSES)[number]

/** Why a message is sent, which decides how the gate treats it and how soon it goes. */
export const MESSAGE_KINDS = [
  'reply',
  'consent_notice',
  'team_alert',
  'document',
  'follow_up',
  'campaign',
] as const
export type MessageKind = (typeof MESSAGE_KINDS)[number]
