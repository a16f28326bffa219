import * as z from 'zod'
import { countryCode } from '../phone.ts'
import { zoneName } from '../time.ts'
import {
  clearable,
  Id,
  optionalText,
  requiredText,
  TimeOfDay,
  Timestamp,
  TypedPhone,
} from './common.ts'

export const OpeningHours = z
  .object({ day: z.int().min(0).max(6), open: TimeOfDay, close: TimeOfDay })
  .refine(({ open, close }) => open < close, {
    path: ['close'],
    error: 'Closing time must be after opening time.',
  })
export type OpeningHours = z.infer<typeof OpeningHours>

export const Service = z.object({
  name: requiredText(80, 'Name the service.'),
  durationMin: z
    .int('Give the length in minutes.')
    .min(5, 'A job takes at least 5 minutes.')
    .max(720, 'A job takes at most 12 hours.'),
})
export type Service = z.infer<typeof Service>

export const Business = z.object({
  id: Id,
  name: z.string(),
  timezone: z.string(),
  country: z.string(),
  hours: z.array(OpeningHours),
  services: z.array(Service),
  phoneNumber: z.string().nullable(),
  /** The owner's old number, forwarded to `phoneNumber`. */
  forwardedNumber: z.string().nullable(),
  greeting: z.string(),
  personality: z.string(),
  voiceId: z.string(),
  transferNumbers: z.array(z.string()),
  /** Open minutes that must pass before a slot that the assistant offers. */
  bookingNoticeMin: z.int(),
  postalAddress: z.string().nullable(),
  paymentAccountId: z.string().nullable(),
  calendarConnected: z.boolean(),
  createdAt: Timestamp,
})
export type Business = z.input<typeof Business>

export const NewBusiness = z.object({
  name: requiredText(80, 'Enter the business name.'),
  timezone: z
    .string('Choose a time zone.')
    .overwrite((typed) => zoneName(typed.trim()) ?? typed)
    .refine(zoneName, 'Choose a time zone such as America/Chicago.'),
  hours: z.array(OpeningHours).max(28),
  services: z.array(Service).max(50, 'List at most 50 services.'),
  country: z.string().toUpperCase().refine(countryCode, 'Give a country such as US.').optional(),
  greeting: optionalText(300).optional(),
  personality: optionalText(1000).optional(),
  voiceId: optionalText(80).optional(),
  postalAddress: clearable(optionalText(300)),
  forwardedNumber: clearable(TypedPhone),
  transferNumbers: z.array(TypedPhone).max(10, 'List at most 10 numbers.').optional(),
  bookingNoticeMin: z.int().min(0).max(10_080).optional(),
})
export type NewBusiness = z.input<typeof NewBusiness>

export const BusinessChanges = NewBusiness.partial()
export type BusinessChanges = z.input<typeof BusinessChanges>

export const ProvisionedNumber = z.object({ phoneNumber: z.string() })
export type ProvisionedNumber = z.infer<typeof ProvisionedNumber>
