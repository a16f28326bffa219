import { writeCallSummary } from '../../adapters/language-model/tasks/call-summary.ts'
import type { CallRow } from '../../db/schema/calls.ts'
import type { Runtime } from '../../runtime.ts'
import type { CallSummary } from './rules-summary.ts'

/** Counted from the hang-up, so that a queue of calls cannot hold the last one's summary longer. */
const DUE_AFTER_HANG_UP_MS = 55_000
const SHORTEST_USEFUL_MS = 3000
const CLAIMS_A_BOOKING = /\b(?:booked|(?:re)?scheduled|cancell?ed)\b/i

/** Null when the rules' summary should stand. */
export async function summariseByModel(
  { languageModel, clock }: Runtime,
  call: CallRow,
  byRules: CallSummary
): Promise<CallSummary | null> {
  const { transcript, outcome, urgent, startedAt, durationSec } = call
  const waitedMs = clock.now().getTime() - startedAt.getTime() - durationSec * 1000
  const deadlineMs = DUE_AFTER_HANG_UP_MS - Math.max(0, waitedMs)
  const hasCallerSpoken = transcript.some(({ speaker }) => speaker === 'caller')
  // An urgent call's summary is wanted now, and spam is not worth the work.
  if (urgent || outcome === 'spam' || !hasCallerSpoken || deadlineMs < SHORTEST_USEFUL_MS)
    return null

  const written = await writeCallSummary(languageModel, { transcript, deadlineMs })
  if (!written) return null
  const isChanged = call.findings.appointmentChange !== undefined
  if (!isChanged && CLAIMS_A_BOOKING.test(written.summary)) return null
  // The rules know what the dialogue left to do. Only a message or a member's talk can hold more.
  const hasFreeTalk =
    call.findings.message !== undefined || transcript.some(({ speaker }) => speaker === 'member')
  const actionItems = new Set([...byRules.actionItems, ...(hasFreeTalk ? written.actionItems : [])])
  return { summary: written.summary, actionItems: [...actionItems] }
}
