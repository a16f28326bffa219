import { MINUTE_MS } from '@crm/core/time'
import type { SendResult } from '../adapters/transport.ts'
import type { Claim } from './claim.ts'
import type { Outcome } from './record.ts'

/** The answer for each segment that was handed over, by its number. A mail is one segment. */
export type Answers = Map<number, SendResult>

const RETRY_DELAYS_MS = [2000, 10_000, ...[1, 5, 15, 30, 60].map((n) => n * MINUTE_MS)]

/** The worst answer decides. Segments that were taken are remembered and never sent again. */
export function outcomeOf(
  claim: Pick<Claim, 'segments' | 'attempts'>,
  answers: Answers,
  { now, isLongOutage }: { now: Date; isLongOutage: boolean }
): Outcome {
  const partIds: Record<number, string> = {}
  for (const [index, answer] of answers) {
    if (answer.kind === 'accepted') partIds[index] = answer.providerId
  }
  const taken = { providerId: partIds[1], partIds: claim.segments > 1 ? partIds : undefined }
  const results = [...answers.values()]

  const refusal = results.find((result) => result.kind === 'refused')
  if (refusal) {
    const cause = refusal.deadAddress ? 'dead_address' : 'refused'
    return { ...taken, status: 'failed', cause, reason: refusal.reason }
  }
  const doubt = results.find((result) => result.kind === 'unconfirmed')
  if (doubt) return { ...taken, status: 'unconfirmed', reason: doubt.reason }

  const retries = results.filter((result) => result.kind === 'retry')
  const retry = retries.find(({ tried }) => tried) ?? retries[0]
  if (!retry) return { status: 'sent', reason: null, ...taken }

  const { reason, tried } = retry
  if (!tried && !isLongOutage) return { ...taken, status: 'queued', reason }
  const delayMs = tried ? RETRY_DELAYS_MS[claim.attempts] : undefined
  if (delayMs === undefined) return { ...taken, status: 'failed', cause: 'unreachable', reason }
  const sendAt = new Date(now.getTime() + delayMs)
  return { ...taken, status: 'queued', reason, sendAt, attempts: claim.attempts + 1 }
}
