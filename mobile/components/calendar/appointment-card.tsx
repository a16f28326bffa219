import { AppointmentChanges, type Appointment } from '@crm/core/shapes/appointment'
import { useState } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { confirm } from '@/components/ui/confirm'
import { Dialog } from '@/components/ui/dialog'
import { SubmitButton } from '@/components/ui/submit-button'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { useBusinessTime } from '@/lib/use-business-time'
import { useForm } from '@/lib/use-form'
import { capitalize, dotted, formatMinutes } from '@/lib/words'
import { useAppointmentQuery, useChangeAppointmentMutation } from '@/store/api/appointments'
import { APPOINTMENT_BADGES, isOpen } from './appointment-words'
import { PlacementFields } from './placement-fields'
import { useMemberName } from './use-member-name'

interface AppointmentCardProps {
  id: string
  /** Turn off on a screen that has its own `DoneButton`. */
  offersDone?: boolean
}

export function AppointmentCard({ id, offersDone = true }: AppointmentCardProps) {
  const { data: appointment } = useAppointmentQuery(id)
  const { when } = useBusinessTime()
  const memberName = useMemberName(appointment?.memberId)
  const [change] = useChangeAppointmentMutation()
  const [isMoving, setIsMoving] = useState(false)
  if (!appointment) return null
  const { service, status, start, durationMin, address } = appointment
  const cancel = async () => {
    const isSure = await confirm({
      title: 'Cancel this appointment?',
      message: 'Its reminders stop. Nothing is sent about the cancellation, so let them know.',
      confirmLabel: 'Cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (isSure) await attempt(change({ id, status: 'cancelled' }), 'Appointment cancelled')
  }
  return (
    <Card title={service} aside={<Badge {...APPOINTMENT_BADGES[status]} />} className="gap-1">
      <Text>{capitalize(when(start))}</Text>
      <Text variant="meta">{dotted(formatMinutes(durationMin), memberName, address)}</Text>
      {isOpen(appointment) && (
        <View className="-mb-2.5 flex-row flex-wrap gap-x-5">
          {offersDone && <DoneButton id={id} variant="link" />}
          <Button
            variant="link"
            title="Move"
            onPress={() => {
              setIsMoving(true)
            }}
          />
          <Button variant="link" title="Cancel appointment" onPress={cancel} />
        </View>
      )}
      {status === 'completed' && (
        <Button
          variant="link"
          title="Not done after all"
          className="-mb-2.5 self-start"
          onPress={() => attempt(change({ id, status: 'booked' }))}
        />
      )}
      {isMoving && (
        <MoveDialog
          appointment={appointment}
          onClose={() => {
            setIsMoving(false)
          }}
        />
      )}
    </Card>
  )
}

export function DoneButton({ id, variant }: { id: string; variant?: 'link' }) {
  const [change, { isLoading }] = useChangeAppointmentMutation()
  const complete = () => attempt(change({ id, status: 'completed' }), 'Marked completed')
  return <Button title="Job is done" variant={variant} loading={isLoading} onPress={complete} />
}

function MoveDialog({ appointment, onClose }: { appointment: Appointment; onClose: () => void }) {
  const { id, start, durationMin, memberId } = appointment
  const [change] = useChangeAppointmentMutation()
  const form = useForm(AppointmentChanges, {
    initial: { start, durationMin, memberId },
    save: (_values, changes) => change({ id, ...changes }).unwrap(),
    onSaved: onClose,
    guardLeaving: false,
  })
  return (
    <Dialog
      open
      title="Move the appointment"
      onClose={onClose}
      footer={<SubmitButton form={form} title="Move it" />}>
      <PlacementFields
        movingId={id}
        start={form.field('start')}
        durationMin={form.field('durationMin')}
        memberId={form.field('memberId')}
      />
    </Dialog>
  )
}
