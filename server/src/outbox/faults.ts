import type { Scope } from '../db/scope.ts'
import type { Log } from '../kernel/log.ts'

/** Runs subscribers, and answers false if they failed and were passed over. */
export type Guard = (scope: Scope, subscribers: () => Promise<void>) => Promise<boolean>

const FAULTS_BEFORE_PASSING_OVER = 3

/**
 * A failing subscriber rolls the transaction back, which is right for a passing fault. One that
 * keeps failing must not stop a business's messages for good.
 */
export class Faults {
  readonly #log: Log
  readonly #inARow = new Map<string, number>()

  constructor(log: Log) {
    this.#log = log
  }

  /** Answers how many in a row there have now been. */
  count(businessId: string): number {
    const faults = (this.#inARow.get(businessId) ?? 0) + 1
    this.#inARow.set(businessId, faults)
    return faults
  }

  forget(businessId: string): void {
    this.#inARow.delete(businessId)
  }

  guardFor(businessId: string): Guard {
    if ((this.#inARow.get(businessId) ?? 0) < FAULTS_BEFORE_PASSING_OVER) {
      return (_scope, subscribers) => subscribers().then(() => true)
    }
    return (scope, subscribers) =>
      scope.attempt(subscribers).then(
        () => true,
        (err: unknown) => {
          this.#log.error({ err, businessId }, 'A subscriber keeps failing and was passed over')
          return false
        }
      )
  }
}
