import { HoursFields } from '@/components/business/hours-fields'
import { Card } from '@/components/ui/card'
import { Select } from '@/components/ui/select'
import { formatMinutes } from '@/lib/words'
import { BusinessEditor } from './business-editor'

const USUAL_NOTICES_MIN = [0, 30, 60, 120, 240, 480]

export function HoursSettings() {
  return (
    <BusinessEditor title="Hours">
      {(form) => (
        <>
          <HoursFields form={form} />
          <Card>
            <Select
              label="Notice before a booked job"
              hint="Counted in open hours, so that you can get there."
              options={[...new Set([...USUAL_NOTICES_MIN, form.values.bookingNoticeMin ?? 0])].map(
                (value) => ({ value, label: value === 0 ? 'None' : formatMinutes(value) })
              )}
              {...form.field('bookingNoticeMin')}
            />
          </Card>
        </>
      )}
    </BusinessEditor>
  )
}
