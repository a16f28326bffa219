import { Card } from '@/components/ui/card'
import { TextArea, TextField } from '@/components/ui/text-field'
import { VoicePicker } from '@/components/voice/voice-picker'
import type { BusinessForm } from './business-form'

export function AssistantFields({ form }: { form: BusinessForm }) {
  return (
    <Card>
      <TextField
        label="Greeting"
        placeholder={`Thanks for calling ${form.values.name}.`}
        hint="Every call also names your business, and says that an automated assistant is speaking and that the call is recorded."
        {...form.field('greeting')}
      />
      <TextArea
        label="Personality"
        placeholder="Warm and brief. Never pushy."
        hint="Shapes what it says and the replies that it drafts."
        {...form.field('personality')}
      />
      <VoicePicker {...form.field('voiceId')} />
    </Card>
  )
}
