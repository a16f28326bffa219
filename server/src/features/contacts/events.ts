import type { ContactRow } from '../../db/schema/contacts.ts'
import { defineEvent } from '../../kernel/events.ts'

/** Emitted while the contact and the rows that go with it are still there. */
export const contactDeleting = defineEvent<ContactRow>('contact.deleting')

export const contactChanged = defineEvent<{ before: ContactRow; after: ContactRow }>(
  'contact.changed'
)
