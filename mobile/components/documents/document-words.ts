import { contactLabel } from '@crm/core/names'
import { formatDueDate, type DocumentStatus } from '@crm/core/shapes/document'
import type { Status } from '@/components/ui/badge'
import type { AnyDocument } from '@/store/api/documents'
import { PENDING_BADGE, type Pending } from '@/store/use-edits'

export const NOUNS = { estimates: 'estimate', invoices: 'invoice' } as const

const STATUSES: Record<DocumentStatus, Status> = {
  draft: { label: 'Draft', tone: 'warning' },
  sent: { label: 'Sent', tone: 'primary' },
  viewed: { label: 'Viewed', tone: 'primary' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'destructive' },
  converted: { label: 'Converted' },
  paid: { label: 'Paid', tone: 'success' },
  overdue: { label: 'Overdue', tone: 'destructive' },
  void: { label: 'Void' },
}

export function badgeOf({ status, pending }: Pending<AnyDocument>): Status {
  return pending ? PENDING_BADGE : STATUSES[status]
}

export function customerOf({ contact }: AnyDocument): string {
  return contact ? contactLabel(contact) : 'A deleted contact'
}

/** The one date that matters now. */
export function timingOf(document: AnyDocument, when: (instant: string) => string): string {
  if ('dueDate' in document && document.status !== 'void') {
    const { paidAt, dueDate } = document
    return paidAt ? `Paid ${when(paidAt)}` : `Due ${formatDueDate(dueDate)}`
  }
  return document.sentAt ? `Sent ${when(document.sentAt)}` : 'Not sent'
}
