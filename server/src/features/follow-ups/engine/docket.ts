import type { Channel } from '@crm/core/shapes/common'
import { STATUS_BY_RESULT, type FollowUpResult } from '@crm/core/shapes/follow-up'
import type { FollowUpRules } from '@crm/core/shapes/follow-up-rules'
import { DAY_MS } from '@crm/core/time'
import type { Gate } from '../../../consent/verdict.ts'
import type { BusinessRow } from '../../../db/schema/accounts.ts'
import type { AppointmentRow } from '../../../db/schema/appointments.ts'
import type { ContactRow } from '../../../db/schema/contacts.ts'
import type { FollowUpRow, TaskRow } from '../../../db/schema/follow-ups.ts'
import type { NewMessage } from '../../../outbox/queue.ts'

export type FollowUp = FollowUpRow
export type Task = TaskRow
export type Visit = AppointmentRow

/**
 * All that is known of one customer, and all that is owed to them. The files of this folder decide
 * by changing a docket and do no I/O; `dockets.ts` loads one and saves what changed.
 */
export interface Docket {
  readonly now: Date
  readonly business: Pick<BusinessRow, 'id' | 'name' | 'timezone' | 'country' | 'phoneNumber'>
  readonly rules: FollowUpRules
  /** Null for a caller who hid their number. */
  readonly contact: ContactRow | null
  readonly visits: ReadonlyMap<string, Visit>
  readonly gates: Record<Channel, Gate>
  /** Messages that the carrier may already have, so that they cannot be taken back. */
  readonly onTheWire: ReadonlySet<string>
  readonly followUps: FollowUp[]
  readonly tasks: Task[]
  readonly effects: Effect[]
  newId(): string
}

export type Effect =
  | { type: 'send'; message: NewMessage & { id: string } }
  | { type: 'withdraw'; messageId: string; reason: string }
  /** Without a member, the whole team. */
  | { type: 'text_team'; body: string; memberId?: string }
  | { type: 'mark_reminded'; appointmentId: string }
  | { type: 'set_email'; email: string }

/** Longer than the longest wait for a window that opens one day a week. */
const SHELF_LIFE_MS = 8 * DAY_MS
const MAX_STEPS = 50

type Plan = Pick<FollowUp, 'contactId' | 'purpose' | 'channel' | 'reason' | 'dueAt'> &
  Partial<FollowUp>

export function addFollowUp(docket: Docket, plan: Plan): FollowUp {
  const followUp: FollowUp = {
    businessId: docket.business.id,
    id: docket.newId(),
    createdAt: docket.now,
    sourceType: null,
    sourceId: null,
    appointmentId: null,
    visitStart: null,
    caller: docket.rules.callBacksBy,
    topic: null,
    textNumber: null,
    address: null,
    subject: null,
    body: null,
    requestedAt: null,
    byHand: false,
    nextAt: plan.dueAt,
    heldUntil: null,
    wakeAt: plan.dueAt,
    expiresAt: usualExpiry(docket, plan.dueAt),
    status: 'pending',
    result: null,
    note: null,
    needsPerson: false,
    attempts: 0,
    triedAt: [],
    leftMessage: false,
    messageId: null,
    ownerId: null,
    steps: [],
    endedAt: null,
    repliedAt: null,
    bookedAt: null,
    ...plan,
  }
  docket.followUps.push(followUp)
  return followUp
}

export function usualExpiry({ now }: Docket, dueAt: Date): Date {
  return new Date(Math.max(dueAt.getTime(), now.getTime()) + SHELF_LIFE_MS)
}

/** Adds to the history that the team reads. The first step, which says why, is always kept. */
export function addStep(docket: Docket, followUp: FollowUp, text: string, detail?: string | null) {
  const { steps } = followUp
  if (steps.length >= MAX_STEPS) steps.splice(1, 1)
  steps.push({ at: docket.now.toISOString(), text, ...(detail && { detail }) })
}

/** Ends it, or changes how it ended. A failure always waits for a person. */
export function conclude(
  docket: Docket,
  followUp: FollowUp,
  result: FollowUpResult,
  note: string
): void {
  const status = STATUS_BY_RESULT[result]
  Object.assign(followUp, {
    status,
    result,
    note,
    needsPerson: status === 'failed',
    wakeAt: null,
    heldUntil: null,
    endedAt: followUp.endedAt ?? docket.now,
  } satisfies Partial<FollowUp>)
  addStep(docket, followUp, note)
}

/** Ends a pending one before it has gone. False when it is too late for that. */
export function callOff(
  docket: Docket,
  followUp: FollowUp,
  result: FollowUpResult,
  note: string
): boolean {
  if (followUp.status !== 'pending' || !takeBack(docket, followUp, note)) return false
  conclude(docket, followUp, result, note)
  return true
}

/** Takes a pending one's message out of the outbox. False when it is too late for that. */
export function takeBack(docket: Docket, followUp: FollowUp, reason: string): boolean {
  const { messageId } = followUp
  if (!messageId) return true
  if (docket.onTheWire.has(messageId)) return false
  docket.effects.push({ type: 'withdraw', messageId, reason })
  followUp.messageId = null
  return true
}

export function pending(docket: Docket): FollowUp[] {
  return docket.followUps.filter(({ status }) => status === 'pending')
}

/** Its whole aim is to get hold of the customer, so it is over once they are in touch. */
export function isChase({ purpose, channel }: FollowUp): boolean {
  if (purpose === 'by_hand') return false
  return channel === 'call' || ['missed', 'voicemail', 'last_text'].includes(purpose)
}

export const REACHED_RESULTS = ['sent', 'delivered', 'reached'] as const

export function hasReached({ result }: FollowUp): boolean {
  return REACHED_RESULTS.some((reached) => reached === result)
}

export function visitOf(docket: Docket, { appointmentId }: FollowUp): Visit | undefined {
  return appointmentId ? docket.visits.get(appointmentId) : undefined
}

export function happenedWithin(docket: Docket, at: Date | string | null, spanMs: number): boolean {
  const ageMs = at === null ? Infinity : docket.now.getTime() - new Date(at).getTime()
  return Math.abs(ageMs) < spanMs
}
