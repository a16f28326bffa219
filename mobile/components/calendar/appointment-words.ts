import type { Appointment } from '@crm/core/shapes/appointment'
import type { Status } from '@/components/ui/badge'

export const APPOINTMENT_BADGES: Record<Appointment['status'], Status> = {
  booked: { label: 'Booked' },
  reminded: { label: 'Reminded', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  no_show: { label: 'No-show', tone: 'warning' },
  cancelled: { label: 'Cancelled' },
}

export const SYNC_BADGES: Record<Appointment['syncState'], Status> = {
  pending: { label: 'Syncing', tone: 'warning' },
  synced: { label: 'Synced', tone: 'success' },
  error: { label: 'Sync failed', tone: 'destructive' },
}

/** Not yet completed or cancelled. */
export function isOpen({ status }: Appointment): boolean {
  return status !== 'completed' && status !== 'cancelled'
}
