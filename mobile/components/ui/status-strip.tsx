import { Pressable, View } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon, type Glyph } from './icon'
import { Text } from './text'
import { TONES, type Tone } from './tone'

export interface Action {
  title: string
  onPress: () => unknown
}

interface StatusStripProps {
  text: string
  tone?: Tone
  icon?: Glyph
  action?: Action
  className?: string
}

export function StatusStrip({ text, tone = 'muted', icon, action, className }: StatusStripProps) {
  return (
    <View
      role={tone === 'destructive' ? 'alert' : undefined}
      className={cn(
        'min-h-11 flex-row items-center gap-2 rounded-lg px-3',
        TONES[tone].tint,
        className
      )}>
      {icon && <Icon as={icon} color={TONES[tone].role} size={18} />}
      <Text variant="label" tone={tone} className="flex-1 py-2.5">
        {text}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => void action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-70">
          <Text tone={tone} className="font-semibold underline">
            {action.title}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
