import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import type { BusinessForm } from './business-form'

export function OldNumberFields({ form }: { form: BusinessForm }) {
  return (
    <Card title="Keep the number on your van">
      <Text>
        Customers can go on calling the number that they know. Have your phone company forward it to
        the assistant: every call, or only those that you miss. Texts from the assistant come from
        the new number.
      </Text>
      <TextField
        label="Your current number (optional)"
        kind="phone"
        autoComplete="tel"
        hint="So that it is never taken for a customer’s."
        {...form.field('forwardedNumber')}
      />
    </Card>
  )
}
