/** Every way that handing over a text or a mail can end. Reasons are written for the user. */
export type SendResult =
  | { kind: 'accepted'; providerId: string }
  /** Certainly not taken. `tried` is false when it never reached the wire. */
  | { kind: 'retry'; reason: string; tried: boolean }
  | { kind: 'refused'; reason: string; deadAddress: boolean }
  /** It may have been taken. `late` resolves only if the answer still comes. */
  | { kind: 'unconfirmed'; reason: string; late?: Promise<SendResult> }

export interface Transport<Item> {
  /** How many items are on the wire at once. */
  readonly window: number
  /** Why nothing can be sent just now, or null when it can. */
  obstacle(): string | null
  /** Called whenever the obstacle goes away. */
  onReady(listener: () => void): void
  /** Never rejects. An item that is not on the wire within `startWithinMs` comes back untried. */
  send(item: Item, startWithinMs: number): Promise<SendResult>
  stop(): Promise<void>
}
