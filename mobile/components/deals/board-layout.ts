import { DEAL_STAGES, type DealStage } from '@crm/core/shapes/deal'

export const COLUMN_WIDTH = 284
/** Columns overlap by this much, so that one page padding stands between their cards. */
export const COLUMN_OVERLAP = 20
export const COLUMN_STEP = COLUMN_WIDTH - COLUMN_OVERLAP
export const STAGE_BAR_HEIGHT = 64
const PAGE_PADDING = 16

export interface Point {
  x: number
  y: number
}

/** The stage under a point on the board: its cell in the stage bar, or else its column. */
export function stageAt(
  { x, y }: Point,
  boardWidth: number,
  scrolledX: number
): DealStage | undefined {
  if (y < 0) return undefined
  const cellWidth = (boardWidth - 2 * PAGE_PADDING) / DEAL_STAGES.length
  const place =
    y < STAGE_BAR_HEIGHT
      ? (x - PAGE_PADDING) / cellWidth
      : (x + scrolledX - COLUMN_OVERLAP / 2) / COLUMN_STEP
  return DEAL_STAGES[Math.floor(place)]
}
