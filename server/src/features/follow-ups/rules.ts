import { applyRuleChanges, DEFAULT_RULES } from '@crm/core/follow-up-defaults'
import { RULE_NAMES } from '@crm/core/shapes/follow-up'
import type { FollowUpRules, RuleChanges } from '@crm/core/shapes/follow-up-rules'
import { and, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm'
import { followUpRules, followUps } from '../../db/schema/follow-ups.ts'
import type { Scope } from '../../db/scope.ts'
import { lockOutbox } from '../../outbox/lock.ts'

export const WAKE_SIGNAL = 'follow_ups.wake'

export async function loadRules({ tx }: Scope): Promise<FollowUpRules> {
  const [saved] = await tx.select().from(followUpRules)
  return saved?.rules ?? DEFAULT_RULES
}

/** New wording, a new caller and switching off reach what is pending. Channel and delay do not. */
export async function changeRules(scope: Scope, changes: RuleChanges): Promise<FollowUpRules> {
  await lockOutbox(scope)
  const before = await loadRules(scope)
  const rules = applyRuleChanges(before, changes)
  await scope.tx
    .insert(followUpRules)
    .values({ rules })
    .onConflictDoUpdate({ target: followUpRules.businessId, set: { rules } })

  const switchedOff = RULE_NAMES.filter((name) => before[name].enabled && !rules[name].enabled)
  if (switchedOff.length > 0) await lookAgain(scope, inArray(followUps.purpose, switchedOff))
  if (rules.callBacksBy === 'team' && before.callBacksBy !== 'team') {
    const isAutomatic = and(eq(followUps.channel, 'call'), eq(followUps.byHand, false))
    await lookAgain(scope, isAutomatic, { caller: 'team' })
  }
  return rules
}

/** After a change of time zone or sending window. */
export async function reconsiderHeld(scope: Scope): Promise<void> {
  await lockOutbox(scope)
  await lookAgain(scope, lte(followUps.nextAt, scope.now))
}

async function lookAgain(scope: Scope, which: SQL | undefined, changes: { caller?: 'team' } = {}) {
  await scope.tx
    .update(followUps)
    .set({ ...changes, wakeAt: scope.now })
    .where(and(eq(followUps.status, 'pending'), isNull(followUps.ownerId), which))
  await scope.signal(WAKE_SIGNAL)
}
