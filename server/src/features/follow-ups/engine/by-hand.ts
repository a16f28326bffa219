import type { FollowUpChanges, NewFollowUp } from '@crm/core/shapes/follow-up'
import { MAX_TEXT_CHARACTERS } from '@crm/core/shapes/follow-up'
import { channelsFor } from '@crm/core/shapes/follow-up-rules'
import { fieldsFor, isAboutVisit } from '@crm/core/follow-up-wording'
import { templateProblem } from '@crm/core/merge-fields'
import type * as z from 'zod'
import { invalidField, Refusal } from '../../../kernel/errors.ts'
import { reopen } from './delivery.ts'
import {
  addFollowUp,
  addStep,
  callOff,
  conclude,
  takeBack,
  usualExpiry,
  type Docket,
  type FollowUp,
} from './docket.ts'
import { askGate } from './review.ts'
import { whyStale } from './visits.ts'

type Request = z.output<typeof NewFollowUp> & { topic: string | null }
type Changes = z.output<typeof FollowUpChanges>

export function schedule(docket: Docket, request: Request, memberName: string): FollowUp {
  const { contactId, channel, topic, sourceType = null, sourceId = null } = request
  const followUp = addFollowUp(docket, {
    ...{ contactId, channel, topic, sourceType, sourceId },
    id: request.id ?? docket.newId(),
    appointmentId: sourceType === 'appointment' ? sourceId : null,
    purpose: 'by_hand',
    byHand: true,
    caller: request.caller ?? docket.rules.callBacksBy,
    reason: request.reason ?? `Scheduled by ${memberName}`,
    subject: request.subject ?? null,
    body: request.body ?? null,
    dueAt: request.dueAt ?? docket.now,
  })
  checkWording(followUp)
  checkAddress(docket, followUp)
  addStep(docket, followUp, `Scheduled by ${memberName}`)
  return followUp
}

export function change(docket: Docket, followUp: FollowUp, changes: Changes, memberName: string) {
  const { status, ...edits } = changes
  if (Object.keys(edits).length > 0) edit(docket, followUp, edits, memberName)
  if (status) end(docket, followUp, status, memberName)
}

/** Only a person sends again what may already have arrived. */
export function retry(docket: Docket, followUp: FollowUp, memberName: string): void {
  if (followUp.status === 'pending' || followUp.status === 'done') {
    throw new Refusal('conflict', 'Only a failed or skipped follow-up can be tried again.')
  }
  if (followUp.ownerId) throw tooLate()
  if (!isAboutVisit(followUp.purpose)) followUp.expiresAt = usualExpiry(docket, followUp.dueAt)
  const verdict = askGate(docket, followUp)
  const isForTeam = followUp.channel === 'call' && followUp.caller === 'team'
  const obstacle = verdict.action === 'skip' && !isForTeam ? verdict.reason : null
  const refusal = whyStale(docket, followUp) ?? obstacle
  if (refusal) throw new Refusal('conflict', refusal)
  const isAhead = followUp.dueAt > docket.now
  reopen(followUp, isAhead ? followUp.dueAt : docket.now)
  followUp.byHand = true
  followUp.attempts = 0
  addStep(docket, followUp, `${memberName} asked to try again`)
}

function edit(
  docket: Docket,
  followUp: FollowUp,
  { dueAt, ...edits }: Changes,
  memberName: string
) {
  if (followUp.status !== 'pending') throw new Refusal('conflict', 'This follow-up has ended.')
  if (followUp.ownerId || !takeBack(docket, followUp, `${memberName} changed it.`)) throw tooLate()
  if (edits.channel && !channelsFor(followUp.purpose).includes(edits.channel)) {
    throw invalidField('channel', 'This one goes as a text or an e-mail.')
  }
  Object.assign(followUp, edits)
  checkWording(followUp)
  if (edits.channel) checkAddress(docket, followUp)
  followUp.needsPerson = false
  if (dueAt) reschedule(docket, followUp, dueAt)
  addStep(docket, followUp, `${dueAt ? 'Rescheduled' : 'Edited'} by ${memberName}`)
}

function end(docket: Docket, followUp: FollowUp, status: 'done' | 'skipped', memberName: string) {
  if (followUp.status === status) {
    followUp.needsPerson = false
    return
  }
  if (followUp.status === 'done') throw new Refusal('conflict', 'This follow-up is already done.')
  const result = status === 'done' ? 'handled' : 'dismissed'
  const note = `${memberName} ${status === 'done' ? 'marked it done' : 'skipped it'}.`
  if (followUp.status !== 'pending') conclude(docket, followUp, result, note)
  else if (!callOff(docket, followUp, result, note)) throw tooLate()
}

function reschedule(docket: Docket, followUp: FollowUp, dueAt: Date): void {
  if (!isAboutVisit(followUp.purpose)) followUp.expiresAt = usualExpiry(docket, dueAt)
  else if (dueAt >= followUp.expiresAt) {
    throw invalidField('dueAt', 'That is too late for this appointment. Choose an earlier time.')
  }
  Object.assign(followUp, { dueAt, nextAt: dueAt, heldUntil: null, byHand: true })
}

function checkWording({ purpose, channel, subject, body }: FollowUp): void {
  for (const [field, template] of Object.entries({ subject, body })) {
    const problem = template && templateProblem(template, fieldsFor(purpose))
    if (problem) throw invalidField(field, problem)
  }
  if (channel === 'sms' && body && body.length > MAX_TEXT_CHARACTERS) {
    throw invalidField('body', `Keep a text to ${MAX_TEXT_CHARACTERS} characters.`)
  }
}

function checkAddress(docket: Docket, followUp: FollowUp): void {
  const verdict = askGate(docket, followUp)
  if (verdict.action === 'skip' && verdict.cause === 'no_address') {
    throw invalidField('channel', verdict.reason)
  }
}

function tooLate(): Refusal {
  return new Refusal('conflict', 'It is on its way right now, so it cannot be changed.')
}
