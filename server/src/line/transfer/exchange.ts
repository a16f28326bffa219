import { randomUUID } from 'node:crypto'
import { Transfer } from '@crm/core/shapes/transfer'
import { and, eq, not } from 'drizzle-orm'
import * as z from 'zod'
import type { CallLeg } from '../../adapters/phone/types.ts'
import { openTopic } from '../../db/topic.ts'
import { calls } from '../../db/schema/calls.ts'
import { ownerIsGone } from '../../db/system/leases.ts'
import { Refusal } from '../../kernel/errors.ts'
import type { SignedInMember } from '../../kernel/route.ts'
import type { Runtime } from '../../runtime.ts'
import { switchboardOf } from '../switchboard.ts'
import { forward } from './bridge.ts'
import { createRemoteLeg } from './remote-leg.ts'

const ANSWER_WAIT_MS = 3000
const NO_ANSWER = 'The server that holds this call did not answer. Try again.'

const Request = z.object({
  id: z.string(),
  action: z.enum(['look', 'accept', 'decline', 'join']),
  callId: z.string(),
  memberId: z.string(),
})
type Request = z.infer<typeof Request>

export type TransferExchange = ReturnType<typeof openTransferExchange>

/**
 * An offer lives in the process that holds its call. Members' requests are taken there from
 * whichever process they reach, and answered with the banner, or null if it is not open to them.
 */
export function openTransferExchange(runtime: Runtime) {
  const { db, lease, log } = runtime
  const requestsFor = (ownerId: string) => openTopic(db, `transfer/${ownerId}`, Request)
  const answerTo = (id: string) => openTopic(db, `transfer/${id}`, Transfer.nullable())

  function carryOut(businessId: string, request: Request, openLeg: () => CallLeg) {
    const { action, callId, memberId } = request
    const offer = switchboardOf(runtime).offers.get(callId)
    if (offer?.businessId !== businessId || !offer.banner || !offer.isOpenTo(memberId)) return null
    if (action === 'accept') offer.reserve(memberId)
    if (action === 'decline') offer.decline(memberId)
    if (action === 'join') offer.close({ leg: openLeg(), memberId, number: null })
    return offer.banner
  }

  requestsFor(lease.ownerId).listen((businessId, request) => {
    const openLeg = () => createRemoteLeg(runtime, businessId, request.id, 'call')
    answerTo(request.id)
      .send(businessId, carryOut(businessId, request, openLeg))
      .catch((err: unknown) => log.warn({ err }, 'Another process was not answered'))
  })

  async function askOwner(ownerId: string, businessId: string, request: Request) {
    let stopListening = () => {}
    let timer: NodeJS.Timeout | undefined
    return new Promise<Transfer | null>((resolve, reject) => {
      stopListening = answerTo(request.id).listen((_, banner) => resolve(banner))
      timer = setTimeout(() => reject(new Refusal('unavailable', NO_ANSWER)), ANSWER_WAIT_MS)
      requestsFor(ownerId).send(businessId, request).catch(reject)
    }).finally(() => {
      clearTimeout(timer)
      stopListening()
    })
  }

  function liveCalls(businessId: string) {
    return db.inBusiness(businessId, ({ tx }) =>
      tx
        .select({ callId: calls.id, ownerId: calls.ownerId })
        .from(calls)
        .where(and(eq(calls.status, 'live'), not(ownerIsGone(calls.ownerId))))
        .orderBy(calls.startedAt)
    )
  }

  async function ask(
    { businessId, memberId }: SignedInMember,
    { callId, ownerId }: { callId: string; ownerId: string | null },
    action: Request['action'],
    openLeg = noLeg
  ): Promise<Transfer | null> {
    const request = { id: randomUUID(), action, callId, memberId }
    if (!ownerId || ownerId === lease.ownerId) return carryOut(businessId, request, openLeg)
    if (action !== 'join') return askOwner(ownerId, businessId, request)

    const remote = createRemoteLeg(runtime, businessId, request.id, 'app')
    const banner = await askOwner(ownerId, businessId, request).catch(() => null)
    if (banner) splice(remote, openLeg())
    else remote.hangUp()
    return banner
  }

  return {
    async list(actor: SignedInMember): Promise<Transfer[]> {
      const live = await liveCalls(actor.businessId)
      const banners = live.map((call) => ask(actor, call, 'look').catch(() => null))
      return (await Promise.all(banners)).filter((banner) => banner !== null)
    },
    /** `openLeg` gives the member's audio, and is called only when they win a `join`. */
    async act(
      actor: SignedInMember,
      callId: string | null,
      action: Request['action'],
      openLeg?: () => CallLeg
    ): Promise<Transfer | null> {
      const call = (await liveCalls(actor.businessId)).find((live) => live.callId === callId)
      return call ? ask(actor, call, action, openLeg) : null
    },
  }

  function splice(remote: CallLeg, member: CallLeg): void {
    forward(remote, member)
    forward(member, remote)
    void remote.ended.then(member.hangUp)
    void member.ended.then(remote.hangUp)
    // A process that is asked to stop waits for this call too.
    const switchboard = switchboardOf(runtime)
    switchboard.hangUpAtStop(member)
    void switchboard.occupy(member.ended)
  }
}

function noLeg(): CallLeg {
  throw new Error('Joining a call takes audio')
}
