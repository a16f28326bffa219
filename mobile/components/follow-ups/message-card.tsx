import type { Wording } from '@crm/core/follow-up-wording'
import type { MessageChannel } from '@crm/core/shapes/common'
import { FollowUpChanges, type FollowUpDetail } from '@crm/core/shapes/follow-up'
import { router } from 'expo-router'
import { useState } from 'react'
import { MessagePreview } from '@/components/campaigns/message-preview'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { SubmitButton } from '@/components/ui/submit-button'
import { useForm } from '@/lib/use-form'
import { closingOver } from '@/lib/use-leave-guard'
import { useChangeFollowUpMutation } from '@/store/api/follow-ups'
import { WordingFields } from './wording-fields'

const TITLES = {
  pending: 'What they will get',
  done: 'What they got',
  skipped: 'What was not sent',
  failed: 'The message',
}

export function MessageCard({ followUp }: { followUp: FollowUpDetail }) {
  const [isEditing, setIsEditing] = useState(false)
  const { status, result, channel, message, template, conversationId } = followUp
  if (!message || !template || channel === 'call') return null
  return (
    <Card title={TITLES[result === 'handled' ? 'failed' : status]}>
      <MessagePreview {...message} />
      {status === 'pending' ? (
        <Button
          variant="link"
          title="Edit this message"
          className="-my-2.5"
          onPress={() => {
            setIsEditing(true)
          }}
        />
      ) : conversationId ? (
        <Button
          variant="link"
          title="Open the conversation"
          className="-my-2.5"
          onPress={() => {
            router.push(`/conversations/${conversationId}`)
          }}
        />
      ) : null}
      {isEditing && (
        <EditDialog
          {...{ followUp, channel, template }}
          onClose={() => {
            setIsEditing(false)
          }}
        />
      )}
    </Card>
  )
}

interface EditDialogProps {
  followUp: FollowUpDetail
  channel: MessageChannel
  template: Wording
  onClose: () => void
}

function EditDialog({ followUp, channel, template, onClose }: EditDialogProps) {
  const [change] = useChangeFollowUpMutation()
  const { id, purpose, facts } = followUp
  const form = useForm(FollowUpChanges, {
    initial: { subject: template.subject ?? undefined, body: template.body },
    save: (values) => change({ id, ...values }).unwrap(),
    onSaved: onClose,
  })
  return (
    <Dialog
      open
      title="Edit this message"
      onClose={closingOver(form, onClose)}
      footer={<SubmitButton form={form} />}>
      <WordingFields
        {...{ purpose, channel, facts }}
        subject={form.field('subject')}
        body={form.field('body')}
      />
    </Dialog>
  )
}
