import type { Campaign } from '@crm/core/shapes/campaign'
import { Text } from '@/components/ui/text'
import { useBusinessTime } from '@/lib/use-business-time'

export function ConfirmedBy({ campaign: { confirmedBy, confirmedAt } }: { campaign: Campaign }) {
  const { when } = useBusinessTime()
  if (!confirmedBy || !confirmedAt) return null
  return (
    <Text variant="meta">
      Confirmed by {confirmedBy.displayName} {when(confirmedAt)}
    </Text>
  )
}
