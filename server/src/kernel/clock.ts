/** Business time. Sign-ins, leases and signatures use real time instead. */
export interface Clock {
  now(): Date
  /** Timers set for a business time are wrong after a jump. Returns the way to stop listening. */
  onJump(listener: () => unknown): () => void
}

export interface AdjustableClock extends Clock {
  /** Resolves once every listener has. */
  setOffsetMs(offsetMs: number): Promise<void>
}

export function createClock(): AdjustableClock {
  const listeners = new Set<() => unknown>()
  let currentOffsetMs = 0
  return {
    now: () => new Date(Date.now() + currentOffsetMs),
    onJump(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async setOffsetMs(offsetMs) {
      currentOffsetMs = offsetMs
      await Promise.all([...listeners].map((listener) => listener()))
    },
  }
}
