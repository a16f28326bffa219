import type { Core } from 'sip.js'
import { readParties } from './call-parties.ts'
import { readDescription } from './sdp.ts'
import type { SipAgent } from './sip-agent.ts'
import { createSipCall } from './sip-call.ts'
import type { IncomingCall, PhoneLeg } from './types.ts'

const REFUSAL_STATUS = { unknown_number: 404, busy: 486, unavailable: 480 } as const
const MAX_RINGING_MS = 90_000

/** Starts ringing. Null when the request was refused as malformed. */
export function receiveInvite(
  agent: SipAgent,
  request: Core.IncomingInviteRequest
): IncomingCall<PhoneLeg> | null {
  const { message } = request
  const required = message.getHeader('require')
  if (required) {
    request.reject({ statusCode: 420, extraHeaders: [`Unsupported: ${required}`] })
    return null
  }
  try {
    request.progress({ statusCode: 180 }).session.delegate = {
      onBye(bye) {
        bye.accept()
        reject(487)
      },
    }
  } catch {
    request.reject({ statusCode: 400 })
    return null
  }

  const giveUp = () => reject(REFUSAL_STATUS.unavailable)
  const timer = setTimeout(giveUp, MAX_RINGING_MS)
  agent.calls.add(giveUp)
  request.delegate = { onCancel: () => reject(487) }

  /** False when the call had already been answered, refused or cancelled. */
  function stopRinging(): boolean {
    clearTimeout(timer)
    return agent.calls.delete(giveUp)
  }

  function reject(statusCode: number): null {
    if (stopRinging()) request.reject({ statusCode })
    return null
  }

  return {
    id: message.callId,
    ...readParties(message),
    refuse: (reason) => reject(REFUSAL_STATUS[reason]),
    async answer() {
      const remote = readDescription(message.body)
      if (message.body && !remote) return reject(488)
      const socket = await agent.openMediaSocket().catch(() => null)
      if (!socket) return reject(REFUSAL_STATUS.busy)
      const call = createSipCall(agent, socket)
      if (!stopRinging()) {
        call.abandon()
        return null
      }
      const body = remote ? call.answer(remote) : call.offer()
      return call.connect(request.accept({ statusCode: 200, body }).session)
    },
  }
}
