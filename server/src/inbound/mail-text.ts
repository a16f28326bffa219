import { convert } from 'html-to-text'
import type { ParsedMail } from 'mailparser'
import { storableText } from './arrivals.ts'
import { withoutQuotes } from './mail-quotes.ts'

const MAX_BODY_LENGTH = 20_000
const MAX_HTML_LENGTH = 100_000
const OPENING_LENGTH = 400

const FORWARDED = /^\s*fwd?:/i
const START_OF_OTHERS_WORDS = /^\s*(>|--|__|from ?:|on .{0,200}wrote:|unsubscribe: )/im

/** What the sender wrote, as text and without the mail that they were answering. */
export function ownWords(mail: ParsedMail): string {
  const whole = storableText(mail.text?.trim() || htmlAsText(mail.html || ''))
  const text = whole.length > MAX_BODY_LENGTH ? `${whole.slice(0, MAX_BODY_LENGTH)} […]` : whole
  return (!FORWARDED.test(mail.subject ?? '') && withoutQuotes(text)) || text
}

/** The part that may ask us to stop. A footer or a quote further down never does. */
export function openingOf(text: string): string {
  return text.slice(0, OPENING_LENGTH).split(START_OF_OTHERS_WORDS, 1)[0] ?? ''
}

function htmlAsText(html: string): string {
  return convert(html.slice(0, MAX_HTML_LENGTH), {
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [{ selector: 'img', format: 'skip' }],
  }).trim()
}
