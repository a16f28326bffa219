import { MINUTE_MS } from '@crm/core/time'
import type { SendResult } from '../adapters/transport.ts'
import type { Clock } from '../kernel/clock.ts'
import type { Claim } from './claim.ts'
import type { Courier, Departure } from './courier.ts'
import { outcomeOf, type Answers } from './outcome.ts'
import type { Outcome, Outcomes } from './record.ts'

const LONG_OUTAGE_MS = 10 * MINUTE_MS
const OUTAGE_FORGOTTEN_MS = MINUTE_MS

/** The claims that this process holds: on their way, or answered but not yet recorded. */
export class Flights {
  readonly #courier: Courier
  readonly #clock: Clock
  readonly #onLanded: () => void
  /** With the number of segments that each handed over. */
  readonly #held = new Map<Claim, number>()
  readonly #landed = new Map<string, Outcomes>()
  readonly #airborne = new Set<Promise<void>>()
  #heldSegments = 0
  #outage: { sinceMs: number; lastSeenMs: number } | null = null

  constructor(courier: Courier, clock: Clock, onLanded: () => void) {
    this.#courier = courier
    this.#clock = clock
    this.#onLanded = onLanded
  }

  launch(departure: Departure): void {
    const coming = this.#courier.send(departure)
    this.#held.set(departure.claim, coming.size)
    this.#heldSegments += coming.size
    const flight = this.#follow(departure, coming).then(() => void this.#airborne.delete(flight))
    this.#airborne.add(flight)
  }

  businessesWithOutcomes(): string[] {
    return [...this.#landed.keys()]
  }

  outcomesOf(businessId: string): Outcomes {
    return new Map(this.#landed.get(businessId))
  }

  /** How many segments will still be held once these outcomes are recorded. */
  segmentsHeldAfter(outcomes: Outcomes): number {
    let segments = this.#heldSegments
    for (const claim of outcomes.keys()) segments -= this.#held.get(claim) ?? 0
    return segments
  }

  release(businessId: string, recorded: Outcomes): void {
    this.#heldSegments = this.segmentsHeldAfter(recorded)
    const landed = this.#landed.get(businessId)
    for (const [claim, outcome] of recorded) {
      this.#held.delete(claim)
      if (landed?.get(claim) === outcome) landed.delete(claim)
    }
    if (landed?.size === 0) this.#landed.delete(businessId)
  }

  heldIds(): string[] {
    return [...this.#held.keys()].map(({ id }) => id)
  }

  async allLanded(): Promise<void> {
    await Promise.all(this.#airborne)
  }

  async #follow(departure: Departure, coming: Map<number, Promise<SendResult>>): Promise<void> {
    const answers: Answers = new Map()
    for (const [index, answer] of coming) answers.set(index, await answer)
    this.#land(departure, answers)
    for (const [index, answer] of answers) {
      if (answer.kind !== 'unconfirmed') continue
      void answer.late?.then((late) => this.#land(departure, answers.set(index, late)))
    }
  }

  #land({ claim, business }: Departure, answers: Answers): void {
    const isLongOutage = this.#outageMs(answers) > LONG_OUTAGE_MS
    const outcome = outcomeOf(claim, answers, { now: this.#clock.now(), isLongOutage })
    const landed = this.#landed.get(business.id) ?? new Map<Claim, Outcome>()
    this.#landed.set(business.id, landed.set(claim, outcome))
    this.#onLanded()
  }

  /** For how long nothing has reached the wire although we kept trying. */
  #outageMs(answers: Answers): number {
    const nowMs = Date.now()
    const hasTried = [...answers.values()].some((answer) => answer.kind !== 'retry' || answer.tried)
    const ongoing = this.#outage && nowMs - this.#outage.lastSeenMs < OUTAGE_FORGOTTEN_MS
    const sinceMs = (ongoing && this.#outage?.sinceMs) || nowMs
    this.#outage = hasTried ? null : { sinceMs, lastSeenMs: nowMs }
    return hasTried ? 0 : nowMs - sinceMs
  }
}
