import { atTimeOfDay, inZone } from '@crm/core/time'
import moment from 'moment-timezone'
import { useState } from 'react'
import { View } from 'react-native'
import { useBusinessTime } from '@/lib/use-business-time'
import { Field, type FieldProps } from './field'
import { WALL_CLOCK_FORMATS } from './wall-clock'
import { WallClockInput } from './wall-clock-input'

const DEFAULT_TIME_OF_DAY = '09:00'

/** An empty string stands for no value. */
interface Props extends FieldProps {
  value: string | null | undefined
  onChange: (value: string) => void
}

/** "2027-01-31" */
export function DateField(props: Props) {
  return <WallClockField mode="date" {...props} />
}

/** "17:30" */
export function TimeField(props: Props) {
  return <WallClockField mode="time" {...props} />
}

/** An ISO 8601 instant, shown and chosen in the business's zone. */
export function DateTimeField({ value, onChange, ...field }: Props) {
  const { timezone } = useBusinessTime()
  const [unfinished, setUnfinished] = useState({ date: '', time: DEFAULT_TIME_OF_DAY })
  const local = value ? inZone(value, timezone) : null
  const parts = local
    ? { date: local.format(WALL_CLOCK_FORMATS.date), time: local.format(WALL_CLOCK_FORMATS.time) }
    : unfinished
  const change = (next: typeof parts) => {
    setUnfinished(next)
    const day = moment.tz(next.date, WALL_CLOCK_FORMATS.date, true, timezone)
    onChange(day.isValid() && next.time ? atTimeOfDay(day, next.time).toISOString() : '')
  }
  const invalid = Boolean(field.error)
  return (
    <Field {...field}>
      <View className="flex-row gap-2">
        <View className="flex-[5]">
          <WallClockInput
            mode="date"
            label={`${field.label} date`}
            invalid={invalid}
            value={parts.date}
            onChange={(date) => {
              change({ ...parts, date })
            }}
          />
        </View>
        <View className="flex-[4]">
          <WallClockInput
            mode="time"
            label={`${field.label} time`}
            invalid={invalid}
            value={parts.time}
            onChange={(time) => {
              change({ ...parts, time })
            }}
          />
        </View>
      </View>
    </Field>
  )
}

function WallClockField({ mode, value, onChange, ...field }: Props & { mode: 'date' | 'time' }) {
  return (
    <Field {...field}>
      <WallClockInput
        mode={mode}
        label={field.label}
        invalid={Boolean(field.error)}
        value={value ?? ''}
        onChange={onChange}
      />
    </Field>
  )
}
