import { formatMoney } from '@crm/core/money'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'

interface AmountRowProps {
  label: string
  detail?: string
  cents: number
  variant?: 'body' | 'heading'
}

export function AmountRow({ label, detail, cents, variant }: AmountRowProps) {
  return (
    <View accessible className="flex-row gap-4">
      <View className="flex-1">
        <Text variant={variant}>{label}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
      <Text variant={variant}>{formatMoney(cents)}</Text>
    </View>
  )
}
