import { Pressable, View } from 'react-native'
import { cn } from '@/lib/cn'
import type { Option } from './field'
import { Text } from './text'

interface SegmentedControlProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
  disabled?: boolean
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={cn('flex-row rounded-lg bg-muted', disabled && 'opacity-50')}>
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            disabled={disabled}
            onPress={() => {
              onChange(option.value)
            }}
            className="min-h-11 flex-1 p-[3px] active:opacity-70">
            <View
              className={cn(
                'grow items-center justify-center rounded-md px-1',
                selected && 'bg-raised'
              )}>
              <Text
                tone={selected ? undefined : 'muted'}
                className={cn('text-center', selected ? 'font-semibold' : 'font-medium')}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
