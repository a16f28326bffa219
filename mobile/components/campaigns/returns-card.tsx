import { RESPONSE_DAYS, type Campaign, type CampaignResults } from '@crm/core/shapes/campaign'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { formatCount } from './campaign-words'

export function ReturnsCard({
  campaign,
  results,
}: {
  campaign: Campaign
  results: CampaignResults
}) {
  const { channel, deliveredCount, sentCount, unconfirmedCount } = campaign
  const total = sentCount + unconfirmedCount
  return (
    <Card
      title="What it brought"
      aside={<Text variant="meta">within {RESPONSE_DAYS} days</Text>}
      className="gap-2.5">
      {channel === 'sms' ? (
        <Bar label="Delivered" value={deliveredCount} total={total} />
      ) : (
        <Bar label="Not bounced" value={sentCount} total={total} />
      )}
      <Bar label="Replied" value={results.repliedCount} total={total} />
      <Bar label="Booked" value={results.bookedCount} total={total} />
      {results.optedOutSinceCount > 0 && (
        <Bar label="Left the list" value={results.optedOutSinceCount} total={total} isLoss />
      )}
    </Card>
  )
}

function Bar({
  label,
  value,
  total,
  isLoss,
}: {
  label: string
  value: number
  total: number
  isLoss?: boolean
}) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-row items-center gap-2">
      <Text className="w-[27%]">{label}</Text>
      <View className="flex-1">
        {value > 0 && (
          <View
            className={cn('h-3 min-w-1 rounded-sm', isLoss ? 'bg-muted-foreground' : 'bg-primary')}
            style={{ width: `${(100 * value) / Math.max(total, value)}%` }}
          />
        )}
      </View>
      <Text className="min-w-10 text-right font-semibold">{formatCount(value)}</Text>
    </View>
  )
}
