import { Id } from '@crm/core/shapes/common'
import { eq } from 'drizzle-orm'
import { z } from 'zod'
import { calls } from '../../db/schema/calls.ts'
import { adoptAbandonedCalls } from '../../db/system/calls.ts'
import { startDueLoop, type DueLoop } from '../../kernel/due-loop.ts'
import type { Part, Runtime } from '../../runtime.ts'
import { dealCreatedFromCall } from '../deals/pipeline.ts'
import { callEnded, endCall } from './lifecycle.ts'
import { processCall } from './processing.ts'
import { callRoutes } from './routes.ts'

export function callsPart(runtime: Runtime): Part {
  const { db, jobs, lease, clock, log } = runtime
  const processing = jobs.define('process-call', z.object({ businessId: Id, callId: Id }), (key) =>
    processCall(runtime, key)
  )
  db.events.on(callEnded, (scope, { businessId, id }) =>
    scope.afterCommit(() => processing.add({ businessId, callId: id }))
  )
  db.events.on(dealCreatedFromCall, ({ tx }, { dealId, callId }) =>
    tx.update(calls).set({ dealId }).where(eq(calls.id, callId))
  )

  // Kept between passes, so that a pass that fails half-way loses none.
  const adopted: Awaited<ReturnType<typeof adopt>> = []
  const adopt = () => db.system(adoptAbandonedCalls(lease.ownerId))

  async function recoverAbandonedCalls(): Promise<void> {
    adopted.push(...(await adopt()))
    for (const call of [...adopted]) {
      const { businessId, callId } = call
      if (call.status === 'live') await db.inBusiness(businessId, (scope) => endCall(scope, callId))
      else await processing.add({ businessId, callId })
      adopted.shift()
    }
  }

  let recovery: DueLoop | undefined
  lease.onOwnerLost(() => recovery?.wake())
  return {
    routes: callRoutes(runtime, processing),
    start() {
      recovery = startDueLoop({ name: 'call recovery', clock, log, pass: recoverAbandonedCalls })
    },
    stop: () => recovery?.stop(),
  }
}
