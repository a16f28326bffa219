import { NewAppointment, USUAL_APPOINTMENT_MIN } from '@crm/core/shapes/appointment'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { Select } from '@/components/ui/select'
import { TextField } from '@/components/ui/text-field'
import { toast } from '@/components/ui/toast'
import { useAccount } from '@/lib/use-account'
import { useBusinessTime } from '@/lib/use-business-time'
import { useForm, type Form } from '@/lib/use-form'
import { useBookAppointmentMutation } from '@/store/api/appointments'
import { PlacementFields } from './placement-fields'

interface BookingOptions {
  contact: { id: string; address: string | null } | undefined
  bookedVia: 'chat' | 'manual'
  onBooked: () => void
}

export function useBookingForm({
  contact,
  bookedVia,
  onBooked,
}: BookingOptions): Form<NewAppointment> {
  const [service] = useAccount().business.services
  const { when } = useBusinessTime()
  const [id] = useState(randomUUID)
  const [book] = useBookAppointmentMutation()
  return useForm(NewAppointment, {
    initial: {
      id,
      bookedVia,
      contactId: contact?.id,
      service: service?.name ?? '',
      durationMin: service?.durationMin ?? USUAL_APPOINTMENT_MIN,
      start: '',
      address: contact?.address ?? '',
    },
    save: (booking) => book(booking).unwrap(),
    onSaved({ start }) {
      toast.success(`Booked for ${when(start)}`)
      onBooked()
    },
  })
}

export function BookingFields({ form, from }: { form: Form<NewAppointment>; from?: string }) {
  const { services } = useAccount().business
  const service = form.field('service')
  const durationMin = form.field('durationMin')
  return (
    <>
      {services.length > 0 ? (
        <Select
          label="Service"
          options={services.map(({ name }) => ({ value: name, label: name }))}
          {...service}
          onChange={(chosen) => {
            service.onChange(chosen)
            durationMin.onChange(services.find(({ name }) => name === chosen)?.durationMin)
          }}
        />
      ) : (
        <TextField label="Service" {...service} />
      )}
      <PlacementFields
        start={form.field('start')}
        durationMin={durationMin}
        memberId={form.field('memberId')}
        from={from}
      />
      <TextField label="Address" {...form.field('address')} />
    </>
  )
}
