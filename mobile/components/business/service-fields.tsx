import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Select } from '@/components/ui/select'
import { TextField } from '@/components/ui/text-field'
import { formatMinutes } from '@/lib/words'
import type { BusinessForm } from './business-form'

const USUAL_LENGTHS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480]

export function ServiceFields({ form }: { form: BusinessForm }) {
  const { value: services, onChange } = form.field('services')
  return (
    <Card title="Services, and how long each takes" className="gap-2 pb-1.5">
      {services.map(({ durationMin }, index) => (
        <View key={index} className="-mr-2.5 flex-row items-start">
          <TextField
            label={`Service ${index + 1}`}
            hideLabel
            placeholder="Drain cleaning"
            className="mr-2 flex-1"
            {...form.field(`services.${index}.name`)}
          />
          <Select
            label={`Length of service ${index + 1}`}
            hideLabel
            className="w-28"
            options={[...new Set([...USUAL_LENGTHS_MIN, durationMin])].map((value) => ({
              value,
              label: shortLength(value),
            }))}
            {...form.field(`services.${index}.durationMin`)}
          />
          <IconButton
            icon={X}
            color="muted-foreground"
            label={`Remove service ${index + 1}`}
            onPress={() => {
              onChange(services.filter((_, at) => at !== index))
            }}
          />
        </View>
      ))}
      <Button
        title="Add a service"
        variant="link"
        icon={Plus}
        onPress={() => {
          onChange([...services, { name: '', durationMin: 60 }])
        }}
      />
    </Card>
  )
}

/** "1.5 hr" fits beside a name on a phone, where "1 hr 30 min" does not. */
function shortLength(minutes: number): string {
  return minutes > 60 && minutes % 30 === 0 ? `${minutes / 60} hr` : formatMinutes(minutes)
}
