import { anyOf } from '../understanding/lexicon.ts'

const ESTIMATE = '(?:estimates?|quotes?|bids?|proposals?)'
const INVOICE = '(?:invoices?|bills?)'
const DEAL = '(?:deals?|pipeline|opportunit\\w+)'
const VISIT = '(?:appointments?|jobs?|visits?|bookings?|schedule|calendar|agenda|booked|scheduled)'
const CALL = '(?:calls?|called|callers?|phoned?|phones|rang)'

/** The first whose patterns all match is what was asked about, so narrow ones come first. */
const PATTERNS = {
  campaigns: ['campaigns?, blasts?, promotions?, promos?, newsletters?'],
  phone_number: ['(?:phone|cell|mobile) numbers?, (?:whats|what is) \\w+(?: \\w+)?s number'],
  last_call: [
    '(?:last|latest|most recent) call(?:er)?, called last, what did … (?:want|call about)',
  ],
  needs_you: ['needs? (?:me|you|my attention|attention), to do list, tasks?'],
  follow_ups: ['follow ?ups?, following up, call ?backs?, call … back, get back to'],
  quoted_deals: [DEAL, 'estimate sent'],
  accepted_estimates: [ESTIMATE, 'accept\\w*, approved?, signed, won'],
  declined_estimates: [ESTIMATE, 'declin\\w+, reject\\w+, turned down, lost'],
  draft_estimates: [ESTIMATE, 'drafts?, unsent, not (?:been )?sent, havent (?:\\w+ )?sent'],
  quote_calls: [ESTIMATE, `${CALL}, asked for, requests?, wants?, wanted`],
  sent_estimates: [ESTIMATE, '(?:did|have) (?:i|we) sen[dt], (?:were|got|been) sent, went out'],
  all_estimates: [ESTIMATE, 'in total, altogether, ever, in all'],
  open_estimates: [ESTIMATE],
  overdue_invoices: [
    'overdue, over due, past due, (?:late|behind) (?:on|with) pay\\w+, late (?:invoices?|payments?|bills?), (?:invoices?|bills?) … late',
  ],
  draft_invoices: [INVOICE, 'drafts?, unsent, not (?:been )?sent, havent (?:\\w+ )?sent'],
  unpaid_invoices: [
    'unpaid, owes?, owed, owing, receivables?, (?:not|havent|hasnt) (?:\\w+ ){0,2}paid, to be paid',
  ],
  paid_invoices: [
    'paid, payments?, revenue, income, collect\\w*, (?:we|i) (?:make|made|earn|earned|bring in|brought in|take in)(?! (?:a |any )?call)',
  ],
  open_invoices: [
    `(?:open|outstanding|sent|pending) ${INVOICE}, ${INVOICE} … (?:open|outstanding|due|pending), outstanding(?! \\w)`,
  ],
  invoices: [INVOICE],
  new_deals: [DEAL, 'new (?:stage|column), in new'],
  contacted_deals: [DEAL, 'contacted'],
  won_deals: [DEAL, 'won, win, closed?'],
  lost_deals: [DEAL, 'lost, lose'],
  open_deals: [DEAL],
  no_shows: ['no ?shows?, (?:didnt|not) show, missed (?:\\w+ )?appointments?'],
  missed_calls: [CALL, 'miss\\w*, unanswered'],
  urgent_calls: ['urgent, emergenc\\w+'],
  spam_calls: ['spam, robocalls?, telemarket\\w+'],
  voicemails: ['voice ?mails?, (?:left|leave) (?:a |any )?messages?'],
  unread_messages: [
    'messages?, texts?, texted, e ?mails?, e ?mailed, inbox, unread, replies, replied',
  ],
  booking_calls: [CALL, 'book\\w*'],
  calls: [CALL],
  cancelled_visits: ['cancell?ations?, cancell?ed'],
  completed_visits: [VISIT, 'completed?, finish\\w*, done'],
  next_visit: [
    `next (?:appointment|job|visit|stop|customer), (?:whats|whos|is|up) next(?! week| month)`,
  ],
  visits: [
    `${VISIT}, (?:am i|are we) (?:doing|free|busy), (?:do|have) (?:i|we) (?:have|got) (?:on|today|tomorrow)`,
  ],
  leads: ['leads?, prospects?, new (?:customers?|clients?|contacts?|people)'],
  customers: ['customers?, clients?'],
  contacts: ['contacts?'],
  overview: [
    'how (?:are we|am i|is it|are things|is business), hows (?:it|business|today), summary, overview, catch me up, whats new, rundown, brief',
  ],
} as const satisfies Record<string, readonly string[]>

export type Subject = keyof typeof PATTERNS

const RULES = Object.entries(PATTERNS).map(([subject, all]) => ({ subject, all: all.map(anyOf) }))

export function findSubject(plain: string): Subject | undefined {
  return asSubject(RULES.find(({ all }) => all.every((pattern) => pattern.test(plain)))?.subject)
}

export function asSubject(name: string | undefined): Subject | undefined {
  return name !== undefined && Object.hasOwn(PATTERNS, name) ? (name as Subject) : undefined
}
