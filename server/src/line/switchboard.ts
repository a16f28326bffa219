import { MINUTE_MS } from '@crm/core/time'
import type { CallLeg } from '../adapters/phone/types.ts'
import type { Runtime } from '../runtime.ts'
import type { TransferOffer } from './transfer/offer.ts'

const STOP_GRACE_MS = 5 * MINUTE_MS

/** The calls that this process holds. */
export class Switchboard {
  /** By call id. */
  readonly offers = new Map<string, TransferOffer>()
  /** The team's phones that are being rung, so that a ring forwarded back to us is known. */
  readonly ringing = new Set<{ from: string; to: string }>()
  readonly #calls = new Set<Promise<unknown>>()
  readonly #legs = new Set<CallLeg>()
  #isStopping = false

  constructor(private readonly maxCalls: number) {}

  get freeLines(): number {
    return this.#isStopping ? 0 : Math.max(0, this.maxCalls - this.#calls.size)
  }

  /** Counts the call as one line in use until its work is done. */
  occupy<Result>(work: Promise<Result>): Promise<Result> {
    this.#calls.add(work)
    return work.finally(() => this.#calls.delete(work))
  }

  hangUpAtStop(leg: CallLeg): void {
    this.#legs.add(leg)
    void leg.ended.then(() => this.#legs.delete(leg))
  }

  /** Takes no more calls, and gives those in progress some minutes to finish. */
  async stop(): Promise<void> {
    this.#isStopping = true
    const timer = setTimeout(() => this.#legs.forEach((leg) => leg.hangUp()), STOP_GRACE_MS)
    await Promise.allSettled(this.#calls)
    clearTimeout(timer)
  }
}

const switchboards = new WeakMap<Runtime, Switchboard>()

export function switchboardOf(runtime: Runtime): Switchboard {
  const switchboard = switchboards.get(runtime) ?? new Switchboard(runtime.settings.MAX_CALLS)
  switchboards.set(runtime, switchboard)
  return switchboard
}
