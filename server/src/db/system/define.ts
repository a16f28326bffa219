import type { SystemQuery, Tx } from '../scope.ts'

export function systemQuery<Result>(
  runAcrossBusinesses: (tx: Tx, now: Date) => Promise<Result>
): SystemQuery<Result> {
  return { runAcrossBusinesses }
}
