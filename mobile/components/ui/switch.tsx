import { Pressable, View } from 'react-native'
import { cn } from '@/lib/cn'
import { Text } from './text'

interface SwitchProps {
  label: string
  hint?: string
  value: boolean | undefined
  onChange: (value: boolean) => void
  disabled?: boolean
  className?: string
}

/** The whole row is the target. */
export function Switch({ label, hint, value = false, onChange, disabled, className }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        onChange(!value)
      }}
      className={cn(
        'min-h-11 flex-row items-center gap-3 active:opacity-70',
        disabled && 'opacity-50',
        className
      )}>
      <View className="flex-1">
        <Text className="text-base">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      <View
        className={cn(
          'h-7 w-12 justify-center rounded-full px-0.5',
          value ? 'items-end bg-primary' : 'items-start bg-muted-foreground/50'
        )}>
        <View className="size-6 rounded-full bg-card" />
      </View>
    </Pressable>
  )
}
