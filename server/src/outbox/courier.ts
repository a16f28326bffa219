import type { MessageChannel } from '@crm/core/shapes/common'
import type { SendResult, Transport } from '../adapters/transport.ts'
import type { Claim, SendingBusiness } from './claim.ts'

/** A claim that the gate has passed. */
export interface Departure {
  claim: Claim
  address: string
  business: SendingBusiness
  /** How long it may take to arrive before it is stale or would arrive in quiet hours. */
  validForSec: number | null
}

/** What differs between texts and mail. */
export interface Courier {
  channel: MessageChannel
  /** Null when the operator has not set the channel up. */
  transport: Omit<Transport<never>, 'send'> | null
  /** Segments a minute for each business; 0 is no limit. */
  perMinute: number
  /** Where texts may go besides the business's own country. */
  otherCountries: readonly string[]
  /** What the operator or the owner must set up first, or null. */
  lacks(business: SendingBusiness): string | null
  /** The coming answer for each segment that it hands over, by the segment's number. */
  send(departure: Departure): Map<number, Promise<SendResult>>
}

/** A claim that waits longer than this for the wire goes back to the gate. */
export const START_WITHIN_MS = 1000
