import { PRIORITY } from './wake.ts'

interface Place {
  dueAtMs: number
  isBulk: boolean
}

/**
 * Whose turn it is to claim: businesses with single messages before those with only campaigns,
 * and otherwise the one that has waited longest. It is a hint; the rows are the truth.
 */
export class LineUp {
  readonly #places = new Map<string, Place>()

  add(businessId: string, dueAtMs: number, priority: number): void {
    const place = this.#places.get(businessId)
    this.#places.set(businessId, {
      dueAtMs: Math.min(dueAtMs, place?.dueAtMs ?? Infinity),
      isBulk: priority >= PRIORITY.bulk && (place?.isBulk ?? true),
    })
  }

  first(nowMs: number): string | undefined {
    let firstBulk: string | undefined
    for (const [businessId, { dueAtMs, isBulk }] of this.#places) {
      if (dueAtMs > nowMs) continue
      if (!isBulk) return businessId
      firstBulk ??= businessId
    }
    return firstBulk
  }

  remove(businessId: string): void {
    this.#places.delete(businessId)
  }

  /** Infinity when nobody waits. */
  nextDueAtMs(): number {
    return [...this.#places.values()].reduce((at, { dueAtMs }) => Math.min(at, dueAtMs), Infinity)
  }
}
