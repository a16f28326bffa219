import { NewAppointment, USUAL_APPOINTMENT_MIN } from '@crm/core/shapes/appointment'
import { inZone } from '@crm/core/time'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { Chips } from '@/components/ui/chips'
import { DateTimeField } from '@/components/ui/date-time-field'
import { Dialog } from '@/components/ui/dialog'
import { Field } from '@/components/ui/field'
import { Select } from '@/components/ui/select'
import { SubmitButton } from '@/components/ui/submit-button'
import { TextField } from '@/components/ui/text-field'
import { toast } from '@/components/ui/toast'
import { useAccount } from '@/lib/use-account'
import { useBusinessTime } from '@/lib/use-business-time'
import { useForm } from '@/lib/use-form'
import { closingOver } from '@/lib/use-leave-guard'
import { useBookFromThreadMutation, useSlotsToOfferQuery } from '@/store/api/inbox'

interface BookingDialogProps {
  contact: { id: string; address: string | null }
  onBooked: () => void
  onClose: () => void
}

export function BookingDialog({ contact, onBooked, onClose }: BookingDialogProps) {
  const { services } = useAccount().business
  const { when, timezone } = useBusinessTime()
  const [id] = useState(randomUUID)
  const [book] = useBookFromThreadMutation()
  const form = useForm(NewAppointment, {
    initial: {
      id,
      contactId: contact.id,
      service: services[0]?.name ?? '',
      start: '',
      address: contact.address ?? '',
    },
    save: (booking) => book(booking).unwrap(),
    onSaved({ start }) {
      toast.success(`Booked for ${when(start)}`)
      onBooked()
      onClose()
    },
  })
  const start = form.field('start')
  const service = services.find(({ name }) => name === form.values.service)
  const slots = useSlotsToOfferQuery({
    durationMin: service?.durationMin ?? USUAL_APPOINTMENT_MIN,
    from: start.value ? inZone(start.value, timezone).startOf('day').toISOString() : undefined,
  })
  const free = (slots.data?.items ?? []).map(({ start: value }) => ({
    value,
    label: inZone(value, timezone).format('ddd h:mm A'),
  }))
  return (
    <Dialog
      open
      title="Book an appointment"
      onClose={closingOver(form, onClose)}
      footer={<SubmitButton form={form} title="Book it" disabled={!start.value} />}>
      {services.length > 0 ? (
        <Select
          label="Service"
          options={services.map(({ name }) => ({ value: name, label: name }))}
          {...form.field('service')}
        />
      ) : (
        <TextField label="Service" {...form.field('service')} />
      )}
      {free.length > 0 && (
        <Field label="Free times">
          <Chips label="Free times" options={free} value={start.value} onChange={start.onChange} />
        </Field>
      )}
      <DateTimeField label="Start" {...start} />
      <TextField label="Address" {...form.field('address')} />
    </Dialog>
  )
}
