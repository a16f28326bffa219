import { z } from 'zod'
import type { PaymentEvent } from './types.ts'

const CheckoutEvent = z.object({
  type: z.enum([
    'checkout.session.completed',
    'checkout.session.async_payment_succeeded',
    'checkout.session.async_payment_failed',
  ]),
  account: z.string(),
  livemode: z.boolean(),
  data: z.object({
    object: z.object({
      payment_link: z.string(),
      payment_status: z.string(),
      amount_total: z.int(),
      currency: z.literal('usd'),
    }),
  }),
})

/** A live Connect endpoint gets test events too, and those pay nothing. */
export function interpretEvent(verified: unknown, isLive: boolean): PaymentEvent {
  const event = CheckoutEvent.safeParse(verified).data
  if (event?.livemode !== isLive) return { type: 'other' }
  const session = event.data.object
  const hasFailed = event.type === 'checkout.session.async_payment_failed'
  // A bank payment completes its checkout days before the money arrives.
  if (event.type === 'checkout.session.completed' && session.payment_status !== 'paid') {
    return { type: 'other' }
  }
  return {
    type: hasFailed ? 'failed' : 'paid',
    accountId: event.account,
    linkId: session.payment_link,
    amountCents: session.amount_total,
  }
}
