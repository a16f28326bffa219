import AudioLines from 'lucide-react-native/icons/audio-lines'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Mic from 'lucide-react-native/icons/mic'
import { useEffect } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { Icon } from '@/components/ui/icon'
import { cn } from '@/lib/cn'
import { useColors } from '@/lib/use-colors'
import type { OrbPhase } from './use-orb'

const FACES = {
  idle: { icon: Mic, beatMs: 0 },
  listening: { icon: Mic, beatMs: 900 },
  thinking: { icon: Ellipsis, beatMs: 350 },
  speaking: { icon: AudioLines, beatMs: 500 },
}
const HALO_SHARE = 1.22
const SWELL = 0.18

interface OrbFaceProps {
  phase: OrbPhase
  size: number
  label: string
  disabled?: boolean
  onPress: () => unknown
}

export function OrbFace({ phase, size, label, disabled, onPress }: OrbFaceProps) {
  const { icon, beatMs } = FACES[phase]
  const swell = useSharedValue(0)
  useEffect(() => {
    swell.set(0)
    const beat = { duration: beatMs, easing: Easing.inOut(Easing.quad) }
    if (beatMs > 0) swell.set(withRepeat(withTiming(SWELL, beat), -1, true))
  }, [beatMs, swell])
  const halo = useAnimatedStyle(() => ({ transform: [{ scale: 1 + swell.get() }] }))
  const { primary } = useColors()

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={cn(
        'items-center justify-center rounded-full active:opacity-70',
        disabled && 'opacity-40'
      )}
      style={{ width: size * HALO_SHARE, height: size * HALO_SHARE }}>
      <Animated.View style={[StyleSheet.absoluteFill, halo]}>
        <Svg width="100%" height="100%" viewBox="0 0 2 2">
          <Circle cx={1} cy={1} r={1} fill={primary} opacity={0.18} />
        </Svg>
      </Animated.View>
      <View
        className="items-center justify-center rounded-full bg-primary"
        style={{ width: size, height: size }}>
        <Icon as={icon} color="primary-foreground" size={size * 0.42} />
      </View>
    </Pressable>
  )
}
