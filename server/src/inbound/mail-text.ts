import EmailReplyParser from 'email-reply-parser'
import { convert } from 'html-to-text'
import type { ParsedMail } from 'mailparser'
import { runInNewContext } from 'node:vm'
import { storableText } from './arrivals.ts'

const MAX_BODY_LENGTH = 20_000
const MAX_HTML_LENGTH = 300_000
const MAX_STRIPPING_MS = 500
const OPENING_LENGTH = 400

const FORWARDED = /^\s*fwd?:/i
const UNMARKED_QUOTE = /^(from ?:|-+ ?original message)/im
const CLIENTS_OWN_LINE = /^\s*(sent from|get outlook for) .*\s*$/i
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

// The parser's patterns can backtrack for minutes on a long line, which would stall live calls.
function withoutQuotes(text: string): string {
  const strip = () => {
    const pieces = new EmailReplyParser().read(text).getFragments()
    // Outlook marks only where its quote begins, so all that follows belongs to it.
    const quoteAt = pieces.findIndex(
      (piece) => piece.isHidden() && UNMARKED_QUOTE.test(piece.getContent())
    )
    return pieces
      .slice(0, quoteAt < 0 ? undefined : quoteAt)
      .filter((piece) => !piece.isQuoted() && !CLIENTS_OWN_LINE.test(piece.getContent()))
      .map((piece) => piece.getContent())
      .join('\n')
      .trim()
  }
  try {
    return String(runInNewContext('strip()', { strip }, { timeout: MAX_STRIPPING_MS }))
  } catch {
    return text
  }
}
