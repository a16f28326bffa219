import type { TextEncoding } from '@crm/core/sms-segments'
import type { Transport } from '../transport.ts'

/** Where one segment belongs in a long text. `index` counts from 1. */
export interface PartOfText {
  reference: number
  index: number
  total: number
}

/** One segment. Numbers are E.164. */
export interface OutgoingText {
  from: string
  to: string
  body: string
  encoding: TextEncoding
  part: PartOfText | null
  /** The carrier drops the text if it cannot deliver it within this time. */
  validForSec: number | null
}

/**
 * One segment of a customer's text. Parts come in any order, and a carrier that missed our
 * acknowledgement sends the same one again.
 */
export interface IncomingText {
  /** With a leading + when the carrier marks it international, otherwise as the carrier wrote it. */
  from: string
  to: string
  body: string
  part: PartOfText | null
  /** Few carriers give an incoming text an id. */
  carrierId: string | null
}

/** The carrier's last word on one segment. `from` and `to` are those of the text that we sent. */
export interface TextReceipt {
  providerId: string
  from: string
  to: string
  /** Why it did not arrive, or null when it did. */
  failure: string | null
}

/** The carrier is acknowledged once the promise resolves, and sends again if it rejects. */
export interface TextHandlers {
  onText(text: IncomingText): Promise<void>
  onReceipt(receipt: TextReceipt): Promise<void>
}

export interface TextCarrier extends Transport<OutgoingText> {
  /** What arrives without a handler is turned down, to be sent again. */
  listen(handlers: Partial<TextHandlers>): void
  /** Connects, and stays connected until stopped. */
  start(): void
}
