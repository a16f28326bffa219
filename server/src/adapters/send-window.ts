import type { SendResult, Transport } from './transport.ts'

export interface SendWindow extends Pick<Transport<never>, 'window' | 'obstacle' | 'onReady'> {
  run(transmit: () => Promise<SendResult>, startWithinMs: number): Promise<SendResult>
  open(): void
  /** Hands back what is waiting. With `forMs` it opens again by itself. */
  close(reason: string, forMs?: number): void
}

interface Waiting {
  transmit: () => Promise<SendResult>
  resolve: (result: SendResult) => void
  timer: NodeJS.Timeout
}

// Filling a wide window in one go would keep the database's answers, and live audio, waiting.
const STARTS_PER_TICK = 25

/** Keeps at most `size` sends on the wire, in order, and the rest waiting for a bounded time. */
export function createSendWindow(size: number): SendWindow {
  const waiting = new Set<Waiting>()
  const listeners: (() => void)[] = []
  let onWire = 0
  let startedThisTick = 0
  let obstacle: string | null = null
  let reopening: NodeJS.Timeout | undefined

  function startWaiting(): void {
    for (const entry of waiting) {
      if (onWire >= size || startedThisTick >= STARTS_PER_TICK) return
      if (startedThisTick === 0) setImmediate(startAfresh)
      startedThisTick += 1
      leaveLine(entry)
      void occupy(entry)
    }
  }

  function startAfresh(): void {
    startedThisTick = 0
    startWaiting()
  }

  async function occupy({ transmit, resolve }: Waiting): Promise<void> {
    onWire += 1
    resolve(await transmit())
    onWire -= 1
    startWaiting()
  }

  function leaveLine(entry: Waiting): void {
    waiting.delete(entry)
    clearTimeout(entry.timer)
  }

  function handBack(entry: Waiting, reason: string): void {
    leaveLine(entry)
    entry.resolve({ kind: 'retry', reason, tried: false })
  }

  function open(): void {
    clearTimeout(reopening)
    obstacle = null
    for (const listener of listeners) listener()
  }

  return {
    window: size,
    obstacle: () => obstacle,
    onReady: (listener) => void listeners.push(listener),
    open,
    close(reason, forMs) {
      obstacle = reason
      clearTimeout(reopening)
      if (forMs !== undefined) reopening = setTimeout(open, forMs).unref()
      for (const entry of waiting) handBack(entry, reason)
    },
    run(transmit, startWithinMs) {
      if (obstacle) return Promise.resolve({ kind: 'retry', reason: obstacle, tried: false })
      return new Promise((resolve) => {
        const timer = setTimeout(() => handBack(entry, 'Waiting for its turn.'), startWithinMs)
        const entry = { transmit, resolve, timer }
        waiting.add(entry)
        startWaiting()
      })
    },
  }
}
