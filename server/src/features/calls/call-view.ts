import type { Call } from '@crm/core/shapes/call'
import { eq, type SQL } from 'drizzle-orm'
import type * as z from 'zod'
import { calls } from '../../db/schema/calls.ts'
import { contacts } from '../../db/schema/contacts.ts'
import type { Scope } from '../../db/scope.ts'
import { found } from '../../kernel/errors.ts'
import type { Runtime } from '../../runtime.ts'
import { contactBrief } from '../contacts/lookup.ts'
import { recordingLink } from './recordings.ts'

export type CallView = z.output<typeof Call>

export async function viewCalls(
  runtime: Runtime,
  scope: Scope,
  { where, order = [], limit }: { where: SQL | undefined; order?: SQL[]; limit: number }
): Promise<CallView[]> {
  const rows = await scope.tx
    .select({ call: calls, contact: contactBrief })
    .from(calls)
    .leftJoin(contacts, eq(contacts.id, calls.contactId))
    .where(where)
    .orderBy(...order)
    .limit(limit)
  return rows.map(({ call, contact }) => ({
    ...call,
    contact,
    recordingUrl: call.recorded && call.status !== 'live' ? recordingLink(runtime, call) : null,
  }))
}

export async function viewCall(runtime: Runtime, scope: Scope, id: string): Promise<CallView> {
  const [call] = await viewCalls(runtime, scope, { where: eq(calls.id, id), limit: 1 })
  return found(call, 'call')
}
