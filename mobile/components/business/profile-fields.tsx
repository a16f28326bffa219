import moment from 'moment-timezone'
import { Card } from '@/components/ui/card'
import { Select } from '@/components/ui/select'
import { TextField } from '@/components/ui/text-field'
import type { BusinessForm } from './business-form'

const COMMON_ZONES: Record<string, string> = {
  'America/New_York': 'Eastern (New York)',
  'America/Chicago': 'Central (Chicago)',
  'America/Denver': 'Mountain (Denver)',
  'America/Phoenix': 'Arizona (Phoenix)',
  'America/Los_Angeles': 'Pacific (Los Angeles)',
  'America/Anchorage': 'Alaska (Anchorage)',
  'Pacific/Honolulu': 'Hawaii (Honolulu)',
}

export function ProfileFields({ form }: { form: BusinessForm }) {
  return (
    <Card>
      <TextField label="Business name" kind="name" {...form.field('name')} />
      <Select
        label="Time zone"
        options={zoneOptions(form.values.timezone)}
        {...form.field('timezone')}
      />
      <TextField
        label="Country"
        kind="code"
        autoCapitalize="characters"
        maxLength={2}
        hint="Two letters, such as US or CA. Phone numbers are read as this country’s."
        {...form.field('country')}
      />
      <TextField
        label="Postal address (optional)"
        autoComplete="street-address"
        hint="E-mail campaigns must show one."
        {...form.field('postalAddress')}
      />
    </Card>
  )
}

function zoneOptions(chosen: string) {
  const places = moment.tz.names().filter((name) => /^(?!Etc|US)\w+\//.test(name))
  return [...new Set([...Object.keys(COMMON_ZONES), chosen, ...places])].map((value) => ({
    value,
    label: COMMON_ZONES[value] ?? value.replaceAll('_', ' ').split('/').reverse().join(', '),
  }))
}
