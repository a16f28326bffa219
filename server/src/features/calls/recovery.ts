import type { JobQueue } from '../../db/jobs.ts'
import { adoptAbandonedCalls, unfinishedCalls } from '../../db/system/calls.ts'
import type { Runtime } from '../../runtime.ts'
import { callEnded, callStarted, endCall } from './lifecycle.ts'
import type { CallKey } from './processing.ts'

/**
 * A pass that finishes the calls of dead processes, and this one's own when the database went
 * down between a commit and its answer, or took a job with it.
 */
export function callRecovery({ db, lease }: Runtime, processing: JobQueue<CallKey>) {
  const onTheLine = new Set<string>()
  db.events.on(callStarted, (scope, { id, ownerId }) => {
    if (ownerId === lease.ownerId) scope.afterCommit(() => onTheLine.add(id))
  })
  db.events.on(callEnded, (scope, { id }) => scope.afterCommit(() => onTheLine.delete(id)))
  let seenBefore = new Set<string>()

  return async (): Promise<void> => {
    const adopted = await db.system(adoptAbandonedCalls(lease.ownerId))
    const overdue = new Set([...seenBefore, ...adopted])
    const unattended = (await db.system(unfinishedCalls(lease.ownerId))).filter(
      ({ callId, status }) => status !== 'live' || !onTheLine.has(callId)
    )
    seenBefore = new Set(unattended.map(({ callId }) => callId))
    for (const { businessId, callId, status } of unattended) {
      if (!overdue.has(callId)) continue
      if (status === 'live') await db.inBusiness(businessId, (scope) => endCall(scope, callId))
      else await processing.add({ businessId, callId })
    }
  }
}
