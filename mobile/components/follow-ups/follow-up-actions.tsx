import { FollowUpChanges, type FollowUpDetail } from '@crm/core/shapes/follow-up'
import Phone from 'lucide-react-native/icons/phone'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Dialog } from '@/components/ui/dialog'
import { SubmitButton } from '@/components/ui/submit-button'
import { attempt } from '@/lib/attempt'
import { useForm } from '@/lib/use-form'
import { useChangeFollowUpMutation, useRetryFollowUpMutation } from '@/store/api/follow-ups'
import { useCallNow } from './use-call-now'
import { WhenField } from './when-field'

const SEND_AGAIN = {
  title: 'Send it again?',
  message: 'It may already have arrived, so they could get it twice.',
  confirmLabel: 'Send again',
}

export function FollowUpActions({ followUp }: { followUp: FollowUpDetail }) {
  const [change, changing] = useChangeFollowUpMutation()
  const [retry, retrying] = useRetryFollowUpMutation()
  const [isRescheduling, setIsRescheduling] = useState(false)
  const callNow = useCallNow()
  const { id, status, result, channel, contact, needsPerson } = followUp
  const isPending = status === 'pending'
  if (status === 'done') return null

  const reschedule = () => {
    setIsRescheduling(true)
  }
  const tryAgain = async () => {
    if (result !== 'unconfirmed' || (await confirm(SEND_AGAIN))) await attempt(retry(id))
  }
  const actions = [
    isPending && { title: 'Reschedule', onPress: reschedule },
    isPending && { title: 'Skip', onPress: () => attempt(change({ id, status: 'skipped' })) },
    !isPending && { title: status === 'failed' ? 'Try again' : 'Bring it back', onPress: tryAgain },
    (isPending || needsPerson) && {
      title: 'Mark done',
      onPress: () => attempt(change({ id, status: 'done' })),
    },
  ].filter((action) => action !== false)
  return (
    <>
      {contact.phone && (needsPerson || (isPending && channel === 'call')) ? (
        <Button title="Call now" icon={Phone} onPress={() => callNow(contact)} />
      ) : null}
      <View className="flex-row gap-2">
        {actions.map((action) => (
          <Button
            key={action.title}
            {...action}
            variant="outline"
            className="flex-1 px-2"
            disabled={changing.isLoading || retrying.isLoading}
          />
        ))}
      </View>
      {isRescheduling && (
        <RescheduleDialog
          followUp={followUp}
          onClose={() => {
            setIsRescheduling(false)
          }}
        />
      )}
    </>
  )
}

function RescheduleDialog(props: { followUp: FollowUpDetail; onClose: () => void }) {
  const { id, runsAt, waitsFor } = props.followUp
  const [change] = useChangeFollowUpMutation()
  const form = useForm(FollowUpChanges, {
    initial: { dueAt: runsAt },
    save: (values) => change({ id, ...values }).unwrap(),
    onSaved: props.onClose,
    guardLeaving: false,
  })
  return (
    <Dialog open title="Reschedule" onClose={props.onClose} footer={<SubmitButton form={form} />}>
      <WhenField isAutomatic={waitsFor !== 'team'} {...form.field('dueAt')} />
    </Dialog>
  )
}
