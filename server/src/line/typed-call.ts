import { randomUUID } from 'node:crypto'
import { createInboundDialogue } from '../assistant/inbound-dialogue.ts'
import { startCall } from '../features/calls/lifecycle.ts'
import type { Runtime } from '../runtime.ts'
import type { CallerChannel } from './caller-channel.ts'
import { conductCall } from './conduct-call.ts'

interface TypedCall {
  businessId: string
  from: string
  to: string
  says: readonly string[]
}

/** One line a turn through the real dialogue, then the caller hangs up. Answers the call's id. */
export async function takeTypedCall(runtime: Runtime, typed: TypedCall): Promise<string> {
  const { businessId, from, to, says } = typed
  const call = await runtime.db.inBusiness(businessId, (scope) =>
    startCall(scope, {
      direction: 'in',
      from,
      to,
      telephonyCallId: `typed-${randomUUID()}`,
      ownerId: runtime.lease.ownerId,
    })
  )
  await conductCall(runtime, call, await createInboundDialogue(runtime, call), typedChannel(says))
  return call.id
}

function typedChannel(says: readonly string[]): CallerChannel {
  const remaining = says.map((line) => line.trim())
  return {
    async ask() {
      const text = remaining.shift()
      if (text === undefined) return { kind: 'hung_up' }
      return text ? { kind: 'speech', text } : { kind: 'silence' }
    },
    async tell() {},
  }
}
