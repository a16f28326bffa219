import { DEAL_STAGES, type DealStage } from '@crm/core/shapes/deal'
import type { Status } from '@/components/ui/badge'

export const STAGE_STATUS: Record<DealStage, Status> = {
  new: { label: 'New', tone: 'primary' },
  contacted: { label: 'Contacted', tone: 'warning' },
  estimate_sent: { label: 'Estimate sent', tone: 'warning' },
  won: { label: 'Won', tone: 'success' },
  lost: { label: 'Lost' },
}

export const STAGE_OPTIONS = DEAL_STAGES.map((value) => ({
  value,
  label: STAGE_STATUS[value].label,
}))
