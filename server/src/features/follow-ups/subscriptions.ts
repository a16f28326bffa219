import { hasOtherBusiness } from '@crm/core/reply-meaning'
import { and, eq, gt, gte, inArray, ne, notExists, or } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { consentChanged, type ConsentChanged } from '../../consent/ledger.ts'
import { sendingRulesChanged } from '../../consent/sending-rules.ts'
import type { AppointmentRow } from '../../db/schema/appointments.ts'
import { contacts } from '../../db/schema/contacts.ts'
import { invoices } from '../../db/schema/documents.ts'
import { followUps } from '../../db/schema/follow-ups.ts'
import { messages } from '../../db/schema/messages.ts'
import type { Scope } from '../../db/scope.ts'
import { cancelMessages } from '../../outbox/control.ts'
import { messageLeaving, messagesSettled, type SettledMessage } from '../../outbox/events.ts'
import { replyReceived } from '../../outbox/replies.ts'
import type { Runtime } from '../../runtime.ts'
import { businessChanged } from '../accounts/business-routes.ts'
import * as appointment from '../appointments/events.ts'
import { upcomingAppointments } from '../appointments/lookup.ts'
import { callEnded, callTurnedUrgent } from '../calls/lifecycle.ts'
import { contactChanged, contactDeleting } from '../contacts/events.ts'
import { documentSent } from '../documents/send.ts'
import { withDocket } from './dockets.ts'
import { afterCall, raiseAlarm } from './engine/after-call.ts'
import {
  askAboutCancel,
  customerGotInTouch,
  customerInvoiced,
  customerOptedOut,
  customerReplied,
  estimateSent,
  teamAnswered,
} from './engine/customer.ts'
import { lastLook, messageSettled } from './engine/delivery.ts'
import type { Docket } from './engine/docket.ts'
import { visitBooked, visitEnded, visitMissed, visitMoved } from './engine/visits.ts'
import { holdersOf } from './holders.ts'
import { loadDocket } from './load-docket.ts'
import { keyOfCall } from './preview.ts'
import { reconsiderHeld } from './rules.ts'

export function subscribe(runtime: Runtime): void {
  followCalls(runtime)
  followAppointments(runtime)
  followMessages(runtime)
  followReplies(runtime)
  followDocuments(runtime)
  followSettings(runtime)
}

function followCalls(runtime: Runtime): void {
  const { events } = runtime.db
  events.on(callTurnedUrgent, (scope, call) =>
    withDocket(runtime, scope, keyOfCall(call), (docket) => raiseAlarm(docket, call))
  )
  events.on(callEnded, (scope, call) =>
    withDocket(runtime, scope, keyOfCall(call), (docket) => afterCall(docket, call))
  )
}

function followAppointments(runtime: Runtime): void {
  const { events } = runtime.db
  const about = (
    scope: Scope,
    visit: AppointmentRow,
    decision: (docket: Docket, visit: AppointmentRow) => void
  ) => {
    const key = { contactId: visit.contactId, appointmentId: visit.id }
    return withDocket(runtime, scope, key, (docket) => decision(docket, visit))
  }
  events.on(appointment.appointmentBooked, (scope, visit) => about(scope, visit, visitBooked))
  events.on(appointment.appointmentCancelled, (scope, visit) => about(scope, visit, visitEnded))
  events.on(appointment.appointmentCompleted, (scope, visit) => about(scope, visit, visitEnded))
  events.on(appointment.appointmentMoved, (scope, { before, after }) =>
    about(scope, after, (docket) => visitMoved(docket, before, after))
  )
  events.on(appointment.appointmentMissed, async (scope, visit) => {
    const isForIt = and(eq(invoices.contactId, visit.contactId), gte(invoices.sentAt, visit.start))
    const wasInvoiced = (await scope.tx.$count(invoices, isForIt)) > 0
    await about(scope, visit, (docket) => visitMissed(docket, visit, { wasInvoiced }))
  })
}

function followMessages(runtime: Runtime): void {
  const { events } = runtime.db
  events.on(messageLeaving, async (scope, leaving) => {
    const { id, kind, contactId } = leaving.message
    if (kind !== 'follow_up') return
    const verdict = lastLook(await loadDocket(runtime, scope, { contactId }), id)
    if ('lapse' in verdict) leaving.lapse(verdict.lapse)
    else leaving.reword(verdict)
  })

  events.on(messagesSettled, async (scope, settled) => {
    const ours = settled.filter(({ kind }) => kind === 'follow_up')
    for (const contactId of new Set(ours.map((message) => message.contactId))) {
      const theirs = ours.filter((message) => message.contactId === contactId)
      const ids = theirs.map(({ id }) => id)
      const key = { contactId, followUps: inArray(followUps.messageId, ids) }
      await withDocket(runtime, scope, key, (docket) => {
        for (const message of theirs) messageSettled(docket, message)
      })
    }
    for (const { contactId, conversationId } of await findLastWords(scope, settled)) {
      await withDocket(runtime, scope, { contactId }, (docket) =>
        teamAnswered(docket, conversationId)
      )
    }
  })
}

function followReplies(runtime: Runtime): void {
  runtime.db.events.on(replyReceived, async (scope, { message, meaning, isBareCancel }) => {
    const { channel, address, body, contactId: writerId } = message
    const about = (contactId: string, decision: (docket: Docket) => void) =>
      withDocket(runtime, scope, { contactId }, decision)
    if (meaning === 'none') await about(writerId, (docket) => customerReplied(docket, message))
    else if (meaning === 'opt_out' && hasOtherBusiness(body)) {
      await about(writerId, (docket) => customerOptedOut(docket, message))
    }
    // A household shares a number, and there is no telling which of them wrote.
    for (const contactId of new Set([writerId, ...(await holdersOf(scope, channel, address))])) {
      const [visit] = isBareCancel ? await upcomingAppointments(scope, contactId) : []
      if (visit) await about(contactId, (docket) => askAboutCancel(docket, visit))
      else if (meaning === 'none' && contactId !== writerId) {
        await about(contactId, (docket) => customerGotInTouch(docket, 'They replied.'))
      }
    }
  })
}

function followDocuments(runtime: Runtime): void {
  runtime.db.events.on(documentSent, (scope, { noun, contactId }) =>
    withDocket(runtime, scope, { contactId }, noun === 'estimate' ? estimateSent : customerInvoiced)
  )
}

function followSettings(runtime: Runtime): void {
  const { events } = runtime.db
  events.on(sendingRulesChanged, reconsiderHeld)
  events.on(businessChanged, async (scope, { before, after }) => {
    if (before.timezone !== after.timezone) await reconsiderHeld(scope)
  })
  events.on(consentChanged, async (scope, change) => {
    for (const { contactId } of await findAffected(scope, change)) {
      await withDocket(runtime, scope, { contactId }, () => undefined)
    }
  })
  events.on(contactChanged, async (scope, { before, after }) => {
    if (before.phone === after.phone && before.email === after.email) return
    await withDocket(runtime, scope, { contactId: after.id }, () => undefined)
  })
  events.on(contactDeleting, async (scope, { id }) => {
    const rows = await scope.tx
      .delete(followUps)
      .where(eq(followUps.contactId, id))
      .returning({ messageId: followUps.messageId })
    const ids = rows.flatMap(({ messageId }) => messageId ?? [])
    if (ids.length > 0) await cancelMessages(scope, { ids }, 'The contact was deleted.')
  })
}

/** The team's replies that went out and that the customer has not written after. */
async function findLastWords({ tx }: Scope, settled: SettledMessage[]) {
  const ids = settled
    .filter(({ kind, status }) => kind === 'reply' && (status === 'sent' || status === 'delivered'))
    .map(({ id }) => id)
  if (ids.length === 0) return []
  const later = alias(messages, 'later')
  const isLaterReply = and(
    eq(later.conversationId, messages.conversationId),
    gt(later.position, messages.position),
    eq(later.direction, 'in'),
    ne(later.kind, 'consent_notice')
  )
  return tx
    .select({ contactId: messages.contactId, conversationId: messages.conversationId })
    .from(messages)
    .where(and(inArray(messages.id, ids), notExists(tx.select().from(later).where(isLaterReply))))
}

function findAffected({ tx }: Scope, { channel, addresses }: ConsentChanged) {
  const isTheirs =
    channel === 'email'
      ? inArray(contacts.email, addresses)
      : or(inArray(contacts.phone, addresses), inArray(followUps.textNumber, addresses))
  return tx
    .selectDistinct({ contactId: followUps.contactId })
    .from(followUps)
    .innerJoin(contacts, eq(contacts.id, followUps.contactId))
    .where(and(eq(followUps.status, 'pending'), isTheirs))
}
