import { EventEmitter, once } from 'node:events'
import type { Transfer } from '@crm/core/shapes/transfer'
import type { CallLeg } from '../../adapters/phone/types.ts'
import type { MemberRow } from '../../db/schema/accounts.ts'

/** Time to allow the microphone and connect, after which the ringing moves on. */
const JOIN_MS = 15_000

export interface Taker {
  leg: CallLeg
  memberId: string | null
  /** Null for a member who joined from the app. */
  number: string | null
}

/** A waiting caller, offered to the team's phones and apps at once. The first to accept wins. */
export class TransferOffer {
  /** Resolves with whoever took the call, or null. */
  readonly closed: Promise<Taker | null>
  banner: Transfer | null = null
  team: MemberRow[] = []
  readonly #changes = new EventEmitter()
  readonly #declinedBy = new Set<string>()
  #reservation: { memberId: string; timer: NodeJS.Timeout } | null = null
  #ring: { number: string; stop: AbortController } | null = null
  #isClosed = false

  constructor(
    readonly businessId: string,
    onChange: () => void
  ) {
    this.closed = once(this.#changes, 'closed').then(([taker]: (Taker | null)[]) => taker ?? null)
    this.#changes.on('change', onChange)
  }

  get isClosed(): boolean {
    return this.#isClosed
  }

  get isReserved(): boolean {
    return this.#reservation !== null
  }

  get isDeclinedByAll(): boolean {
    return this.team.every(({ id }) => this.#declinedBy.has(id))
  }

  isOpenTo(memberId: string): boolean {
    const holder = this.#reservation?.memberId ?? memberId
    return !this.#isClosed && holder === memberId && !this.#declinedBy.has(memberId)
  }

  ownerOf(number: string): string | null {
    return this.team.find(({ phone }) => phone === number)?.id ?? null
  }

  /** The signal that ends this number's turn early, or null when its owner has declined. */
  beginRing(number: string): AbortSignal | null {
    if (this.#declinedBy.has(this.ownerOf(number) ?? '')) return null
    this.#ring = { number, stop: new AbortController() }
    return this.#ring.stop.signal
  }

  reserve(memberId: string): void {
    if (this.#reservation) return
    this.#reservation = { memberId, timer: setTimeout(() => this.decline(memberId), JOIN_MS) }
    this.#ring?.stop.abort()
    this.#changes.emit('change')
  }

  /** Moves on from the phone that is ringing, unless that is a colleague's. */
  decline(memberId: string): void {
    if (!this.isOpenTo(memberId)) return
    this.#declinedBy.add(memberId)
    this.#release()
    if (this.#ring && (this.ownerOf(this.#ring.number) ?? memberId) === memberId)
      this.#ring.stop.abort()
    this.#changes.emit('change')
  }

  /** Only the first close counts. A taker who comes too late is hung up on. */
  close(taker: Taker | null): void {
    if (this.#isClosed) return taker?.leg.hangUp()
    this.#isClosed = true
    this.#release()
    this.#ring?.stop.abort()
    this.#changes.emit('closed', taker)
    this.#changes.emit('change')
  }

  /** Also returns once the offer has closed or the signal aborts. */
  async waitUntil(condition: () => boolean, signal?: AbortSignal): Promise<void> {
    while (!this.#isClosed && !condition() && !signal?.aborted) {
      await once(this.#changes, 'change', { signal }).catch(() => {})
    }
  }

  #release(): void {
    clearTimeout(this.#reservation?.timer)
    this.#reservation = null
  }
}
