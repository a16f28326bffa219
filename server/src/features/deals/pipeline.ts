import {
  DEAL_STAGES,
  OPEN_DEAL_STAGES,
  type DealStage,
  type PipelineTotals,
} from '@crm/core/shapes/deal'
import { and, count, eq, ne, sum } from 'drizzle-orm'
import { deals } from '../../db/schema/deals.ts'
import type { Scope } from '../../db/scope.ts'
import { defineEvent } from '../../kernel/events.ts'

export const dealCreatedFromCall = defineEvent<{ dealId: string; callId: string }>(
  'deal.created_from_call'
)

export async function moveDeal(scope: Scope, id: string, stage: DealStage): Promise<void> {
  await scope.tx
    .update(deals)
    .set({ stage, stageChangedAt: scope.now })
    .where(and(eq(deals.id, id), ne(deals.stage, stage)))
}

export async function pipelineTotals({ tx }: Scope): Promise<PipelineTotals> {
  const rows = await tx
    .select({
      stage: deals.stage,
      count: count(),
      valueCents: sum(deals.valueCents).mapWith(Number),
    })
    .from(deals)
    .groupBy(deals.stage)
  const totalOf = (stage: DealStage) =>
    rows.find((row) => row.stage === stage) ?? { count: 0, valueCents: 0 }
  return Object.fromEntries(DEAL_STAGES.map((stage) => [stage, totalOf(stage)])) as PipelineTotals
}

export async function openDealTotal(scope: Scope): Promise<{ count: number; valueCents: number }> {
  const totals = await pipelineTotals(scope)
  return OPEN_DEAL_STAGES.map((stage) => totals[stage]).reduce((all, stage) => ({
    count: all.count + stage.count,
    valueCents: all.valueCents + stage.valueCents,
  }))
}
