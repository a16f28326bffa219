import { WITHHELD } from '@crm/core/shapes/call'
import { addressesOf } from './contact-consent.ts'
import { optOut } from './ledger.ts'
import type { CallRow } from '../db/schema/calls.ts'
import type { Scope } from '../db/scope.ts'

const COVERS_MAIL = /\b(e-? ?mail|contact)/i

/** "Stop calling me" ends texts and automated calls. Words about e-mail or any contact end mail too. */
export async function recordSpokenOptOut(scope: Scope, call: CallRow): Promise<void> {
  const { stopRequest: words, replyNumber } = call.findings
  if (!words) return
  const evidence = { source: 'call', words } as const
  const numbers = [call.direction === 'in' ? call.from : call.to, replyNumber ?? WITHHELD]
  await optOut(
    scope,
    'sms',
    numbers.filter((number) => number !== WITHHELD),
    evidence
  )
  if (!call.contactId || !COVERS_MAIL.test(words)) return
  const { email } = await addressesOf(scope, call.contactId)
  if (email) await optOut(scope, 'email', [email], evidence)
}
