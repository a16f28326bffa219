import { inZone } from '@crm/core/time'
import { and, eq, lt } from 'drizzle-orm'
import { currentBusiness } from '../../db/current-business.ts'
import { invoices } from '../../db/schema/documents.ts'
import type { Scope } from '../../db/scope.ts'
import { earliestDueDates } from '../../db/system/documents.ts'
import type { Runtime } from '../../runtime.ts'

export async function markOverdue({ db, clock }: Runtime): Promise<void> {
  for (const { id, timezone, dueDate } of await db.system(earliestDueDates())) {
    const today = dateIn(timezone, clock.now())
    if (!dueDate || dueDate >= today) continue
    await db.inBusiness(id, ({ tx }) =>
      tx
        .update(invoices)
        .set({ status: 'overdue' })
        .where(and(eq(invoices.status, 'sent'), lt(invoices.dueDate, today)))
    )
  }
}

export async function unpaidStatus(scope: Scope, dueDate: string): Promise<'sent' | 'overdue'> {
  const { timezone } = await currentBusiness(scope)
  return dueDate < dateIn(timezone, scope.now) ? 'overdue' : 'sent'
}

function dateIn(timezone: string, now: Date): string {
  return inZone(now, timezone).format('YYYY-MM-DD')
}
