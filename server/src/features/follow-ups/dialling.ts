import { setTimeout as sleep } from 'node:timers/promises'
import type { Scope } from '../../db/scope.ts'
import { abandonedTries, alarmsToRing, followUpsToWake } from '../../db/system/follow-ups.ts'
import { startDueLoop } from '../../kernel/due-loop.ts'
import type { Runtime } from '../../runtime.ts'
import { claimCallBack, claimRingRound, reportRingRound, reportTry } from './dial-claims.ts'
import type { Dialler, TryReport } from './dial-jobs.ts'
import { earliest, workThrough } from './due-work.ts'
import { WAKE_SIGNAL } from './rules.ts'

const MAX_ALARMS_AT_ONCE = 20
const WHILE_BUSY_MS = 1000
const REPORT_AGAIN_MS = 1000
const CUT_OFF: TryReport = { kind: 'failed', reason: 'The call was cut off.', permanent: false }

/** Places each call-back and urgent ring when it is due, and records how it went. */
export function startDialling(runtime: Runtime, dialler: Dialler): { stop(): Promise<void> } {
  const { db, clock, log, lease } = runtime
  const stopping = new AbortController()
  const underWay = new Set<Promise<void>>()

  async function pass(): Promise<Date | null> {
    const nextAlarm = await ringAlarms()
    for (const held of await db.system(abandonedTries())) {
      await db.inBusiness(held.businessId, (scope) => reportTry(runtime, scope, held, CUT_OFF))
    }
    return earliest(nextAlarm, await placeCallBacks())
  }

  async function ringAlarms(): Promise<Date | null> {
    const alarms = await db.system(alarmsToRing(MAX_ALARMS_AT_ONCE))
    return workThrough(runtime, alarms, async ({ businessId, id }) => {
      const job = await db.inBusiness(businessId, (scope) => claimRingRound(runtime, scope, id))
      if (!job) return
      follow(businessId, dialler.ringTeam(job, stopping.signal), null, (scope, pressedBy) =>
        reportRingRound(runtime, scope, id, pressedBy)
      )
    })
  }

  async function placeCallBacks(): Promise<Date | null> {
    const freeLines = dialler.freeLines()
    if (freeLines <= 0) return new Date(clock.now().getTime() + WHILE_BUSY_MS)
    const callBacks = await db.system(followUpsToWake('call_backs', freeLines))
    return workThrough(runtime, callBacks, async (due) => {
      const job = await db.inBusiness(due.businessId, (scope) => claimCallBack(runtime, scope, due))
      if (!job) return
      follow(due.businessId, dialler.callBack(job, stopping.signal), CUT_OFF, (scope, report) =>
        reportTry(runtime, scope, due, report)
      )
    })
  }

  function follow<Report>(
    businessId: string,
    call: Promise<Report>,
    ifBroken: Report,
    save: (scope: Scope, report: Report) => Promise<void>
  ): void {
    async function finish(): Promise<void> {
      const report = await call.catch((err: unknown) => {
        log.error({ err }, 'An outgoing call broke off')
        return ifBroken
      })
      // The row stays this process's until the report is in. After a stop, recovery takes it.
      do {
        try {
          return await db.inBusiness(businessId, (scope) => save(scope, report))
        } catch (err) {
          log.error({ err }, 'How an outgoing call went could not be saved')
          await sleep(REPORT_AGAIN_MS)
        }
      } while (!stopping.signal.aborted)
    }
    const finished = finish().finally(() => {
      underWay.delete(finished)
      void loop.wake()
    })
    underWay.add(finished)
  }

  const loop = startDueLoop({ name: 'dialling', clock, log, pass })
  const stopListening = db.onSignal(WAKE_SIGNAL, () => void loop.wake())
  lease.onOwnerLost(loop.wake)
  return {
    async stop() {
      stopListening()
      await loop.stop()
      stopping.abort()
      await Promise.all(underWay)
    },
  }
}
