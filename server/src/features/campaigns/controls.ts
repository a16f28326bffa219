import { and, eq, isNull, ne, or } from 'drizzle-orm'
import type { CampaignRow } from '../../db/schema/campaigns.ts'
import { hasStatus, messages } from '../../db/schema/messages.ts'
import type { Scope } from '../../db/scope.ts'
import { Refusal } from '../../kernel/errors.ts'
import {
  cancelMessages,
  pauseMessages,
  resumeMessages,
  retryMessages,
} from '../../outbox/control.ts'
import { queueMore } from './batches.ts'
import { CAMPAIGN_SIGNAL } from './launch.ts'
import { updateCampaign } from './records.ts'
import { hasPending } from './progress.ts'

/** A campaign that finished just before the tap stays finished. */
export async function pauseCampaign(
  scope: Scope,
  campaign: CampaignRow,
  reason: string | null = null
) {
  const { id, status } = campaign
  if (status === 'paused' || status === 'sent') return
  if (status !== 'sending')
    throw new Refusal('conflict', 'Only a campaign that is sending can pause.')
  await pauseMessages(scope, { campaignId: id })
  await updateCampaign(scope, id, { status: 'paused', reason })
}

export async function resumeCampaign(scope: Scope, { id, status }: CampaignRow): Promise<void> {
  if (status === 'sending' || status === 'sent') return
  if (status !== 'paused') throw new Refusal('conflict', 'Only a paused campaign can resume.')
  await carryOn(scope, id)
}

export async function cancelCampaign(scope: Scope, campaign: CampaignRow): Promise<void> {
  const { id, status, startedAt } = campaign
  if (status === 'cancelled' || (startedAt && !(await hasPending(scope, id)))) return
  const cancelled = await updateCampaign(scope, id, { status: 'cancelled', reason: null })
  for (let isWaiting = true; isWaiting;) {
    isWaiting = await queueMore(scope, cancelled, { onlyRecipients: true })
  }
  await cancelMessages(scope, { campaignId: id }, 'The campaign was cancelled.')
  await scope.signal(CAMPAIGN_SIGNAL)
}

/** A dead address would only fail again, so it keeps its failure. */
export async function retryCampaign(
  scope: Scope,
  { id, status, startedAt, expiresAt }: CampaignRow,
  which: 'failed' | 'unconfirmed'
): Promise<void> {
  if (!startedAt) throw new Refusal('conflict', 'This campaign has not been sent yet.')
  if (status === 'cancelled') throw new Refusal('conflict', 'This campaign was cancelled.')
  if (expiresAt && expiresAt <= scope.now) {
    throw new Refusal('conflict', 'Its “don’t send after” time has passed.')
  }
  const mayWork = or(isNull(messages.cause), ne(messages.cause, 'dead_address'))
  const rows = await scope.tx
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.campaignId, id), hasStatus(which), mayWork))
  if (rows.length === 0) return
  const staysPaused = status === 'paused' && (await hasPending(scope, id))
  await retryMessages(scope, { ids: rows.map((row) => row.id) }, [which])
  if (staysPaused) await pauseMessages(scope, { campaignId: id })
  else await carryOn(scope, id)
}

async function carryOn(scope: Scope, id: string): Promise<void> {
  await resumeMessages(scope, { campaignId: id })
  await updateCampaign(scope, id, { status: 'sending', reason: null, resumedAt: new Date() })
  await scope.signal(CAMPAIGN_SIGNAL)
}
