import { MAX_CALL_TRIES } from '@crm/core/shapes/follow-up'
import { addMinutes } from '@crm/core/time'
import type { TryReport } from '../dial-jobs.ts'
import {
  addStep,
  callOff,
  conclude,
  isChase,
  pending,
  type Docket,
  type FollowUp,
} from './docket.ts'
import { addressOf, askGate, giveUpCalling, review } from './review.ts'
import { release, settleTasks } from './tasks.ts'
import { timesInWords } from './wording.ts'

const GAPS_MIN = [20, 120]
const GAP_AFTER_BUSY_MIN = 10
const OWN_CALL_HOLD_MIN = 30
const GAP_AFTER_OWN_CALL_MIN = 10

/** Claims a try for this process and answers with the number to dial, if the gate lets it go now. */
export function beginTry(
  docket: Docket,
  followUp: FollowUp,
  { ownerId, isOnTheLine }: { ownerId: string; isOnTheLine: boolean }
): string | null {
  if (!review(docket, followUp)) return null
  if (isOnTheLine || docket.followUps.some((each) => each.ownerId)) {
    followUp.nextAt = addMinutes(docket.now, 1)
    return null
  }
  followUp.ownerId = ownerId
  followUp.address = addressOf(docket, followUp)
  followUp.wakeAt = null
  followUp.requestedAt = null
  followUp.attempts += 1
  followUp.triedAt.push(docket.now.toISOString())
  return followUp.address
}

export function endTry(docket: Docket, followUp: FollowUp, report: TryReport): void {
  if (!followUp.ownerId) return
  followUp.ownerId = null
  if (followUp.status !== 'pending') return
  if (report.kind === 'reached') return conclude(docket, followUp, 'reached', 'Reached them.')

  const { attempts } = followUp
  const isHopeless = report.kind === 'failed' && report.permanent
  followUp.leftMessage ||= report.kind === 'machine' && report.leftMessage
  followUp.note = describeTry(report)
  addStep(docket, followUp, `Try ${attempts} of ${MAX_CALL_TRIES}`, followUp.note)
  const verdict = askGate(docket, followUp)
  if (verdict.action === 'skip' && verdict.cause === 'opted_out') {
    conclude(
      docket,
      followUp,
      'unreached',
      `Called back ${timesInWords(attempts)}. ${verdict.reason}`
    )
  } else if (isHopeless) giveUpCalling(docket, followUp, followUp.note)
  else if (attempts >= MAX_CALL_TRIES) {
    giveUpCalling(docket, followUp, `Called back ${timesInWords(attempts)}.`)
  } else {
    const gapMin = report.kind === 'busy' ? GAP_AFTER_BUSY_MIN : GAPS_MIN[attempts - 1]
    followUp.nextAt = addMinutes(docket.now, gapMin ?? GAP_AFTER_BUSY_MIN)
  }
}

/** The assistant's call ended with the customer having spoken. */
export function markReached(docket: Docket): void {
  for (const followUp of pending(docket)) endTry(docket, followUp, { kind: 'reached' })
}

/** A member is dialling from their own phone, so the assistant stands back. */
export function beginOwnCall(docket: Docket, memberName: string): void {
  for (const followUp of pending(docket).filter(isForACall)) {
    followUp.heldUntil = addMinutes(docket.now, OWN_CALL_HOLD_MIN)
    addStep(docket, followUp, `${memberName} called them`)
  }
}

/** The answer may come days late, so it settles nothing that arose after the call. */
export function endOwnCall(
  docket: Docket,
  memberName: string,
  { gotThrough, startedAt }: { gotThrough: boolean; startedAt: Date }
): void {
  if (!gotThrough) {
    for (const followUp of pending(docket).filter(({ heldUntil }) => heldUntil)) {
      followUp.heldUntil = addMinutes(docket.now, GAP_AFTER_OWN_CALL_MIN)
      addStep(docket, followUp, `${memberName} did not get through`)
    }
    return
  }
  const how = `${memberName} got through.`
  const overAt = addMinutes(startedAt, OWN_CALL_HOLD_MIN)
  for (const followUp of docket.followUps.filter(({ createdAt }) => createdAt <= overAt)) {
    if (isForACall(followUp)) callOff(docket, followUp, 'reached', how)
    release(docket, followUp, how)
  }
  settleTasks(
    docket,
    ({ kind, createdAt }) => ['message', 'reply', 'cancel'].includes(kind) && createdAt <= overAt
  )
}

function isForACall(followUp: FollowUp): boolean {
  return isChase(followUp) || followUp.needsPerson
}

function describeTry(report: TryReport): string {
  if (report.kind === 'failed') return report.reason
  if (report.kind !== 'machine') return report.kind === 'busy' ? 'The line was busy.' : 'No answer.'
  return report.leftMessage ? 'Left a message on their voicemail.' : 'Their voicemail answered.'
}
