import type { Log } from './log.ts'

/** Undoes start-up in reverse order, whether it finished or failed half-way. */
export class Teardown {
  readonly #steps: (() => unknown)[] = []
  readonly #log: Log

  constructor(log: Log) {
    this.#log = log
  }

  add(step: () => unknown): void {
    this.#steps.unshift(step)
  }

  async run(): Promise<void> {
    for (const step of this.#steps.splice(0)) {
      try {
        await step()
      } catch (err) {
        this.#log.error({ err }, 'A part did not stop cleanly')
      }
    }
  }
}
