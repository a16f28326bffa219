import type { MessageChannel } from '@crm/core/shapes/common'
import { CUSTOMER_SOURCES, type ConsentSource } from '@crm/core/shapes/consent'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { consents } from '../db/schema/consent.ts'
import type { Scope } from '../db/scope.ts'
import { Refusal } from '../kernel/errors.ts'
import { defineEvent } from '../kernel/events.ts'
import { lockConsent } from './lock.ts'

export interface Evidence {
  source: ConsentSource
  /** Who entered or imported it. */
  memberId?: string
  /** What the customer said, the member's note, or the imported column. */
  words?: string | null
  /** The message of ours that the customer was answering. */
  messageId?: string | null
}

export interface ConsentChanged {
  channel: MessageChannel
  addresses: string[]
  optedOut: boolean
  source: ConsentSource
}

export const consentChanged = defineEvent<ConsentChanged>('consent.changed')

const MAX_WORDS_LENGTH = 500

const ONLY_THEY_CAN: Record<MessageChannel, string> = {
  sms: 'They opted out themselves, so only they can undo it, by texting START.',
  email: 'They unsubscribed themselves, so only they can undo it, from the link in an e-mail.',
}

/**
 * Answers with the addresses for which this is news. A customer's own opt-out on top of the team's
 * is news, because it takes the undoing out of the team's hands. Give it up to 1,000 at a time.
 */
export async function optOut(
  scope: Scope,
  channel: MessageChannel,
  addresses: string[],
  evidence: Evidence
): Promise<string[]> {
  if (addresses.length === 0) return []
  await lockConsent(scope)
  const byCustomer = isCustomers(evidence.source)
  const states = await readConsents(scope, channel, addresses)
  const settled = new Set(
    states
      .filter((now) => now.optedOut && (now.byCustomer || !byCustomer))
      .map((now) => now.address)
  )
  const changed = [...new Set(addresses)].filter((address) => !settled.has(address))
  // Saying it again still moves the time, which withdraws a call-back asked for in between.
  await saveStates(scope, channel, byCustomer ? [...new Set(addresses)] : changed, true, byCustomer)
  await record(scope, { channel, addresses: changed, optedOut: true }, evidence)
  return changed
}

/** False when the address was not opted out. Refuses the team a customer's own opt-out. */
export async function optIn(
  scope: Scope,
  channel: MessageChannel,
  address: string,
  evidence: Evidence
): Promise<boolean> {
  await lockConsent(scope)
  const byCustomer = isCustomers(evidence.source)
  const [state] = await readConsents(scope, channel, [address])
  if (!state?.optedOut) return false
  if (state.byCustomer && !byCustomer) {
    throw new Refusal('conflict', ONLY_THEY_CAN[channel], { code: 'customers_own_opt_out' })
  }
  await saveStates(scope, channel, [address], false, byCustomer)
  await record(scope, { channel, addresses: [address], optedOut: false }, evidence)
  return true
}

export function readConsents({ tx }: Scope, channel: MessageChannel, addresses: string[]) {
  return tx
    .select()
    .from(consents)
    .where(and(eq(consents.channel, channel), inArray(consents.address, addresses)))
}

async function saveStates(
  { tx, now }: Scope,
  channel: MessageChannel,
  addresses: string[],
  optedOut: boolean,
  byCustomer: boolean
): Promise<void> {
  if (addresses.length === 0) return
  await tx.execute(sql`
    INSERT INTO consents (channel, address, opted_out, by_customer)
    SELECT ${channel}, unnest(${sql.param(addresses)}::text[]), ${optedOut}, ${byCustomer}
    ON CONFLICT (business_id, channel, address)
    DO UPDATE SET opted_out = ${optedOut}, by_customer = ${byCustomer}, changed_at = ${now}`)
}

async function record(
  scope: Scope,
  change: Omit<ConsentChanged, 'source'>,
  evidence: Evidence
): Promise<void> {
  const { channel, addresses, optedOut } = change
  if (addresses.length === 0) return
  const words = evidence.words?.slice(0, MAX_WORDS_LENGTH) || null
  const { source, memberId = null, messageId = null } = evidence
  await scope.tx.execute(sql`
    INSERT INTO consent_changes (channel, address, opted_out, source, member_id, message_id, words)
    SELECT ${channel}, unnest(${sql.param(addresses)}::text[]), ${optedOut}, ${source}, ${memberId},
      ${messageId}, ${words}`)
  await scope.emit(consentChanged, { ...change, source })
}

function isCustomers(source: ConsentSource): boolean {
  return CUSTOMER_SOURCES.some((customers) => customers === source)
}
