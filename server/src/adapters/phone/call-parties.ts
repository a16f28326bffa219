import type { Core } from 'sip.js'
import type { IncomingCall } from './types.ts'

type Parties = Pick<IncomingCall, 'from' | 'dialled' | 'forwardedBy'>

/** Who is calling whom. Carriers put the dialled number in different places. */
export function readParties(invite: Core.IncomingRequestMessage): Parties {
  const inHeader = (name: string) => invite.getHeaders(name).flatMap(numbersIn)
  const target = numbersIn(invite.data.split(' ', 2)[1] ?? '')
  const history = inHeader('history-info')
  const isWithheld =
    /\b(id|user|header)\b/i.test(invite.getHeader('privacy') ?? '') ||
    /\bprivacy=(full|uri)\b/i.test(invite.getHeader('remote-party-id') ?? '') ||
    /^(anonymous|restricted|private)$/i.test(invite.from.uri.user ?? '')
  const [from = null] = [
    ...numbersIn(invite.from.uri.toString()),
    ...inHeader('p-asserted-identity'),
  ]
  const dialled = [...target, ...inHeader('p-called-party-id'), ...history.slice(-1)]
  return {
    from: isWithheld ? null : from,
    dialled: [...new Set([...dialled, ...numbersIn(invite.to.uri.toString())])],
    forwardedBy: [...new Set([...inHeader('diversion'), ...history.slice(0, -1)])],
  }
}

function numbersIn(header: string): string[] {
  const users = header.matchAll(/\b(?:sips?|tel):((?:\+|%2B)?\d[\d().-]{5,24})(?=[@;>]|$)/gi)
  return [...users].map(([, user = '']) => user.replace(/^%2B/i, '+').replace(/[().-]/g, ''))
}
