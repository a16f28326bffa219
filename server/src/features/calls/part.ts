import { Id } from '@crm/core/shapes/common'
import { eq } from 'drizzle-orm'
import * as z from 'zod'
import { calls } from '../../db/schema/calls.ts'
import { startDueLoop, type DueLoop } from '../../kernel/due-loop.ts'
import type { Part, Runtime } from '../../runtime.ts'
import { dealCreatedFromCall } from '../deals/pipeline.ts'
import { callEnded } from './lifecycle.ts'
import { processCall } from './processing.ts'
import { callRecovery } from './recovery.ts'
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

  const pass = callRecovery(runtime, processing)
  let recovery: DueLoop | undefined
  lease.onOwnerLost(() => recovery?.wake())
  return {
    routes: callRoutes(runtime, processing),
    start() {
      recovery = startDueLoop({ name: 'call recovery', clock, log, pass })
    },
    stop: () => recovery?.stop(),
  }
}
