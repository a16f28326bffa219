import type { LucideIcon } from 'lucide-react-native'
import type { ColorRole } from '@/lib/palette'
import { useColors } from '@/lib/use-colors'

export type Glyph = LucideIcon

interface IconProps {
  as: Glyph
  color?: ColorRole
  size?: number
}

export function Icon({ as: Drawing, color = 'muted-foreground', size = 20 }: IconProps) {
  return <Drawing color={useColors()[color]} size={size} aria-hidden />
}
