import { WIDEST_WINDOW } from '@crm/core/sending-window'
import type { SendingRules } from '@crm/core/shapes/consent'
import { sendingRules } from '../db/schema/consent.ts'
import type { Scope } from '../db/scope.ts'
import { defineEvent } from '../kernel/events.ts'
import { lockConsent } from './lock.ts'

export const sendingRulesChanged = defineEvent<SendingRules>('sending_rules.changed')

export async function loadSendingRules({ tx }: Scope): Promise<SendingRules> {
  const [rules] = await tx.select().from(sendingRules)
  return rules ?? { ...WIDEST_WINDOW, heedsRecipientZone: true }
}

export async function saveSendingRules(scope: Scope, rules: SendingRules): Promise<void> {
  await lockConsent(scope)
  await scope.tx
    .insert(sendingRules)
    .values(rules)
    .onConflictDoUpdate({ target: sendingRules.businessId, set: rules })
  await scope.emit(sendingRulesChanged, rules)
}
