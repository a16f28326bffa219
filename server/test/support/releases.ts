import { join } from 'node:path'

export const RELEASES_FOLDER = join(import.meta.dirname, '../fixtures/releases')

/** What `fillBusiness` leaves, as the API lists it. */
export const STORED_LISTS = [
  'contacts',
  'calls',
  'notes',
  'deals',
  'conversations',
  'messages',
  'follow-ups',
  'campaigns',
  'appointments',
  'estimates',
  'invoices',
]
