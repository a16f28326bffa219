import { setTimeout as sleep } from 'node:timers/promises'
import { databaseFault } from './faults.ts'

const RETRY_EVERY_MS = 500
const MAX_TRIES = 1200

/** The database could not be reached at all. */
export class DatabaseUnreachable extends Error {}

/** A fault that passes by itself: a restart, a lost connection, a deadlock or a full disk. */
export function isOutage(error: unknown): boolean {
  // PostgreSQL's manual, appendix "Error Codes".
  return (
    error instanceof DatabaseUnreachable || /^(08|40|53|57P)/.test(databaseFault(error)?.code ?? '')
  )
}

/** For work that nobody is there to ask for again, and that is safe to repeat. */
export async function outlastOutage<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await work()
    } catch (error) {
      if (!isOutage(error) || tries === MAX_TRIES) throw error
      await sleep(RETRY_EVERY_MS)
    }
  }
}
