/** Business time. Sign-ins, leases and signatures use real time instead. */
export interface Clock {
  now(): Date
  /** Timers set for a business time are wrong after a jump. Returns the way to stop listening. */
  onJump(listener: () => void): () => void
}

export interface AdjustableClock extends Clock {
  setOffsetMs(offsetMs: number): void
}

export function createClock(): AdjustableClock {
  const listeners = new Set<() => void>()
  let currentOffsetMs = 0
  return {
    now: () => new Date(Date.now() + currentOffsetMs),
    onJump(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    setOffsetMs(offsetMs) {
      if (offsetMs === currentOffsetMs) return
      currentOffsetMs = offsetMs
      for (const listener of listeners) listener()
    },
  }
}
