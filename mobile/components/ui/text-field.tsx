import Search from 'lucide-react-native/icons/search'
import type { Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { cn } from '@/lib/cn'
import { useColors } from '@/lib/use-colors'
import { Field, INPUT_FRAME, INPUT_TEXT, type FieldProps } from './field'
import { Icon } from './icon'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const

const KEYPADS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  code: VERBATIM,
  password: { ...VERBATIM, secureTextEntry: true },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string | null | undefined
  onChange: (text: string) => void
  kind?: keyof typeof KEYPADS
  inputClassName?: string
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  inputClassName,
  value,
  onChange,
  kind = 'text',
  ...props
}: TextFieldProps) {
  const colors = useColors()
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <TextInput
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        placeholderTextColor={colors['muted-foreground']}
        selectionColor={colors.primary}
        className={cn(
          INPUT_FRAME,
          INPUT_TEXT,
          'py-2.5',
          error && 'border-destructive',
          inputClassName
        )}
        {...KEYPADS[kind]}
        {...props}
      />
    </Field>
  )
}

export function TextArea({ inputClassName, ...props }: TextFieldProps) {
  return (
    <TextField
      multiline
      textAlignVertical="top"
      inputClassName={cn('min-h-28', inputClassName)}
      {...props}
    />
  )
}

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'autoFocus'>
) {
  return (
    <View className="justify-center">
      <TextField
        hideLabel
        kind="code"
        inputMode="search"
        placeholder={props.label}
        inputClassName="bg-card pl-10"
        {...props}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon as={Search} size={18} />
      </View>
    </View>
  )
}
