import { BookingFields, useBookingForm } from '@/components/calendar/booking-form'
import { Dialog } from '@/components/ui/dialog'
import { SubmitButton } from '@/components/ui/submit-button'
import { closingOver } from '@/lib/use-leave-guard'

interface BookingDialogProps {
  contact: { id: string; address: string | null }
  onBooked: () => void
  onClose: () => void
}

export function BookingDialog({ contact, onBooked, onClose }: BookingDialogProps) {
  const form = useBookingForm({
    contact,
    bookedVia: 'chat',
    onBooked() {
      onBooked()
      onClose()
    },
  })
  return (
    <Dialog
      open
      title="Book an appointment"
      onClose={closingOver(form, onClose)}
      footer={<SubmitButton form={form} title="Book it" disabled={!form.values.start} />}>
      <BookingFields form={form} />
    </Dialog>
  )
}
