import type { OpeningHours } from '@crm/core/shapes/business'
import moment from 'moment-timezone'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chips'
import { TimeField } from '@/components/ui/date-time-field'
import { Text } from '@/components/ui/text'
import type { BusinessForm } from './business-form'

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0]
const USUAL_HOURS = { open: '08:00', close: '17:00' }

export function HoursFields({ form }: { form: BusinessForm }) {
  const { value: hours, onChange } = form.field('hours')
  const toggle = (day: number) => {
    const others = hours.filter((period) => period.day !== day)
    onChange(
      others.length < hours.length ? others : [...hours, { ...USUAL_HOURS, ...hours[0], day }]
    )
  }
  const change = (index: number, times: Partial<OpeningHours>) => {
    onChange(hours.map((period, at) => (at === index ? { ...period, ...times } : period)))
  }
  return (
    <Card className="gap-2">
      {DAYS_FROM_MONDAY.map((day) => {
        const isOpen = hours.some((period) => period.day === day)
        return (
          <View key={day} className="flex-row gap-2">
            <View className="min-w-[60px]">
              <Chip
                label={moment.weekdaysShort(day)}
                selected={isOpen}
                onPress={() => {
                  toggle(day)
                }}
              />
            </View>
            <View className="flex-1 justify-center gap-2">
              {!isOpen && (
                <Text tone="muted" className="px-1">
                  Closed
                </Text>
              )}
              {hours.map(
                (period, index) =>
                  period.day === day && (
                    <Period
                      key={index}
                      period={period}
                      error={form.field(`hours.${index}`).error}
                      onChange={(times) => {
                        change(index, times)
                      }}
                    />
                  )
              )}
            </View>
          </View>
        )
      })}
    </Card>
  )
}

interface PeriodProps {
  period: OpeningHours
  error: string | undefined
  onChange: (times: Partial<OpeningHours>) => void
}

function Period({ period, error, onChange }: PeriodProps) {
  const dayName = moment.weekdays(period.day)
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <TimeField
          label={`${dayName} opens`}
          hideLabel
          className="flex-1"
          value={period.open}
          onChange={(open) => {
            onChange({ open })
          }}
        />
        <TimeField
          label={`${dayName} closes`}
          hideLabel
          className="flex-1"
          value={period.close.replace('24:00', '00:00')}
          onChange={(close) => {
            onChange({ close: close.replace('00:00', '24:00') })
          }}
        />
      </View>
      {error ? (
        <Text variant="meta" tone="destructive" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  )
}
