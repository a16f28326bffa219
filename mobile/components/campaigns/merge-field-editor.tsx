import {
  splitTemplate,
  templateProblem,
  writeField,
  type MergeFields,
} from '@crm/core/merge-fields'
import { useRef, useState } from 'react'
import { ScrollView, View, type TextInput } from 'react-native'
import { Chip } from '@/components/ui/chips'
import { INPUT_FRAME } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { TextField, type TextFieldProps } from '@/components/ui/text-field'
import { cn } from '@/lib/cn'

interface MergeFieldEditorProps extends Omit<TextFieldProps, 'ref' | 'kind'> {
  fields: MergeFields
  /** For a subject: one line, whose buttons show once it has been tapped. */
  singleLine?: boolean
}

/** Shows each field by its label, and as it is written while the text is being edited. */
export function MergeFieldEditor({
  fields,
  singleLine = false,
  label,
  hideLabel,
  hint,
  error,
  className,
  value,
  onChange,
  onBlur,
  ...props
}: MergeFieldEditorProps) {
  const text = value ?? ''
  const input = useRef<TextInput>(null)
  const cursor = useRef<{ start: number; end: number }>(undefined)
  const [movedCursor, setMovedCursor] = useState<{ start: number; end: number }>()
  const [isFocused, setIsFocused] = useState(false)
  const [wasFocused, setWasFocused] = useState(false)
  const pieces = splitTemplate(text, Object.keys(fields))
  const showsLabels = !isFocused && text !== ''
  const problem = error ?? (isFocused ? null : templateProblem(text, fields))
  const height = singleLine ? undefined : 'min-h-24'

  const insert = (name: string) => {
    const { start, end } = cursor.current ?? { start: text.length, end: text.length }
    const before = text.slice(0, start)
    const upToCursor = before + (/[\w}]$/.test(before) ? ' ' : '') + writeField(name)
    onChange(upToCursor + text.slice(end))
    cursor.current = { start: upToCursor.length, end: upToCursor.length }
    setMovedCursor(cursor.current)
    input.current?.focus()
  }

  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View>
        <View
          aria-hidden
          className={cn(INPUT_FRAME, 'py-2.5', height, problem && 'border-destructive')}>
          <Text className="text-[16px] leading-6" numberOfLines={singleLine ? 1 : undefined}>
            {showsLabels
              ? pieces.map(({ source, field }, index) =>
                  field?.name ? (
                    <Text
                      key={index}
                      tone="primary"
                      className="rounded bg-primary/10 text-[16px] leading-6">
                      {`\u00a0${fields[field.name] ?? source}\u00a0`}
                    </Text>
                  ) : (
                    source
                  )
                )
              : `${text}\u200b`}
          </Text>
        </View>
        {/* The text underneath sets the height, so that the input grows with what is typed. */}
        <TextField
          {...props}
          ref={input}
          hideLabel
          label={label}
          value={text}
          multiline={!singleLine}
          textAlignVertical="top"
          selection={movedCursor}
          className="absolute inset-0"
          inputClassName={cn(
            'flex-1 leading-6',
            problem && 'border-destructive',
            showsLabels && 'border-transparent bg-transparent text-transparent'
          )}
          onChange={(typed) => {
            setMovedCursor(undefined)
            onChange(typed)
          }}
          onSelectionChange={({ nativeEvent }) => {
            cursor.current = nativeEvent.selection
            setMovedCursor(undefined)
          }}
          onFocus={() => {
            setIsFocused(true)
            setWasFocused(true)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
      </View>
      {problem ? (
        <Text variant="meta" tone="destructive" role="alert">
          {problem}
        </Text>
      ) : null}
      {(!singleLine || wasFocused) && props.editable !== false && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerClassName="gap-2">
          {Object.entries(fields).map(([name, fieldLabel]) => (
            <Chip
              key={name}
              label={`+ ${fieldLabel}`}
              onPress={() => {
                insert(name)
              }}
            />
          ))}
        </ScrollView>
      )}
      {hint ? <Text variant="meta">{hint}</Text> : null}
    </View>
  )
}
