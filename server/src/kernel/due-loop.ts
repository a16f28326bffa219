import type { Clock } from './clock.ts'
import type { Log } from './log.ts'

const DEFAULT_SWEEP_MS = 15_000
const AFTER_FAULT_MS = 1000

export interface DueLoop {
  /** Resolves after a pass that began no earlier than this call. */
  wake(): Promise<void>
  stop(): Promise<void>
}

interface DueLoopOptions {
  name: string
  clock: Clock
  log: Log
  /** Does what is due, and answers with the business time at which more will be. */
  pass: () => Promise<Date | null | void>
  /** The longest sleep: the safety net for a wake-up that never came. */
  sweepMs?: number
}

/** Runs one pass at a time: now, when woken, when the clock jumps and when the next thing is due. */
export function startDueLoop(options: DueLoopOptions): DueLoop {
  const { name, clock, log, pass, sweepMs = DEFAULT_SWEEP_MS } = options
  let timer: NodeJS.Timeout | undefined
  let latest = Promise.resolve()
  let isQueued = false
  let isStopped = false

  function wake(): Promise<void> {
    if (!isQueued) latest = latest.then(runPass)
    isQueued = true
    return latest
  }

  async function runPass(): Promise<void> {
    isQueued = false
    clearTimeout(timer)
    if (isStopped) return
    const sleepMs = await pass().then(
      (nextDue) => (nextDue ? nextDue.getTime() - clock.now().getTime() : sweepMs),
      (err: unknown) => {
        log.error({ err, loop: name }, 'Background work failed and will be tried again')
        return AFTER_FAULT_MS
      }
    )
    if (!isStopped) timer = setTimeout(() => void wake(), Math.max(1, Math.min(sleepMs, sweepMs)))
  }

  const stopListening = clock.onJump(wake)
  void wake()
  return {
    wake,
    async stop() {
      isStopped = true
      stopListening()
      clearTimeout(timer)
      await latest
    },
  }
}
