import * as z from 'zod'
import { Appointment } from './appointment.ts'

export const Home = z.object({
  /** Why calls cannot arrive just now. */
  lineProblem: z.string().nullable(),
  callsToday: z.int(),
  bookedToday: z.int(),
  missedToday: z.int(),
  followUpsDue: z.int(),
  followUpsNeedingYou: z.int(),
  openDeals: z.int(),
  openDealValueCents: z.int(),
  upcomingAppointments: z.array(Appointment),
})
export type Home = z.input<typeof Home>
