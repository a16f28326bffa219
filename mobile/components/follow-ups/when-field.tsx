import { nextOpening } from '@crm/core/sending-window'
import { addMinutes, atTimeOfDay, inZone } from '@crm/core/time'
import { Chip, ChipRow } from '@/components/ui/chips'
import { DateTimeField } from '@/components/ui/date-time-field'
import { useBusinessTime } from '@/lib/use-business-time'
import { useSendingRulesQuery } from '@/store/api/follow-ups'

interface WhenFieldProps {
  value: string | undefined
  onChange: (value: string) => void
  error?: string
  /** A call by the team is not held for quiet hours. */
  isAutomatic: boolean
}

export function WhenField({ isAutomatic, ...field }: WhenFieldProps) {
  const { now, timezone, when } = useBusinessTime()
  const { data: window } = useSendingRulesQuery(undefined)
  const morning = (days: number) => atTimeOfDay(inZone(now, timezone).add(days, 'days'), '09:00')
  const shortcuts = {
    Now: now,
    '1 hr': addMinutes(now, 60),
    Tomorrow: morning(1),
    'Next week': morning(7),
  }
  const chosen = field.value ? new Date(Math.max(Date.parse(field.value), now.getTime())) : null
  const opening = chosen && window && isAutomatic && nextOpening({ window, timezone }, chosen).start
  const hint =
    opening && opening > chosen ? `That is in quiet hours, so it goes ${when(opening)}.` : undefined
  return (
    <>
      <DateTimeField label="When" hint={hint} {...field} />
      <ChipRow>
        {Object.entries(shortcuts).map(([label, time]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => {
              field.onChange(time.toISOString())
            }}
          />
        ))}
      </ChipRow>
    </>
  )
}
