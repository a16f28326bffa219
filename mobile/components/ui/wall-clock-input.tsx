import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import moment from 'moment-timezone'
import { useState } from 'react'
import { Platform, Pressable } from 'react-native'
import { cn } from '@/lib/cn'
import { Button } from './button'
import { Dialog } from './dialog'
import { INPUT_FRAME } from './field'
import { Text } from './text'
import { WALL_CLOCK_FORMATS, type WallClockInputProps } from './wall-clock'

const SHOWN_FORMATS = { date: 'ddd, MMM D, YYYY', time: 'h:mm A' }

export function WallClockInput({ mode, label, value, onChange, invalid }: WallClockInputProps) {
  const [open, setOpen] = useState(false)
  const format = WALL_CLOCK_FORMATS[mode]
  const current = value ? moment(value, format) : moment()
  const shown = value ? current.format(SHOWN_FORMATS[mode]) : 'Choose…'
  const picker = {
    mode,
    value: current.toDate(),
    onValueChange: (_event: unknown, picked: Date) => {
      onChange(moment(picked).format(format))
    },
  }
  const pick = () => {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker)
    else setOpen(true)
  }
  const accept = () => {
    onChange(current.format(format))
    setOpen(false)
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={pick}
        className={cn(
          INPUT_FRAME,
          'justify-center active:opacity-70',
          invalid && 'border-destructive'
        )}>
        <Text tone={value ? undefined : 'muted'} className="text-base">
          {shown}
        </Text>
      </Pressable>
      <Dialog
        open={open}
        onClose={() => {
          setOpen(false)
        }}
        title={label}
        footer={<Button title="Done" onPress={accept} />}>
        <DateTimePicker {...picker} display={mode === 'date' ? 'inline' : 'spinner'} />
      </Dialog>
    </>
  )
}
