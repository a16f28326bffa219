import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { Pressable } from 'react-native'
import { cn } from '@/lib/cn'
import { Dialog } from './dialog'
import { Field, INPUT_FRAME, type FieldProps, type Option } from './field'
import { Icon } from './icon'
import { Text } from './text'
import { SearchField } from './text-field'

const MAX_OPTIONS_WITHOUT_SEARCH = 12
const MAX_OPTIONS_SHOWN = 60

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  placeholder?: string
  disabled?: boolean
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...field
}: SelectProps<Value>) {
  const [open, setOpen] = useState(false)
  const [search, setSearch] = useState('')
  const chosen = options.find((option) => option.value === value)
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(search.trim().toLowerCase())
  )
  const close = () => {
    setOpen(false)
    setSearch('')
  }
  return (
    <Field {...field}>
      <SelectButton
        label={field.label}
        error={field.error}
        chosen={chosen?.label}
        {...{ placeholder, disabled }}
        onPress={() => {
          setOpen(true)
        }}
      />
      <Dialog open={open} onClose={close} title={field.label}>
        {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
          <SearchField label="Search" value={search} onChange={setSearch} />
        )}
        {matches.slice(0, MAX_OPTIONS_SHOWN).map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option === chosen}
            onPress={() => {
              onChange(option.value)
              close()
            }}
            className="-mx-2 -my-1.5 min-h-12 flex-row items-center gap-2 rounded-lg px-2 active:bg-muted">
            <Text tone={option === chosen ? 'primary' : undefined} className="flex-1 text-base">
              {option.label}
            </Text>
            {option === chosen && <Icon as={Check} color="primary" />}
          </Pressable>
        ))}
        {matches.length === 0 && <Text tone="muted">Nothing matches.</Text>}
        {matches.length > MAX_OPTIONS_SHOWN && <Text variant="meta">Search to see the rest.</Text>}
      </Dialog>
    </Field>
  )
}

interface SelectButtonProps {
  label: string
  chosen: string | undefined
  onPress: () => void
  placeholder?: string
  error?: string
  disabled?: boolean
}

/** Looks like an input, and opens the choices. */
export function SelectButton({
  label,
  chosen,
  onPress,
  placeholder = 'Choose…',
  error,
  disabled,
}: SelectButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${chosen ?? placeholder}`}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        INPUT_FRAME,
        'flex-row items-center gap-2 active:opacity-70',
        error && 'border-destructive',
        disabled && 'opacity-50'
      )}>
      <Text tone={chosen ? undefined : 'muted'} numberOfLines={1} className="flex-1 text-base">
        {chosen ?? placeholder}
      </Text>
      <Icon as={ChevronDown} size={18} />
    </Pressable>
  )
}
