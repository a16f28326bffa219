import { MINUTE_MS } from '@crm/core/time'
import type { Database } from '../../db/database.ts'
import { countAttempt, uncountAttempt } from '../../db/system/sign-in.ts'
import { Refusal } from '../../kernel/errors.ts'

const WINDOW_MIN = 15

/** The most attempts allowed for each key in one window. */
export type Allowances = Record<string, number>

export async function spendAttempt(db: Database, allowances: Allowances): Promise<void> {
  for (const [key, allowed] of Object.entries(allowances)) {
    if ((await db.system(countAttempt(key, WINDOW_MIN * MINUTE_MS))) > allowed) {
      throw new Refusal('rate_limited', `Too many tries. Wait ${WINDOW_MIN} minutes and try again.`)
    }
  }
}

/** Counts before trying, so that parallel guesses cannot slip past, and refunds a right one. */
export async function limitGuesses<Result>(
  db: Database,
  allowances: Allowances,
  guess: () => Promise<Result>
): Promise<Result> {
  await spendAttempt(db, allowances)
  const result = await guess()
  for (const key of Object.keys(allowances)) await db.system(uncountAttempt(key))
  return result
}
