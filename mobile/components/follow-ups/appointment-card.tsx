import { AppointmentChanges, type Appointment } from '@crm/core/shapes/appointment'
import { inZone } from '@crm/core/time'
import { useState } from 'react'
import { View } from 'react-native'
import { Badge, type Status } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chips } from '@/components/ui/chips'
import { confirm } from '@/components/ui/confirm'
import { DateTimeField } from '@/components/ui/date-time-field'
import { Dialog } from '@/components/ui/dialog'
import { SubmitButton } from '@/components/ui/submit-button'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { useBusinessTime } from '@/lib/use-business-time'
import { useForm } from '@/lib/use-form'
import { capitalize, dotted, formatMinutes } from '@/lib/words'
import {
  useAppointmentQuery,
  useChangeAppointmentMutation,
  useFreeSlotsQuery,
} from '@/store/api/appointments'

const STATUSES: Record<Appointment['status'], Status> = {
  booked: { label: 'Booked' },
  reminded: { label: 'Reminded', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  no_show: { label: 'No-show', tone: 'warning' },
  cancelled: { label: 'Cancelled' },
}

export function AppointmentCard({ id }: { id: string }) {
  const { data: appointment } = useAppointmentQuery(id)
  const { when } = useBusinessTime()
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
    <Card title={service} aside={<Badge {...STATUSES[status]} />} className="gap-1">
      <Text>{capitalize(when(start))}</Text>
      <Text variant="meta">{dotted(formatMinutes(durationMin), address)}</Text>
      {status !== 'completed' && status !== 'cancelled' && (
        <View className="-mb-2.5 flex-row flex-wrap gap-x-5">
          <Button
            variant="link"
            title="Move"
            onPress={() => {
              setIsMoving(true)
            }}
          />
          <Button variant="link" title="Cancel appointment" onPress={cancel} />
          {status === 'no_show' && (
            <Button
              variant="link"
              title="Job is done"
              onPress={() => attempt(change({ id, status: 'completed' }), 'Marked completed')}
            />
          )}
        </View>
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

function MoveDialog({ appointment, onClose }: { appointment: Appointment; onClose: () => void }) {
  const { id, start, durationMin, memberId } = appointment
  const { timezone } = useBusinessTime()
  const slots = useFreeSlotsQuery({ durationMin, memberId, movingId: id }).data?.items ?? []
  const [change] = useChangeAppointmentMutation()
  const form = useForm(AppointmentChanges, {
    initial: { start },
    save: (values) => change({ id, ...values }).unwrap(),
    onSaved: onClose,
    guardLeaving: false,
  })
  return (
    <Dialog
      open
      title="Move the appointment"
      onClose={onClose}
      footer={<SubmitButton form={form} title="Move it" />}>
      <DateTimeField
        label="New start"
        hint="If they were sent the old time, they are sent the new one."
        {...form.field('start')}
      />
      {slots.length > 0 && <Text variant="label">Next free times</Text>}
      <Chips
        label="Next free times"
        options={slots.map((slot) => ({
          value: slot.start,
          label: inZone(slot.start, timezone).format('ddd h:mm A'),
        }))}
        {...form.field('start')}
      />
    </Dialog>
  )
}
