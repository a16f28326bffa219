import { CALL_REFUSED } from '@crm/core/shapes/call-audio'
import { Acknowledged, ById, pageOf } from '@crm/core/shapes/common'
import { Transfer, TRANSFER_AUDIO_PATH } from '@crm/core/shapes/transfer'
import { getCall } from '../../features/calls/lifecycle.ts'
import { Refusal } from '../../kernel/errors.ts'
import { route, type Route, type SignedInMember, type SocketRoute } from '../../kernel/route.ts'
import type { Runtime } from '../../runtime.ts'
import { switchboardOf } from '../switchboard.ts'
import { createSocketLeg } from '../voice/socket-leg.ts'

const GONE = 'Someone else has taken this call, or the caller is no longer waiting.'

export function transferRoutes(runtime: Runtime): Route[] {
  const checkCall = ({ businessId }: SignedInMember, id: string) =>
    runtime.db.inBusiness(businessId, (scope) => getCall(scope, id))
  return [
    route({
      method: 'get',
      path: '/api/transfers',
      summary: 'List the callers who are waiting for a person',
      access: 'member',
      answer: pageOf(Transfer),
      handle: ({ actor }) => ({
        items: openOffers(runtime, actor).map(({ banner }) => banner),
        nextCursor: null,
      }),
    }),
    route({
      method: 'post',
      path: '/api/calls/:id/transfer/accept',
      summary: `Take a waiting caller, then join within 15 seconds at ${TRANSFER_AUDIO_PATH}`,
      access: 'member',
      params: ById,
      answer: Transfer,
      async handle({ actor, params }) {
        await checkCall(actor, params.id)
        const open = openOffer(runtime, actor, params.id)
        if (!open) throw new Refusal('conflict', GONE)
        open.offer.reserve(actor.memberId)
        return open.banner
      },
    }),
    route({
      method: 'post',
      path: '/api/calls/:id/transfer/decline',
      summary: 'Leave a waiting caller to the rest of the team',
      access: 'member',
      params: ById,
      answer: Acknowledged,
      async handle({ actor, params }) {
        await checkCall(actor, params.id)
        openOffer(runtime, actor, params.id)?.offer.decline(actor.memberId)
        return { ok: true } as const
      },
    }),
  ]
}

export function transferSocket(runtime: Runtime): SocketRoute {
  return {
    path: TRANSFER_AUDIO_PATH,
    open(socket, actor, query) {
      const open = openOffer(runtime, actor, query.get('callId'))
      if (!open) return socket.close(CALL_REFUSED, GONE)
      open.offer.close({ leg: createSocketLeg(socket), memberId: actor.memberId, number: null })
    },
  }
}

function openOffers(runtime: Runtime, { businessId, memberId }: SignedInMember) {
  return [...switchboardOf(runtime).offers.values()].flatMap((offer) =>
    offer.banner && offer.businessId === businessId && offer.isOpenTo(memberId)
      ? [{ offer, banner: offer.banner }]
      : []
  )
}

function openOffer(runtime: Runtime, actor: SignedInMember, callId: string | null) {
  return openOffers(runtime, actor).find(({ banner }) => banner.callId === callId)
}
