import { contactLabel } from '@crm/core/names'
import type { FollowUp } from '@crm/core/shapes/follow-up'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { RowCard } from '@/components/ui/row-card'
import { useBusinessTime } from '@/lib/use-business-time'
import { CHANNEL_ICONS, rowDetail, rowStatus } from './follow-up-words'

export function FollowUpRow({ followUp, children }: { followUp: FollowUp; children?: ReactNode }) {
  const time = useBusinessTime()
  return (
    <RowCard
      icon={CHANNEL_ICONS[followUp.channel]}
      title={contactLabel(followUp.contact)}
      body={followUp.reason}
      meta={rowDetail(followUp, time)}
      badge={rowStatus(followUp, time)}
      onPress={() => {
        router.push(`/follow-ups/${followUp.id}`)
      }}>
      {children}
    </RowCard>
  )
}
