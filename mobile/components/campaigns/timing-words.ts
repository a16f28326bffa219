import type { CampaignPreview } from '@crm/core/shapes/campaign'
import type { BusinessTime } from '@/lib/use-business-time'
import { spanBetween } from './campaign-words'

/** "Starts now, done in about 20 min" */
export function timingOf(
  { waitsUntil, finishesAt }: CampaignPreview,
  scheduledAt: string | null,
  time: BusinessTime
): string | null {
  if (!finishesAt) return null
  const start = waitsUntil ?? scheduledAt
  const span = spanBetween(start ?? time.now, finishesAt)
  const starts = start ? `Starts ${time.when(start)}` : 'Starts now'
  const done = span ? `done in ${span}` : `done ${time.when(finishesAt)}`
  return `${starts}${waitsUntil ? ' after quiet hours' : ''}, ${done}`
}
