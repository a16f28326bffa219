import { ActivityIndicator } from 'react-native'
import type { ColorRole } from '@/lib/palette'
import { useColors } from '@/lib/use-colors'

export function Spinner({ color = 'primary' }: { color?: ColorRole }) {
  return <ActivityIndicator color={useColors()[color]} aria-label="Loading" />
}
