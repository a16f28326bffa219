import { markDeadAddress } from '../consent/dead-addresses.ts'
import type { Scope } from '../db/scope.ts'
import { together } from '../db/together.ts'
import { claimDue, findNextDue, loadSendingBusiness, type Claim, type NextDue } from './claim.ts'
import type { Courier, Departure } from './courier.ts'
import type { Guard } from './faults.ts'
import { lockOutbox } from './lock.ts'
import { loadAllowance } from './rate.ts'
import { recordOutcomes, type Outcomes } from './record.ts'
import { judgeClaims, screenClaims } from './screening.ts'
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
const SORTING_STEP_SEGMENTS = 100
const NONE: Outcomes = new Map()

/** One transaction: records the answers so far and claims the next messages. */
export async function takeTurn(scope: Scope, turn: Turn): Promise<TurnResult> {
  const { courier, ownerId, outcomes, guard } = turn
  const { channel } = courier
  // The database records routine answers while this thread judges the claims.
  const [news, routine] = areRoutine(outcomes) ? [NONE, outcomes] : [outcomes, NONE]
  const [, business, { allowance, room, claims }] = await together(
    lockOutbox(scope),
    loadSendingBusiness(scope),
    claimAfter(news)
  )
  if (!business) return { departures: [] }

  const screen = async (claims: Claim[], alongside = NONE) => {
    const [verdicts] = await together(judgeClaims(scope, courier, claims), record(alongside))
    const screened = await screenClaims(scope, verdicts, { courier, business, room, guard })
    await record(screened.outcomes)
    return { ...screened, priority: claims.at(-1)?.priority ?? PRIORITY.single }
  }

  let step = await screen(claims, routine)
  if (turn.room <= 0) return { departures: [] }
  let isFull = fills(claims, room)
  if (step.outcomes.size > 0 && step.segments === 0 && isFull) {
    const more = await claimDue(scope, { channel, ownerId, segments: SORTING_STEP_SEGMENTS })
    step = await screen(more)
    isFull = fills(more, SORTING_STEP_SEGMENTS)
  }
  const earliest = new Date(scope.now.getTime() + (await allowance.spend(step.segments)))
  const next = isFull
    ? { priority: step.priority, sendAt: earliest }
    : await findNextDue(scope, channel)
  return { departures: step.departures, next }

  async function claimAfter(outcomes: Outcomes) {
    await record(outcomes)
    const allowance = await loadAllowance(scope, courier.perMinute)
    const room = Math.min(turn.room, allowance.segments)
    return { allowance, room, claims: await claimDue(scope, { channel, ownerId, segments: room }) }
  }

  async function record(outcomes: Outcomes): Promise<void> {
    for (const [{ address }, { status, cause, reason }] of outcomes) {
      if (status !== 'failed' || cause !== 'dead_address' || !address || !reason) continue
      await markDeadAddress(scope, channel, address, reason)
    }
    const settled = await recordOutcomes(scope, outcomes)
    if (settled.length > 0) await guard(scope, () => announceSettled(scope, settled))
  }
}

/** Other answers can change what should be claimed, as by pausing a campaign. */
function areRoutine(outcomes: Outcomes): boolean {
  return [...outcomes].every(([{ kind }, { status }]) => kind === 'campaign' && status === 'sent')
}

function fills(claims: Claim[], segments: number): boolean {
  return claims.reduce((sum, claim) => sum + claim.segments, 0) >= segments
}
