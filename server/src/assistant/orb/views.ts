import { OPEN_DEAL_STAGES } from '@crm/core/shapes/deal'
import { and, eq, inArray, isNotNull, ne, type SQL } from 'drizzle-orm'
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core'
import { appointments } from '../../db/schema/appointments.ts'
import { calls } from '../../db/schema/calls.ts'
import { contacts } from '../../db/schema/contacts.ts'
import { deals } from '../../db/schema/deals.ts'
import { estimates, invoices } from '../../db/schema/documents.ts'
import { followUps, tasks } from '../../db/schema/follow-ups.ts'
import type { Subject } from './subjects.ts'

/** A set of records that the orb can count and list. */
export interface View {
  table: PgTable
  contactId: AnyPgColumn
  /** What a period such as "today" is compared with, and the order of a list. */
  at: AnyPgColumn
  where?: SQL
  /** The singular, with `(s)` where the plural differs. */
  noun: string
  /** With no period named: every record, today's, or those still to come. */
  usually: 'all' | 'today' | 'upcoming'
  cents?: AnyPgColumn
  /** Said after the person's name. */
  detail?: AnyPgColumn
  saysTime?: boolean
  soonestFirst?: boolean
  isOfPeople?: boolean
}

type Tallied = Exclude<
  Subject,
  'campaigns' | 'unread_messages' | 'next_visit' | 'last_call' | 'phone_number' | 'overview'
>

const people = (noun: string, where?: SQL): View => ({
  table: contacts,
  contactId: contacts.id,
  at: contacts.createdAt,
  noun,
  where,
  usually: 'all',
  isOfPeople: true,
})
const callsThat = (noun: string, where?: SQL): View => ({
  table: calls,
  contactId: calls.contactId,
  at: calls.startedAt,
  noun,
  where: and(eq(calls.direction, 'in'), where),
  usually: 'today',
  saysTime: true,
})
const visitsThat = (noun: string, where: SQL, usually: View['usually']): View => ({
  table: appointments,
  contactId: appointments.contactId,
  at: appointments.start,
  noun,
  where,
  usually,
  detail: appointments.service,
  soonestFirst: usually === 'upcoming',
  saysTime: true,
})
const dealsThat = (noun: string, where: SQL): View => ({
  table: deals,
  contactId: deals.contactId,
  at: deals.stageChangedAt,
  noun,
  where,
  usually: 'all',
  cents: deals.valueCents,
  detail: deals.title,
})
const documents = (
  table: typeof estimates | typeof invoices,
  noun: string,
  where?: SQL,
  at: AnyPgColumn = table.createdAt
): View => ({
  table,
  contactId: table.contactId,
  at,
  noun,
  where,
  usually: 'all',
  cents: table.totalCents,
})

const unpaid = documents(
  invoices,
  'unpaid invoice(s)',
  inArray(invoices.status, ['sent', 'overdue'])
)

export const VIEWS: Record<Tallied, View> = {
  leads: people('lead(s)', eq(contacts.type, 'lead')),
  customers: people('customer(s)', eq(contacts.type, 'customer')),
  contacts: people('contact(s)'),
  calls: callsThat('call(s)'),
  missed_calls: callsThat(
    'missed call(s)',
    and(eq(calls.outcome, 'missed'), ne(calls.status, 'live'))
  ),
  urgent_calls: callsThat('urgent call(s)', eq(calls.urgent, true)),
  spam_calls: callsThat('spam call(s)', eq(calls.outcome, 'spam')),
  voicemails: callsThat('phone message(s)', eq(calls.outcome, 'voicemail')),
  quote_calls: callsThat('quote request(s)', eq(calls.outcome, 'wants_quote')),
  booking_calls: callsThat('booking(s) by phone', eq(calls.outcome, 'booked')),
  needs_you: {
    table: tasks,
    contactId: tasks.contactId,
    at: tasks.createdAt,
    noun: 'thing(s) waiting for you',
    where: eq(tasks.status, 'open'),
    usually: 'all',
    detail: tasks.summary,
  },
  follow_ups: {
    table: followUps,
    contactId: followUps.contactId,
    at: followUps.nextAt,
    noun: 'follow-up(s) coming up',
    where: eq(followUps.status, 'pending'),
    usually: 'all',
    detail: followUps.reason,
    saysTime: true,
    soonestFirst: true,
  },
  visits: visitsThat('appointment(s)', ne(appointments.status, 'cancelled'), 'upcoming'),
  completed_visits: visitsThat('completed job(s)', eq(appointments.status, 'completed'), 'all'),
  cancelled_visits: visitsThat(
    'cancelled appointment(s)',
    eq(appointments.status, 'cancelled'),
    'all'
  ),
  no_shows: visitsThat('no-show(s)', eq(appointments.status, 'no_show'), 'all'),
  open_deals: dealsThat('open deal(s)', inArray(deals.stage, OPEN_DEAL_STAGES)),
  new_deals: dealsThat('deal(s) in New', eq(deals.stage, 'new')),
  contacted_deals: dealsThat('deal(s) in Contacted', eq(deals.stage, 'contacted')),
  quoted_deals: dealsThat('deal(s) in Estimate sent', eq(deals.stage, 'estimate_sent')),
  won_deals: dealsThat('won deal(s)', eq(deals.stage, 'won')),
  lost_deals: dealsThat('lost deal(s)', eq(deals.stage, 'lost')),
  open_estimates: documents(
    estimates,
    'open estimate(s)',
    inArray(estimates.status, ['sent', 'viewed'])
  ),
  accepted_estimates: documents(
    estimates,
    'accepted estimate(s)',
    inArray(estimates.status, ['accepted', 'converted'])
  ),
  declined_estimates: documents(
    estimates,
    'declined estimate(s)',
    eq(estimates.status, 'declined')
  ),
  draft_estimates: documents(estimates, 'draft estimate(s)', eq(estimates.status, 'draft')),
  sent_estimates: documents(
    estimates,
    'sent estimate(s)',
    isNotNull(estimates.sentAt),
    estimates.sentAt
  ),
  all_estimates: documents(estimates, 'estimate(s)'),
  invoices: documents(invoices, 'invoice(s)', ne(invoices.status, 'void')),
  open_invoices: unpaid,
  unpaid_invoices: unpaid,
  overdue_invoices: documents(invoices, 'overdue invoice(s)', eq(invoices.status, 'overdue')),
  draft_invoices: documents(invoices, 'draft invoice(s)', eq(invoices.status, 'draft')),
  paid_invoices: documents(
    invoices,
    'paid invoice(s)',
    eq(invoices.status, 'paid'),
    invoices.paidAt
  ),
}

export const PHONE_BOOK: View = { ...VIEWS.contacts, detail: contacts.phone }
export const CALL_SUMMARIES: View = { ...VIEWS.calls, detail: calls.summary }
