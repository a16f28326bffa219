import { inZone } from '@crm/core/time'
import { and, eq, lte } from 'drizzle-orm'
import { currentBusiness } from '../../db/current-business.ts'
import { followUps, tasks } from '../../db/schema/follow-ups.ts'
import type { Scope } from '../../db/scope.ts'

/** Due: what needs a person, and what is pending for today or has been held from before. */
export async function countFollowUps(
  scope: Scope
): Promise<{ followUpsDue: number; followUpsNeedingYou: number }> {
  const { timezone } = await currentBusiness(scope)
  const endOfToday = inZone(scope.now, timezone).endOf('day').toDate()
  const needingYou = await scope.tx.$count(tasks, eq(tasks.status, 'open'))
  const automatic = await scope.tx.$count(
    followUps,
    and(
      eq(followUps.status, 'pending'),
      eq(followUps.needsPerson, false),
      lte(followUps.nextAt, endOfToday)
    )
  )
  return { followUpsDue: needingYou + automatic, followUpsNeedingYou: needingYou }
}
