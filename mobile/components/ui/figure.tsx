import { View } from 'react-native'
import { Text } from './text'
import type { Tone } from './tone'

/** One of a row of counts. A zero takes no colour. */
export function Figure({ label, value, tone }: { label: string; value: number; tone?: Tone }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-1">
      <Text variant="heading" tone={value > 0 ? tone : undefined}>
        {value.toLocaleString('en-US')}
      </Text>
      <Text variant="meta">{label}</Text>
    </View>
  )
}
