import {
  CAMPAIGN_LENGTHS,
  type CampaignChanges,
  type CampaignDraft,
} from '@crm/core/shapes/campaign'
import { eq } from 'drizzle-orm'
import { isDeepStrictEqual } from 'node:util'
import type * as z from 'zod'
import { campaigns, type CampaignRow } from '../../db/schema/campaigns.ts'
import type { Scope } from '../../db/scope.ts'
import { Refusal } from '../../kernel/errors.ts'
import { lockOutbox } from '../../outbox/lock.ts'
import type { Runtime } from '../../runtime.ts'
import { confirmCampaign } from './launch.ts'
import { findCampaign, updateCampaign } from './records.ts'

const UNCONFIRMED = {
  status: 'draft',
  reason: null,
  confirmedById: null,
  confirmedAt: null,
} as const

/** A scheduled campaign stays so, confirmed by this member, unless its time is taken away. */
export async function editCampaign(
  runtime: Runtime,
  scope: Scope,
  campaign: CampaignRow,
  { memberId, changes }: { memberId: string; changes: z.output<typeof CampaignChanges> }
): Promise<void> {
  requireEditable(campaign, changes)
  const edited = await updateCampaign(scope, campaign.id, { ...changes, ...UNCONFIRMED })
  const { scheduledAt } = edited
  if (campaign.status === 'scheduled' && scheduledAt) {
    await confirmCampaign(runtime, scope, edited, { memberId, scheduledAt })
  }
}

/** Half-typed words must never be sent, so this does not touch a scheduled campaign. */
export async function saveDraft(scope: Scope, id: string, draft: z.output<typeof CampaignDraft>) {
  await lockOutbox(scope)
  const campaign = await findCampaign(scope, id)
  if (!campaign) {
    await scope.tx.insert(campaigns).values({ ...draft, id })
    return
  }
  requireEditable(campaign, draft)
  if (campaign.status === 'scheduled') {
    throw new Refusal(
      'conflict',
      'This campaign is scheduled. Take it off the schedule to edit it.'
    )
  }
  await updateCampaign(scope, id, draft)
}

export async function duplicateCampaign({ tx }: Scope, original: CampaignRow, id: string) {
  await tx
    .insert(campaigns)
    .values({ ...contentOf(original), id, name: withSuffix(original.name, '(copy)') })
    .onConflictDoNothing()
}

export async function deleteCampaign({ tx }: Scope, { id, startedAt }: CampaignRow): Promise<void> {
  if (startedAt) throw new Refusal('conflict', 'A campaign that has started is kept as a record.')
  await tx.delete(campaigns).where(eq(campaigns.id, id))
}

export function contentOf({ channel, audience, skipRecent, subject, body }: CampaignRow) {
  return { channel, audience, skipRecent, subject, body }
}

export function withSuffix(name: string, suffix: string): string {
  const kept = name
    .slice(0, CAMPAIGN_LENGTHS.name - suffix.length - 1)
    .replace(/\p{Surrogate}/u, '')
  return `${kept} ${suffix}`.trim()
}

export function requireEditable(campaign: CampaignRow, changes: Partial<CampaignRow> = {}): void {
  if (campaign.startedAt || campaign.status === 'cancelled') {
    const why = campaign.startedAt ? 'has started sending' : 'was cancelled'
    throw new Refusal(
      'conflict',
      `This campaign ${why}, so it cannot be edited. Duplicate it instead.`
    )
  }
  const peopleOf = ({ channel, audience }: CampaignRow) => [
    channel,
    audience.type,
    audience.tag ?? null,
  ]
  if (
    campaign.splitId &&
    !isDeepStrictEqual(peopleOf(campaign), peopleOf({ ...campaign, ...changes }))
  ) {
    throw new Refusal('conflict', 'This is one part of a split campaign, so its people are fixed.')
  }
}
