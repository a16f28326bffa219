import { Pressable, View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'
import type { Option } from './field'
import { Text } from './text'

interface ChipProps {
  label: string
  onPress: () => void
  /** Leave out for a chip that acts rather than chooses. */
  selected?: boolean
  role?: 'radio' | 'checkbox' | 'button'
  disabled?: boolean
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  disabled,
}: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        'min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70',
        disabled && 'opacity-50'
      )}>
      <View
        className={cn(
          'min-h-9 items-center justify-center rounded-lg border px-3 py-1',
          selected ? 'border-primary bg-primary/10' : 'border-border bg-card'
        )}>
        <Text variant="label" tone={selected ? 'primary' : undefined}>
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

export function ChipRow({ className, ...props }: ViewProps) {
  return <View className={cn('-my-1 shrink flex-row flex-wrap gap-x-2', className)} {...props} />
}

interface ChipsProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
  disabled?: boolean
}

/** One choice among a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChipsProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => {
            onChange(option.value)
          }}
        />
      ))}
    </ChipRow>
  )
}
