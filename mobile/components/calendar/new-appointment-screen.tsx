import type { Contact } from '@crm/core/shapes/contact'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { ContactField } from '@/components/contacts/contact-field'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { LoadedScreen } from '@/components/ui/states'
import { SubmitButton } from '@/components/ui/submit-button'
import { goBack } from '@/lib/go-back'
import { useContact } from '@/store/api/contacts'
import { BookingFields, useBookingForm } from './booking-form'

const TITLE = 'New appointment'

export function NewAppointmentScreen() {
  const { contactId, from } = useLocalSearchParams<{ contactId?: string; from?: string }>()
  return contactId ? <BookingFor contactId={contactId} /> : <Booking from={from} />
}

function BookingFor({ contactId }: { contactId: string }) {
  return (
    <LoadedScreen title={TITLE} query={useContact(contactId)}>
      {(contact) => <Booking initialContact={contact} />}
    </LoadedScreen>
  )
}

function Booking({ initialContact, from }: { initialContact?: Contact; from?: string }) {
  const [contact, setContact] = useState(initialContact)
  const form = useBookingForm({ contact, bookedVia: 'manual', onBooked: goBack })
  const choose = (chosen: Contact) => {
    const address = form.field('address')
    if (address.value === (contact?.address ?? '')) address.onChange(chosen.address ?? '')
    form.field('contactId').onChange(chosen.id)
    setContact(chosen)
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <SubmitButton form={form} title="Book it" disabled={!contact || !form.values.start} />
      }>
      <Card>
        <ContactField value={contact} onChange={choose} error={form.field('contactId').error} />
        <BookingFields form={form} from={from} />
      </Card>
    </Screen>
  )
}
