import { measureText } from '@crm/core/sms-segments'
import type { SendResult } from '../adapters/transport.ts'
import type { TextCarrier } from '../adapters/sms/types.ts'
import type { Settings } from '../kernel/settings.ts'
import { NOT_SET_UP } from './channels.ts'
import { START_WITHIN_MS, type Courier } from './courier.ts'

export function textCourier(carrier: TextCarrier | null, settings: Settings): Courier {
  return {
    channel: 'sms',
    transport: carrier,
    perMinute: settings.SMS_PER_MINUTE,
    otherCountries: settings.ALLOWED_COUNTRIES,
    lacks({ phoneNumber }) {
      if (!carrier) return NOT_SET_UP.sms
      return phoneNumber ? null : NOT_SET_UP.number
    },
    send({ claim, address: to, business: { phoneNumber: from }, validForSec }) {
      if (!carrier || !from) throw new Error('A text was passed that cannot be sent')
      const { encoding, parts, segments: total } = measureText(claim.body)
      // The same on every try, so that a phone can join parts that were sent apart.
      const reference = claim.position % 256
      const answers = new Map<number, Promise<SendResult>>()
      for (const [at, body] of parts.entries()) {
        const index = at + 1
        if (claim.takenParts.includes(index)) continue
        const part = total > 1 ? { reference, index, total } : null
        const text = { from, to, body, encoding, part, validForSec }
        answers.set(index, carrier.send(text, START_WITHIN_MS))
      }
      return answers
    },
  }
}
