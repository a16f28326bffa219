import { contactLabel } from '@crm/core/names'
import { WITHHELD } from '@crm/core/shapes/call'
import type { Transfer } from '@crm/core/shapes/transfer'
import { silence, tone } from '../../adapters/phone/audio.ts'
import type { CallLeg } from '../../adapters/phone/types.ts'
import { joinSamples } from '../../adapters/speech/samples.ts'
import type { Scope } from '../../db/scope.ts'
import { listMembers } from '../../features/accounts/members.ts'
import { findContactByAddress } from '../../features/contacts/lookup.ts'
import type { LiveCall } from '../live-call.ts'
import { ringMember } from '../ring-team.ts'
import { switchboardOf } from '../switchboard.ts'
import { bridgeCall } from './bridge.ts'
import { TransferOffer } from './offer.ts'

const MAX_SUMMARY_LENGTH = 500
const RINGING_TONE = joinSamples([tone([440, 480], 2000), silence(4000)])

/** Finds a person while `announce` is said, and stays with the two until they are done. */
export async function transferCall(
  call: LiveCall,
  announce: () => Promise<void>
): Promise<'transferred' | 'unanswered'> {
  const { runtime, row, leg } = call
  const { offers } = switchboardOf(runtime)
  const offer = new TransferOffer(row.businessId, () => tellApps(call))
  offers.set(row.id, offer)
  void leg?.ended.then(() => offer.close(null))

  const waiting = announce().then(() => (leg ? ringInCallersEar(leg, offer) : undefined))
  try {
    await Promise.all([waiting, seekTaker(call, offer)])
  } catch (error) {
    offer.close(null)
    runtime.log.error({ err: error, callId: row.id }, 'A transfer failed')
  } finally {
    offers.delete(row.id)
  }

  const taker = await offer.closed
  if (!taker) return 'unanswered'
  // A visit booked earlier in the call still needs its confirmation.
  const outcome = call.findings.outcome === 'booked' ? 'booked' : 'transferred'
  if (!leg?.isEnded && !taker.leg.isEnded) {
    const findings = { ...call.findings, outcome } as const
    call.update({ findings, handledBy: 'member', memberId: taker.memberId })
    if (leg) await bridgeCall(call, leg, taker.leg)
    taker.leg.hangUp()
    return 'transferred'
  }
  taker.leg.hangUp()
  return 'unanswered'
}

async function seekTaker(call: LiveCall, offer: TransferOffer): Promise<void> {
  const { runtime, business, leg } = call
  const { name, phoneNumber: from, transferNumbers } = business
  const { team, banner } = await runtime.db.inBusiness(business.id, async (scope) => ({
    team: await listMembers(scope),
    banner: await describeCaller(scope, call),
  }))
  offer.team = team
  // Nobody can join a typed call.
  if (leg) offer.banner = banner
  tellApps(call)
  const appsTime = AbortSignal.timeout(runtime.settings.TRANSFER_RING_SECONDS * 1000)
  const say = [`A call for ${name}, from ${banner.caller}.`, 'Press 1 to take it.']

  for (const to of transferNumbers) {
    await offer.waitUntil(() => !offer.isReserved)
    const signal = offer.isClosed || to === call.customerNumber ? null : offer.beginRing(to)
    if (!signal || !from) continue
    const taken = await ringMember(runtime, { from, to, business, say, signal })
    if (taken) offer.close({ leg: taken, memberId: offer.ownerOf(to), number: to })
  }
  // The apps get a full turn even when the phones are busy at once, or there are none.
  if (leg) await offer.waitUntil(() => offer.isDeclinedByAll, appsTime)
  await offer.waitUntil(() => !offer.isReserved)
  offer.close(null)
}

async function ringInCallersEar(leg: CallLeg, offer: TransferOffer): Promise<void> {
  while (!offer.isClosed && !leg.isEnded) await Promise.race([leg.play(RINGING_TONE), offer.closed])
  leg.stopPlaying()
}

async function describeCaller(scope: Scope, call: LiveCall): Promise<Transfer> {
  const { callerName, need, message, urgent = false } = call.findings
  const phone = call.customerNumber === WITHHELD ? null : call.customerNumber
  const contact = phone ? await findContactByAddress(scope, 'sms', phone) : undefined
  const given = { firstName: callerName?.first ?? '', lastName: callerName?.last, phone }
  const named = contact?.firstName ? contact : given
  const lastWords = call.transcript.findLast(({ speaker }) => speaker === 'caller')?.text
  return {
    callId: call.row.id,
    caller: named.firstName || phone ? contactLabel(named) : 'Withheld number',
    summary: (need ?? message ?? lastWords ?? 'Asked for a person.').slice(0, MAX_SUMMARY_LENGTH),
    urgent,
  }
}

function tellApps({ runtime: { db, log }, row }: LiveCall): void {
  db.inBusiness(row.businessId, (scope) => scope.signal('changed', 'transfers')).catch(
    (err: unknown) => log.warn({ err }, 'The apps were not told of a transfer')
  )
}
