import { addMinutes } from '@crm/core/time'
import type { Runtime } from '../../runtime.ts'

const AFTER_FAULT_MIN = 0.1

/**
 * Works through the rows that are due, which come soonest first, and answers with when to come
 * back. One that fails does not hold up the rest.
 */
export async function workThrough<Row extends { at: Date }>(
  { clock, log }: Pick<Runtime, 'clock' | 'log'>,
  rows: Row[],
  work: (row: Row) => Promise<unknown>
): Promise<Date | null> {
  const now = clock.now()
  let hasFailed = false
  for (const row of rows.filter(({ at }) => at <= now)) {
    await work(row).catch((err: unknown) => {
      hasFailed = true
      log.error({ err }, 'Follow-up work failed and will be tried again')
    })
  }
  // After any work the rows have changed, so the next look is at once.
  return hasFailed ? addMinutes(now, AFTER_FAULT_MIN) : (rows[0]?.at ?? null)
}

export function earliest(...times: (Date | null)[]): Date | null {
  const known = times.flatMap((time) => time?.getTime() ?? [])
  return known.length > 0 ? new Date(Math.min(...known)) : null
}
