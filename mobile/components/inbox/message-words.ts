import type { MessageStatus } from '@crm/core/shapes/message'
import type { Status } from '@/components/ui/badge'

export const MESSAGE_STATUS: Record<MessageStatus, Status | null> = {
  draft: { label: 'Draft', tone: 'warning' },
  queued: { label: 'Waiting', tone: 'warning' },
  sending: { label: 'Sending', tone: 'muted' },
  sent: { label: 'Sent', tone: 'success' },
  delivered: { label: 'Delivered', tone: 'success' },
  unconfirmed: { label: 'Unconfirmed', tone: 'warning' },
  failed: { label: 'Failed', tone: 'destructive' },
  skipped: { label: 'Not sent', tone: 'muted' },
  received: null,
}
