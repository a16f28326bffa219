/** A fact that a lower folder tells higher ones. Declared beside the code that emits it. */
export interface DomainEvent<Payload> {
  readonly name: string
  /** Never set: it carries the payload's type. */
  readonly payload?: Payload
}

export function defineEvent<Payload>(name: string): DomainEvent<Payload> {
  return { name }
}

type Subscriber<Context, Payload> = (context: Context, payload: Payload) => unknown

/** Subscribers run one after another inside the emitter's transaction, with no outside I/O. */
export class EventBus<Context> {
  readonly #subscribers = new Map<object, Subscriber<Context, never>[]>()

  on<Payload>(event: DomainEvent<Payload>, subscriber: Subscriber<Context, Payload>): void {
    this.#subscribers.set(event, [...(this.#subscribers.get(event) ?? []), subscriber])
  }

  async emit<Payload>(context: Context, event: DomainEvent<Payload>, payload: Payload) {
    const subscribers = (this.#subscribers.get(event) ?? []) as Subscriber<Context, Payload>[]
    for (const subscriber of subscribers) await subscriber(context, payload)
  }
}
