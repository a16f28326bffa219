import { MAX_TEXT_SEGMENTS } from '@crm/core/sms-segments'
import { loadGate } from '../consent/gate.ts'
import type { Verdict } from '../consent/verdict.ts'
import type { Scope } from '../db/scope.ts'
import type { Claim, SendingBusiness } from './claim.ts'
import type { Courier, Departure } from './courier.ts'
import { messageLeaving } from './events.ts'
import type { Guard } from './faults.ts'
import type { Outcome, Outcomes } from './record.ts'
import { prepareBody } from './wording.ts'

export interface Screened {
  departures: Departure[]
  /** For claims that do not leave, or leave reworded. */
  outcomes: Outcomes
  segments: number
}

type Verdicts = Map<Claim, Verdict | null>

interface Screening {
  courier: Courier
  business: SendingBusiness
  /** Claims that pass after this many segments have go back to the queue. */
  room: number
  guard: Guard
}

/** Puts each claim through the gate. One without an address has no verdict. */
export async function judgeClaims(
  scope: Scope,
  { channel, otherCountries }: Courier,
  claims: Claim[]
): Promise<Verdicts> {
  if (claims.length === 0) return new Map()
  const addresses = claims.flatMap(({ address }) => address ?? [])
  const gate = await loadGate(scope, channel, addresses, otherCountries)
  return new Map(
    claims.map((claim) => {
      const { kind, address, expiresAt, heedsRecipientZone } = claim
      return [claim, address ? gate({ kind, address, expiresAt, heedsRecipientZone }) : null]
    })
  )
}

/** Decides which claims leave, before they commit. */
export async function screenClaims(
  scope: Scope,
  verdicts: Verdicts,
  { courier, business, room, guard }: Screening
): Promise<Screened> {
  const screened: Screened = { departures: [], outcomes: new Map(), segments: 0 }
  const lack = courier.lacks(business)

  async function screen(claim: Claim, verdict: Verdict | null): Promise<Outcome | undefined> {
    const { kind, address, expiresAt, cancelReason } = claim
    if (cancelReason) return { status: 'skipped', cause: 'cancelled', reason: cancelReason }
    if (!address || !verdict)
      return { status: 'skipped', cause: 'no_address', reason: 'No address on file.' }
    if (verdict.action === 'skip') {
      return { status: 'skipped', cause: verdict.cause, reason: verdict.reason }
    }
    if (lack) return { status: 'failed', cause: 'not_set_up', reason: lack }
    if (verdict.action === 'wait') {
      return { status: 'queued', sendAt: verdict.until, reason: verdict.reason }
    }
    if (screened.segments >= room) return { status: 'queued' }

    const amended = kind === 'campaign' ? undefined : await askFeatures(scope, claim, guard)
    if (amended && amended.status !== 'sending') return amended
    const leaving = amended ? { ...claim, ...amended } : claim
    if (leaving.segments > MAX_TEXT_SEGMENTS) {
      return { status: 'failed', cause: 'refused', reason: 'It is too long for a text.' }
    }
    const validForSec = secondsUntilFirst([verdict.before, expiresAt], scope.now)
    screened.departures.push({ claim: leaving, address, business, validForSec })
    screened.segments += leaving.segments - claim.takenParts.length
    return amended
  }

  for (const [claim, verdict] of verdicts) {
    const outcome = await screen(claim, verdict)
    if (outcome) screened.outcomes.set(claim, outcome)
  }
  return screened
}

async function askFeatures(scope: Scope, claim: Claim, guard: Guard): Promise<Outcome | undefined> {
  let rewording: Outcome | undefined
  let lapse: Outcome | undefined
  const hasWorked = await guard(scope, () =>
    scope.emit(messageLeaving, {
      message: claim,
      reword({ body, subject = claim.subject }) {
        if (claim.takenParts.length > 0) return
        rewording = { status: 'sending', subject, ...prepareBody(claim.channel, body) }
      },
      lapse: (reason) => void (lapse = { status: 'skipped', cause: 'expired', reason }),
    })
  )
  if (!hasWorked) return { status: 'failed', cause: 'refused', reason: 'It could not be prepared.' }
  return lapse ?? rewording
}

function secondsUntilFirst(deadlines: (Date | null)[], now: Date): number | null {
  const times = deadlines.flatMap((deadline) => deadline?.getTime() ?? [])
  return times.length > 0 ? (Math.min(...times) - now.getTime()) / 1000 : null
}
