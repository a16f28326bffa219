import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { Moment } from 'moment-timezone'
import { Pressable, View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

interface WeekStripProps {
  /** Any day of the week to show. */
  day: Moment
  today: Moment
  isDayChosen: boolean
  onTurn: (day: Moment) => void
  onChoose: (day: Moment) => void
}

export function WeekStrip({ day, today, isDayChosen, onTurn, onChoose }: WeekStripProps) {
  const weekday = (index: number) => day.clone().day(index)
  const turnTo = (next: Moment) => () => {
    onTurn(next)
  }
  return (
    <View>
      <View className="-mr-2 flex-row items-center">
        <Text variant="row" role="heading" className="flex-1">
          {`${weekday(0).format('MMM D')} – ${weekday(6).format('MMM D, YYYY')}`}
        </Text>
        {!day.isSame(today, isDayChosen ? 'day' : 'week') && (
          <Button title="Today" variant="link" onPress={turnTo(today)} />
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={turnTo(day.clone().subtract(1, 'week'))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          onPress={turnTo(day.clone().add(1, 'week'))}
        />
      </View>
      <View role="radiogroup" aria-label="Day" className="flex-row">
        {WEEKDAYS.map(weekday).map((date) => {
          const isChosen = isDayChosen && date.isSame(day, 'day')
          const tone = date.isSame(today, 'day') ? 'primary' : undefined
          return (
            <Pressable
              key={date.day()}
              role="radio"
              aria-checked={isChosen}
              aria-label={date.format('dddd, MMMM D')}
              onPress={() => {
                onChoose(date)
              }}
              className={cn(
                'min-h-14 flex-1 items-center justify-center rounded-lg border active:opacity-70',
                isChosen ? 'border-primary bg-primary/10' : 'border-transparent'
              )}>
              <Text variant="meta" tone={tone}>
                {date.format('ddd')}
              </Text>
              <Text variant="row" tone={tone}>
                {date.date()}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
