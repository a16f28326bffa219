import { setImmediate } from 'node:timers/promises'
import type { Database } from '../database.ts'
import { systemQuery } from './define.ts'

const TURNS = 4
const NOTHING = systemQuery(() => Promise.resolve())

/**
 * Goes to the back of the queue for a connection a few times, between the commits of a long job.
 * A request takes the embedded database's only one several times, and would wait for a commit each
 * time. With nobody waiting, this costs nothing.
 */
export async function giveWay(db: Database): Promise<void> {
  for (let turn = 0; turn < TURNS; turn++) {
    await db.system(NOTHING)
    await setImmediate()
  }
}
