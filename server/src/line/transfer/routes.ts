import { CALL_REFUSED } from '@crm/core/shapes/call-audio'
import { Acknowledged, ById, pageOf } from '@crm/core/shapes/common'
import { Transfer, TRANSFER_AUDIO_PATH } from '@crm/core/shapes/transfer'
import { getCall } from '../../features/calls/lifecycle.ts'
import { Refusal } from '../../kernel/errors.ts'
import { route, type Route, type SignedInMember, type SocketRoute } from '../../kernel/route.ts'
import type { Runtime } from '../../runtime.ts'
import { createSocketLeg } from '../voice/socket-leg.ts'
import type { TransferExchange } from './exchange.ts'

const GONE = 'Someone else has taken this call, or the caller is no longer waiting.'

export function transferRoutes(runtime: Runtime, exchange: TransferExchange): Route[] {
  const checkCall = ({ businessId }: SignedInMember, id: string) =>
    runtime.db.inBusiness(businessId, (scope) => getCall(scope, id))
  return [
    route({
      method: 'get',
      path: '/api/transfers',
      summary: 'List the callers who are waiting for a person',
      access: 'member',
      answer: pageOf(Transfer),
      handle: async ({ actor }) => ({ items: await exchange.list(actor), nextCursor: null }),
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
        const banner = await exchange.act(actor, params.id, 'accept')
        if (!banner) throw new Refusal('conflict', GONE)
        return banner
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
        await exchange.act(actor, params.id, 'decline')
        return { ok: true } as const
      },
    }),
  ]
}

export function transferSocket(exchange: TransferExchange): SocketRoute {
  return {
    path: TRANSFER_AUDIO_PATH,
    async open(socket, actor, query) {
      const openLeg = () => createSocketLeg(socket)
      const isJoined = await exchange.act(actor, query.get('callId'), 'join', openLeg)
      if (!isJoined) socket.close(CALL_REFUSED, GONE)
    },
  }
}
