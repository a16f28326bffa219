import type { ParsedMail } from 'mailparser'
import { namesDeadAddress } from '../adapters/mail/smtp-failure.ts'

export interface FailedRecipient {
  addresses: string[]
  isDead: boolean
}

export type MailKind =
  | { type: 'reply' }
  | { type: 'automatic' }
  /** `returned` is the part of our mail that came back with the report. */
  | { type: 'bounce'; failures: FailedRecipient[]; returned: string }
  | { type: 'complaint'; addresses: string[]; returned: string }

const MAX_REPORT_BYTES = 256 * 1024
const RETURNED_TYPE = /(?:message|text)\/(?:rfc822|global)(?:-headers)?(?![\w-])/i
const ADDRESS = /[\w.+'=-]{1,64}@[\w.-]{1,255}/
const MAIL_SYSTEM = /^(mailer-daemon|postmaster)@/i
const AWAY_SUBJECT =
  /^(automatic reply|auto(matic)?[- ]?(reply|response)|out of (the )?office( \w+)?) ?:/i

/** Tells reports (RFC 3464, RFC 5965) and automatic mail (RFC 3834) from what a person wrote. */
export function classifyMail(mail: ParsedMail, raw: Buffer): MailKind {
  const isReport = /^\s*multipart\/report/i.test(headerValues(mail, 'content-type').join())
  const failedHeaders = headerValues(mail, 'x-failed-recipients')
  if (!isReport && failedHeaders.length === 0 && !isAutomatic(mail)) return { type: 'reply' }

  const source = raw.subarray(0, MAX_REPORT_BYTES).toString('latin1')
  const returned = `${partText(mail, RETURNED_TYPE)}\n${source.slice(Math.max(0, source.search(RETURNED_TYPE)))}`
  const feedback = partText(mail, /^message\/feedback-report$/)
  if (/^(abuse|fraud|opt-out|other)/i.test(field(feedback, 'feedback-type'))) {
    const addresses = addressesIn([field(feedback, 'original-rcpt-to'), field(returned, 'to')])
    return { type: 'complaint', addresses, returned }
  }
  const status = partText(mail, /^message\/(global-)?delivery-status$/)
  const failures = status ? failuresIn(status) : plainFailures(failedHeaders, mail.text ?? '')
  return failures.length > 0 ? { type: 'bounce', failures, returned } : { type: 'automatic' }
}

export function headerValues({ headerLines }: ParsedMail, name: string): string[] {
  return headerLines
    .filter(({ key }) => key === name)
    .map(({ line }) => line.slice(name.length + 1))
}

function isAutomatic(mail: ParsedMail): boolean {
  const has = (name: string, pattern: RegExp) =>
    headerValues(mail, name).some((value) => pattern.test(value.trim()))
  return (
    has('auto-submitted', /^(?!no\b)/i) ||
    has('precedence', /^(bulk|junk|auto_reply)/i) ||
    has('return-path', /^<\s*>/) ||
    ['x-autoreply', 'x-autorespond'].some((name) => mail.headers.has(name)) ||
    MAIL_SYSTEM.test(mail.from?.value[0]?.address ?? '') ||
    AWAY_SUBJECT.test(mail.subject ?? '')
  )
}

function failuresIn(status: string): FailedRecipient[] {
  return status
    .split(/\r?\n\r?\n/)
    .filter((block) => /^failed/i.test(field(block, 'action')))
    .map((block) => {
      const code = field(block, 'status')
      // 5.0.0 only says "failed", and leaves the cause to the other server's own words.
      const cause = code.startsWith('5.0.0') ? field(block, 'diagnostic-code') : code
      return {
        addresses: addressesIn([
          field(block, 'original-recipient'),
          field(block, 'final-recipient'),
        ]),
        isDead: namesDeadAddress(cause),
      }
    })
}

// Exim's older bounces name the recipient in a header and quote the refusal in their text.
function plainFailures(failedHeaders: string[], text: string): FailedRecipient[] {
  const isDead = namesDeadAddress(/\b5\d\d[ -].*/.exec(text)?.[0] ?? '')
  return failedHeaders.map((header) => ({ addresses: addressesIn(header.split(',')), isDead }))
}

function partText({ attachments }: ParsedMail, mediaType: RegExp): string {
  const part = attachments.find(({ contentType }) => mediaType.test(contentType))
  return part?.content.subarray(0, MAX_REPORT_BYTES).toString() ?? ''
}

function field(block: string, name: string): string {
  return new RegExp(`^${name}:(.*(?:\\r?\\n[ \\t].*)*)`, 'im').exec(block)?.[1]?.trim() ?? ''
}

function addressesIn(fields: string[]): string[] {
  return fields.flatMap((text) => ADDRESS.exec(text)?.[0].toLowerCase() ?? [])
}
