import { markDeadAddress } from '../consent/dead-addresses.ts'
import type { Scope } from '../db/scope.ts'
import { claimDue, findNextDue, loadSendingBusiness, type NextDue } from './claim.ts'
import type { Courier, Departure } from './courier.ts'
import type { Guard } from './faults.ts'
import { lockOutbox } from './lock.ts'
import { loadAllowance } from './rate.ts'
import { recordOutcomes, type Outcomes } from './record.ts'
import { screenClaims } from './screening.ts'
import { announceSettled } from './settle.ts'
import { PRIORITY } from './wake.ts'

export interface Turn {
  courier: Courier
  ownerId: string
  outcomes: Outcomes
  /** How many segments may be claimed. */
  room: number
  guard: Guard
}

export interface TurnResult {
  departures: Departure[]
  /** When to come back for more. Absent when nothing is queued or nothing was to be claimed. */
  next?: NextDue
}

// When the gate turns a whole claim back, as at night, the rest is sorted in larger steps.
const SORTING_STEP_SEGMENTS = 250

/** One transaction: records the answers so far and claims the next messages. */
export async function takeTurn(scope: Scope, turn: Turn): Promise<TurnResult> {
  const { courier, ownerId, guard } = turn
  const { channel } = courier
  await lockOutbox(scope)
  const business = await loadSendingBusiness(scope)
  await record(turn.outcomes)
  if (!business || turn.room <= 0) return { departures: [] }

  const allowance = await loadAllowance(scope, courier.perMinute)
  const room = Math.min(turn.room, allowance.segments)

  const claimAndScreen = async (segments: number) => {
    const claims = segments > 0 ? await claimDue(scope, { channel, ownerId, segments }) : []
    const screened = await screenClaims(scope, claims, { courier, business, room, guard })
    await record(screened.outcomes)
    const isFull = claims.reduce((sum, claim) => sum + claim.segments, 0) >= segments
    return { ...screened, isFull, priority: claims.at(-1)?.priority ?? PRIORITY.single }
  }

  let step = await claimAndScreen(room)
  if (step.outcomes.size > 0 && step.segments === 0 && step.isFull) {
    step = await claimAndScreen(SORTING_STEP_SEGMENTS)
  }
  const earliest = new Date(scope.now.getTime() + (await allowance.spend(step.segments)))
  const next = step.isFull
    ? { priority: step.priority, sendAt: earliest }
    : await findNextDue(scope, channel)
  return { departures: step.departures, next }

  async function record(outcomes: Outcomes): Promise<void> {
    for (const [{ address }, { status, cause, reason }] of outcomes) {
      if (status !== 'failed' || cause !== 'dead_address' || !address || !reason) continue
      await markDeadAddress(scope, channel, address, reason)
    }
    const settled = await recordOutcomes(scope, outcomes)
    await guard(scope, () => announceSettled(scope, settled))
  }
}
