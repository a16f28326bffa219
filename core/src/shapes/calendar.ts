import * as z from 'zod'

export const CalendarConnection = z.object({
  /** `not_set_up`: the server lacks its Google settings. `revoked`: the owner must reconnect. */
  status: z.enum(['not_set_up', 'not_connected', 'connected', 'revoked']),
  /** Why the last sync failed. It is tried again by itself. */
  problem: z.string().nullable(),
})
export type CalendarConnection = z.input<typeof CalendarConnection>

export const CalendarConsent = z.object({ url: z.url() })
export type CalendarConsent = z.input<typeof CalendarConsent>
