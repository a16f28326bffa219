import type { MessageCause } from '@crm/core/message-causes'
import type { MessageChannel } from '@crm/core/shapes/common'
import { MAX_CALL_TRIES, MAX_TEXT_CHARACTERS } from '@crm/core/shapes/follow-up'
import { DAY_MS, MINUTE_MS } from '@crm/core/time'
import type { Verdict } from '../../../consent/verdict.ts'
import {
  addFollowUp,
  addStep,
  callOff,
  conclude,
  happenedWithin,
  pending,
  visitOf,
  type Docket,
  type FollowUp,
} from './docket.ts'
import { reconcileTasks } from './tasks.ts'
import { messageOf, timesInWords, whyNoEmail } from './wording.ts'

const HELD_STEP = 'Held for quiet hours'
const FRESH_CONFIRMATION_MS = 10 * MINUTE_MS

/** Every decision goes through here, so that nothing pending is left without its next step. */
export function decide<Result>(docket: Docket, decision: (docket: Docket) => Result): Result {
  const result = decision(docket)
  // A for-of also reaches the follow-ups that a review adds.
  for (const followUp of docket.followUps) review(docket, followUp)
  reconcileTasks(docket)
  return result
}

/** Sends it, ends it, hands it to the team, or says when to look again. True when it may be dialled. */
export function review(docket: Docket, followUp: FollowUp): boolean {
  followUp.wakeAt = null
  if (followUp.status !== 'pending' || followUp.ownerId) return false
  if (isSwitchedOff(docket, followUp)) {
    callOff(docket, followUp, 'not_needed', 'This kind of follow-up was switched off.')
    return false
  }
  if (followUp.messageId) return false

  const { nextAt, heldUntil, channel } = followUp
  const dueAt = heldUntil && heldUntil > nextAt ? heldUntil : nextAt
  const isDue = dueAt <= docket.now
  followUp.wakeAt = dueAt
  if (channel === 'call' && followUp.caller === 'team') return handToTeam(docket, followUp)
  if (isCourtesy(followUp)) {
    followUp.note = isDue ? null : foreseeObstacle(docket, followUp)
    if (!isDue) return false
  }

  fallBackToText(docket, followUp)
  const verdict = askGate(docket, followUp)
  if (verdict.action === 'skip') turnBack(docket, followUp, verdict.cause, verdict.reason)
  if (verdict.action === 'skip' || !isDue) return false
  if (verdict.action === 'wait') {
    followUp.wakeAt = verdict.until
    if (!followUp.steps.some(({ text }) => text === HELD_STEP)) addStep(docket, followUp, HELD_STEP)
    return false
  }
  if (followUp.channel === 'call') return hasTryLeft(docket, followUp)
  send(docket, followUp, followUp.channel)
  return false
}

export function addressOf({ contact }: Docket, { channel, textNumber }: FollowUp): string | null {
  if (channel === 'email') return contact?.email ?? null
  return (channel === 'sms' ? textNumber : null) ?? contact?.phone ?? null
}

export function askGate(docket: Docket, followUp: FollowUp): Verdict {
  const { channel, expiresAt, requestedAt } = followUp
  const address = addressOf(docket, followUp)
  if (address) return docket.gates[channel]({ kind: 'follow_up', address, expiresAt, requestedAt })
  const lacking = channel === 'email' ? 'e-mail address' : 'phone number'
  return { action: 'skip', cause: 'no_address', reason: `No ${lacking} is on file.` }
}

/** Ends one that the gate or the carrier would not take, and says whether a person must step in. */
export function turnBack(
  docket: Docket,
  followUp: FollowUp,
  cause: MessageCause | null,
  reason: string
): void {
  if (cause === 'opted_out') conclude(docket, followUp, 'opted_out', reason)
  else if (cause === 'cancelled') conclude(docket, followUp, 'not_needed', reason)
  else if (cause === 'expired') {
    conclude(docket, followUp, 'lapsed', reason)
    followUp.needsPerson = !followUp.appointmentId
  } else if (cause === 'not_allowed' || (cause === 'no_address' && isCourtesy(followUp))) {
    conclude(docket, followUp, 'not_allowed', reason)
    followUp.needsPerson = !isCourtesy(followUp)
  } else conclude(docket, followUp, 'undelivered', reason)
}

/** No more tries: one text goes, unless one just has, and then it is the team's. */
export function giveUpCalling(docket: Docket, followUp: FollowUp, note: string): void {
  conclude(docket, followUp, 'unreached', note)
  const wasTexted = docket.followUps.some(
    ({ purpose, createdAt }) => purpose === 'last_text' && happenedWithin(docket, createdAt, DAY_MS)
  )
  if (wasTexted) return
  const { contactId, sourceType, sourceId, topic, textNumber } = followUp
  const text = addFollowUp(docket, {
    ...{ contactId, sourceType, sourceId, topic, textNumber },
    purpose: 'last_text',
    channel: 'sms',
    reason: 'Not reached by phone',
    dueAt: docket.now,
  })
  addStep(docket, text, 'The call-back did not reach them', note)
}

/** A long e-mail that a member wrote would arrive as dozens of texts. */
export function canBecomeText(
  { contact }: Docket,
  { channel, textNumber, body }: FollowUp
): boolean {
  const fits = (body?.length ?? 0) <= MAX_TEXT_CHARACTERS
  return channel === 'email' && fits && Boolean(textNumber ?? contact?.phone)
}

/** Nobody was promised it, and it is planned so far ahead that number or consent may yet change. */
function isCourtesy({ purpose }: FollowUp): boolean {
  return purpose === 'reminder' || purpose === 'no_show'
}

function foreseeObstacle(docket: Docket, followUp: FollowUp): string | null {
  const channel = whyTextInstead(docket, followUp) ? 'sms' : followUp.channel
  const verdict = askGate(docket, { ...followUp, channel })
  return verdict.action === 'skip' ? `As things stand it will not go. ${verdict.reason}` : null
}

function isSwitchedOff({ rules }: Docket, { purpose, byHand }: FollowUp): boolean {
  return !byHand && purpose !== 'by_hand' && purpose !== 'last_text' && !rules[purpose].enabled
}

function handToTeam(docket: Docket, followUp: FollowUp): false {
  const isDue = !followUp.byHand || followUp.nextAt <= docket.now
  if (isDue && !followUp.needsPerson) addStep(docket, followUp, 'Handed to the team to call')
  followUp.needsPerson = isDue
  followUp.wakeAt = isDue ? null : followUp.nextAt
  return false
}

function fallBackToText(docket: Docket, followUp: FollowUp): void {
  const why = whyTextInstead(docket, followUp)
  if (!why) return
  followUp.channel = 'sms'
  addStep(docket, followUp, 'Text chosen', why)
}

function whyTextInstead(docket: Docket, followUp: FollowUp): string | null {
  return canBecomeText(docket, followUp) ? whyNoEmail(docket) : null
}

// The limit is the customer's, so it counts the tries of all their follow-ups.
function hasTryLeft(docket: Docket, followUp: FollowUp): boolean {
  const recent = docket.followUps
    .flatMap(({ triedAt }) => triedAt)
    .filter((at) => happenedWithin(docket, at, DAY_MS))
    .sort()
  const oldestThatCounts = recent.at(-MAX_CALL_TRIES)
  if (!oldestThatCounts) return true
  const note = `Already called ${timesInWords(recent.length)} in 24 hours.`
  if (followUp.byHand) {
    followUp.nextAt = followUp.wakeAt = new Date(Date.parse(oldestThatCounts) + DAY_MS)
    addStep(docket, followUp, 'Put off', note)
  } else giveUpCalling(docket, followUp, note)
  return false
}

function send(docket: Docket, followUp: FollowUp, channel: MessageChannel): void {
  const { contactId, expiresAt } = followUp
  const address = addressOf(docket, followUp)
  if (!address) return
  if (repeatsConfirmation(docket, followUp)) {
    return conclude(docket, followUp, 'not_needed', 'The confirmation has just told them.')
  }
  const id = docket.newId()
  const wording = messageOf(docket, followUp, channel)
  docket.effects.push({
    type: 'send',
    message: { id, kind: 'follow_up', channel, address, contactId, expiresAt, ...wording },
  })
  followUp.messageId = id
  followUp.address = address
  followUp.visitStart = visitOf(docket, followUp)?.start ?? null
  followUp.wakeAt = null
  followUp.attempts += 1
}

function repeatsConfirmation(docket: Docket, reminder: FollowUp): boolean {
  if (reminder.purpose !== 'reminder' || reminder.byHand) return false
  const isItsConfirmation = ({ purpose, appointmentId }: FollowUp) =>
    purpose === 'booked' && appointmentId === reminder.appointmentId
  const isLeaving = pending(docket).some(
    (each) => isItsConfirmation(each) && each.nextAt <= docket.now
  )
  const hasJustLeft = docket.followUps.some(
    (each) =>
      isItsConfirmation(each) &&
      each.status === 'done' &&
      happenedWithin(docket, each.endedAt, FRESH_CONFIRMATION_MS)
  )
  return isLeaving || hasJustLeft
}
