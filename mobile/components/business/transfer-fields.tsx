import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import type { BusinessForm } from './business-form'

export function TransferFields({ form }: { form: BusinessForm }) {
  const { value: numbers = [], onChange } = form.field('transferNumbers')
  return (
    <Card title="Transfer numbers" className="gap-2 pb-1.5">
      <Text tone="muted">
        When a caller asks for a person during your hours, these ring in order, 20 seconds each. If
        nobody answers, the assistant takes a message.
      </Text>
      {numbers.map((_, index) => (
        <View key={index} className="-mr-2.5 flex-row items-start">
          <Text variant="label" tone="muted" className="w-6 pt-3">
            {index + 1}
          </Text>
          <TextField
            label={`Transfer number ${index + 1}`}
            hideLabel
            kind="phone"
            className="flex-1"
            {...form.field(`transferNumbers.${index}`)}
          />
          <IconButton
            icon={X}
            color="muted-foreground"
            label={`Remove number ${index + 1}`}
            onPress={() => {
              onChange(numbers.filter((_number, at) => at !== index))
            }}
          />
        </View>
      ))}
      <Button
        title="Add a number"
        variant="link"
        icon={Plus}
        onPress={() => {
          onChange([...numbers, ''])
        }}
      />
    </Card>
  )
}
