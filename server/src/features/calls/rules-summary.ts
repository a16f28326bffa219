import type { CallRow } from '../../db/schema/calls.ts'
import type { Scope } from '../../db/scope.ts'

export interface CallSummary {
  summary: string
  actionItems: string[]
}

export async function summariseByRules(_scope: Scope, call: CallRow): Promise<CallSummary> {
  const said = call.transcript.find(({ speaker }) => speaker === 'caller')?.text
  return {
    summary: said ? `The caller said: “${said}”` : 'The caller did not speak.',
    actionItems: [],
  }
}
