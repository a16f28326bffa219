import type { AppointmentRow } from '../../db/schema/appointments.ts'
import { defineEvent } from '../../kernel/events.ts'

/** Also when a cancelled or finished appointment is put back. */
export const appointmentBooked = defineEvent<AppointmentRow>('appointment.booked')

/** Its start, length, member, service or address changed. */
export const appointmentMoved = defineEvent<{ before: AppointmentRow; after: AppointmentRow }>(
  'appointment.moved'
)

export const appointmentCancelled = defineEvent<AppointmentRow>('appointment.cancelled')
export const appointmentCompleted = defineEvent<AppointmentRow>('appointment.completed')
export const appointmentMissed = defineEvent<AppointmentRow>('appointment.missed')
