import type { MessageChannel } from '@crm/core/shapes/common'
import { ConsentEntry } from '@crm/core/shapes/consent'
import { Dialog } from '@/components/ui/dialog'
import { SubmitButton } from '@/components/ui/submit-button'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useForm } from '@/lib/use-form'
import { closingOver } from '@/lib/use-leave-guard'
import { useEnterConsentMutation } from '@/store/api/consent'
import { CHANNEL_WORDS } from './consent-words'

interface ConsentDialogProps {
  contactId: string
  channel: MessageChannel
  optOut: boolean
  onClose: () => void
}

export function ConsentDialog({ contactId, channel, optOut, onClose }: ConsentDialogProps) {
  const { stop, allow, stopping } = CHANNEL_WORDS[channel]
  const [enter] = useEnterConsentMutation()
  const form = useForm(ConsentEntry, {
    initial: { channel, optedOut: optOut, words: '' },
    save: (entry) => enter({ ...entry, contactId }).unwrap(),
    onSaved: onClose,
  })
  return (
    <Dialog
      open
      title={form.values.optedOut ? stop : allow}
      onClose={closingOver(form, onClose)}
      footer={<SubmitButton form={form} />}>
      <Text tone="muted">
        {form.values.optedOut
          ? stopping
          : 'Do this only if they agreed to hear from you, or the opt-out was a mistake.'}
      </Text>
      <TextField
        label="Note"
        hint="What they said. It is kept with your name."
        {...form.field('words')}
      />
    </Dialog>
  )
}
