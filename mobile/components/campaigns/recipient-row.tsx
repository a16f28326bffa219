import type { Recipient } from '@crm/core/shapes/campaign'
import { router } from 'expo-router'
import type { Status } from '@/components/ui/badge'
import { RowCard } from '@/components/ui/row-card'
import { useBusinessTime } from '@/lib/use-business-time'
import { capitalize } from '@/lib/words'
import { labelOf } from './campaign-words'

const WAITING: Status = { label: 'Waiting', tone: 'warning' }

const STATUSES: Partial<Record<Recipient['status'], Status>> = {
  sending: { label: 'Sending', tone: 'primary' },
  sent: { label: 'Sent', tone: 'success' },
  delivered: { label: 'Delivered', tone: 'success' },
  unconfirmed: { label: 'Unconfirmed', tone: 'warning' },
  failed: { label: 'Failed', tone: 'destructive' },
  skipped: { label: 'Skipped', tone: 'muted' },
}

export function RecipientRow({ recipient }: { recipient: Recipient }) {
  const { when } = useBusinessTime()
  const { reply, reason, sentAt, conversationId, contactId } = recipient
  const path = conversationId
    ? `/conversations/${conversationId}`
    : contactId && `/contacts/${contactId}`
  return (
    <RowCard
      title={labelOf(recipient)}
      badge={badgeOf(recipient)}
      body={reply && `“${reply}”`}
      meta={reply ? undefined : (reason ?? (sentAt && capitalize(when(sentAt))))}
      onPress={
        path
          ? () => {
              router.push(path)
            }
          : undefined
      }
    />
  )
}

function badgeOf({ booked, optedOutSince, reply, status }: Recipient): Status {
  if (optedOutSince) return { label: 'Opted out', tone: 'muted' }
  if (booked) return { label: 'Booked', tone: 'primary' }
  if (reply !== null) return { label: 'Replied', tone: 'primary' }
  return STATUSES[status] ?? WAITING
}
