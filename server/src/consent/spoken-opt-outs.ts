import { readSpokenStop } from '@crm/core/reply-meaning'
import { WITHHELD } from '@crm/core/shapes/call'
import { addressesOf } from './contact-consent.ts'
import { markDeadAddress } from './dead-addresses.ts'
import { optOut } from './ledger.ts'
import type { CallRow } from '../db/schema/calls.ts'
import type { Scope } from '../db/scope.ts'

const NO_TEXTS = 'They said on a call not to text this number.'

/** "Stop calling me" ends texts and automated calls. Words about e-mail or any contact end mail. */
export async function recordSpokenOptOut(scope: Scope, call: CallRow): Promise<void> {
  const { stopRequest: words, replyNumber, takesNoTexts } = call.findings
  const number = call.direction === 'in' ? call.from : call.to
  const evidence = { source: 'call', words } as const
  const channels = readSpokenStop(words ?? '')
  if (channels.includes('sms')) {
    const numbers = [number, replyNumber ?? WITHHELD].filter((each) => each !== WITHHELD)
    await optOut(scope, 'sms', numbers, evidence)
  } else if (takesNoTexts && number !== WITHHELD) {
    await markDeadAddress(scope, 'sms', number, NO_TEXTS)
  }
  if (!call.contactId || !channels.includes('email')) return
  const { email } = await addressesOf(scope, call.contactId)
  if (email) await optOut(scope, 'email', [email], evidence)
}
