import * as z from 'zod'
import { Channel, Timestamp, TypedPhone } from './common.ts'

export const SandboxClock = z.object({ now: Timestamp })
export type SandboxClock = z.input<typeof SandboxClock>

export const TypedCall = z.object({
  /** Empty, null or "anonymous" withholds the number. */
  from: TypedPhone.nullish(),
  says: z.array(z.string().max(1000)).max(40),
})
export type TypedCall = z.input<typeof TypedCall>

export const CustomerText = z.object({ from: TypedPhone, body: z.string().max(3000) })
export type CustomerText = z.input<typeof CustomerText>

export const Delivery = z.object({
  channel: Channel,
  to: z.string(),
  from: z.string(),
  at: Timestamp,
  body: z.string().optional(),
  subject: z.string().optional(),
  headers: z.record(z.string(), z.string()).optional(),
})
export type Delivery = z.input<typeof Delivery>
