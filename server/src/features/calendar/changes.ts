import { addMinutes } from '@crm/core/time'
import { MAX_APPOINTMENT_MIN } from '@crm/core/shapes/appointment'
import { and, eq, gt, ne, sql, type SQL } from 'drizzle-orm'
import type { Database } from '../../db/database.ts'
import { appointments } from '../../db/schema/appointments.ts'
import { calendarChanges, calendarConnections } from '../../db/schema/calendar.ts'
import type { Scope } from '../../db/scope.ts'
import * as diary from '../appointments/events.ts'
import { contactChanged, contactDeleting } from '../contacts/events.ts'

export const SYNC_SIGNAL = 'calendar'

const CONTACT_FIELDS_SHOWN = ['firstName', 'lastName', 'phone', 'email'] as const

export function watchAppointments({ events }: Database): void {
  const queueOne = (scope: Scope, { id }: { id: string }) =>
    queueChanges(scope, eq(appointments.id, id))
  events.on(diary.appointmentBooked, queueOne)
  events.on(diary.appointmentCancelled, queueOne)
  events.on(diary.appointmentCompleted, queueOne)
  events.on(diary.appointmentMissed, queueOne)
  events.on(diary.appointmentMoved, (scope, { after }) => queueOne(scope, after))
  events.on(contactDeleting, (scope, { id }) => queueChanges(scope, eq(appointments.contactId, id)))
  events.on(contactChanged, async (scope, { before, after }) => {
    if (CONTACT_FIELDS_SHOWN.every((field) => before[field] === after[field])) return
    await queueChanges(scope, and(eq(appointments.contactId, after.id), isStillAhead(scope)))
  })
}

export function isStillAhead({ now }: Scope): SQL | undefined {
  const { start, status } = appointments
  return and(gt(start, addMinutes(now, -MAX_APPOINTMENT_MIN)), ne(status, 'cancelled'))
}

/** Does nothing for a business that has never begun to connect a calendar. */
export async function queueChanges(scope: Scope, which: SQL | undefined): Promise<void> {
  const { tx } = scope
  if (!(await tx.$count(calendarConnections))) return
  const changed = await tx
    .update(appointments)
    .set({ syncState: 'pending' })
    .where(which)
    .returning({ appointmentId: appointments.id })
  if (!changed.length) return
  await tx
    .insert(calendarChanges)
    .values(changed)
    .onConflictDoUpdate({
      target: [calendarChanges.businessId, calendarChanges.appointmentId],
      set: { revision: sql`excluded.revision`, hasFailed: false },
    })
  await scope.signal(SYNC_SIGNAL)
}
