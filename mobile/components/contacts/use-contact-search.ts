import { contactLabel } from '@crm/core/names'
import type { Contact, ContactType } from '@crm/core/shapes/contact'
import { itemsOf } from '@/components/ui/paged-list'
import { useSettled } from '@/lib/use-settled'
import { useContactsInfiniteQuery } from '@/store/api/contacts'
import { useIsOnline } from '@/store/hooks'
import { usePendingItems } from '@/store/use-edits'

/** The server searches. Offline, the contacts that this device holds are searched instead. */
export function useContactSearch(typed: string, type?: ContactType) {
  const online = useIsOnline()
  const search = useSettled(typed.trim())
  const query = useContactsInfiniteQuery(online ? { type, search: search || undefined } : {})
  const fits = (contact: Contact) => (!type || contact.type === type) && matches(contact, search)
  const contacts = usePendingItems('contacts', itemsOf(query), fits)
  return { query, contacts: online ? contacts : contacts.filter(fits) }
}

function matches(contact: Contact, search: string): boolean {
  const text = [contactLabel(contact), contact.email, contact.phone].join(' ').toLowerCase()
  const words = search.toLowerCase().match(/[\p{L}\d]+/gu) ?? []
  return words.every((word) => text.includes(word))
}
