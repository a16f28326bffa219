export const ESTIMATE_STATUSES = [
  'draft',
  'sent',
  'viewed',
  'accepted',
  'declined',
  'converted',
] as const
export const INVOICE_STATUSES = ['draft', 'sent', 'paid', 'overdue', 'void'] as const

export interface LineItem {
  description: string
  qty: number
  unitPriceCents: number
}
