import { View } from 'react-native'
import { cn } from '@/lib/cn'
import { Text } from './text'
import { TONES, type Tone } from './tone'

export interface Status {
  label: string
  tone?: Tone
}

export function Badge({ label, tone = 'muted' }: Status) {
  return (
    <View className={cn('rounded-md px-2 py-0.5', TONES[tone].tint)}>
      <Text variant="meta" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  )
}
