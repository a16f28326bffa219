import type { NodemailerError } from 'nodemailer'
import type { SendResult } from '../transport.ts'

export const NEVER_CONFIRMED: SendResult = {
  kind: 'unconfirmed',
  reason: 'The mail server never confirmed it, so it may or may not have been sent.',
}

// RFC 3463: no such mailbox, no such domain, bad syntax, moved, null MX, or disabled.
const DEAD_STATUS = /\b5\.(1\.(1|2|3|6|10)|2\.1)\b/
const ANY_STATUS = /\b5\.\d{1,3}\.\d{1,3}\b/
const DEAD_WORDS =
  /(unknown|no such|invalid) (user|recipient|mailbox)|user unknown|does not exist|not found/i
const CLOSING = 421

/** An untried result means that the server as a whole is out of reach, not just this mail. */
export function readSmtpFailure(error: NodemailerError, wasContentSent: boolean): SendResult {
  const { responseCode, command, code, response = '' } = error
  if (code === 'EAUTH' || code === 'ENOAUTH' || responseCode === 530) {
    return untried('The mail server refused the sign-in in SMTP_URL.')
  }
  if (wasContentSent && responseCode === undefined) return NEVER_CONFIRMED
  const isAboutThisMail = code === 'EENVELOPE' || code === 'EMESSAGE'
  if (!isAboutThisMail || responseCode === CLOSING) {
    return untried('The mail server cannot be reached.')
  }
  if (responseCode !== undefined && responseCode < 500) {
    return { kind: 'retry', reason: 'The mail server asked us to try later.', tried: true }
  }
  if (command === 'RCPT TO' && namesDeadAddress(response)) {
    return { kind: 'refused', reason: 'This e-mail address does not exist.', deadAddress: true }
  }
  const words = (response || error.message).replace(/[^ -~]+/g, ' ').slice(0, 200)
  const reason = `The mail server refused it: ${words}`
  return { kind: 'refused', reason, deadAddress: false }
}

// A plain 550 is also how servers say "relaying denied", which is no fault of the address.
export function namesDeadAddress(response: string): boolean {
  if (/\bsender\b/i.test(response)) return false
  return (ANY_STATUS.test(response) ? DEAD_STATUS : DEAD_WORDS).test(response)
}

function untried(reason: string): SendResult {
  return { kind: 'retry', reason, tried: false }
}
