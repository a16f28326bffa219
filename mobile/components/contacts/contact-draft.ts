import { formatPhone, parsePhone } from '@crm/core/phone'
import { NewContact, type Contact } from '@crm/core/shapes/contact'
import * as z from 'zod'

export type ContactDraft = z.input<ReturnType<typeof contactDraftShape>>

/** The server's rules for a contact, over the form's own text, so that they also hold offline. */
export function contactDraftShape(country: string, stored?: Contact) {
  const { type, firstName, lastName, phone, email, address, tags } = NewContact.shape
  // A stored number may not be a whole one, as when a text came from a short code.
  const readPhone = (typed: string) =>
    stored?.phone && typed === formatPhone(stored.phone, country)
      ? stored.phone
      : parsePhone(typed, country)
  return z.object({
    type: type.unwrap(),
    firstName: stored?.firstName === '' ? z.literal('').or(firstName) : firstName,
    lastName,
    phone: phone
      .refine(
        (typed) => !typed || readPhone(typed),
        'Enter a full phone number, with its area code.'
      )
      .transform((typed) => (typed ? readPhone(typed) : null)),
    email,
    address,
    tags: z
      .string()
      .transform((text) => [
        ...new Set(
          text
            .toLowerCase()
            .split(/[,;]/)
            .map((tag) => tag.trim())
            .filter(Boolean)
        ),
      ])
      .pipe(tags.unwrap()),
  })
}

export function draftOf(contact: Contact | undefined, country: string): ContactDraft {
  return {
    type: contact?.type ?? 'lead',
    firstName: contact?.firstName ?? '',
    lastName: contact?.lastName ?? '',
    phone: contact?.phone ? formatPhone(contact.phone, country) : '',
    email: contact?.email ?? '',
    address: contact?.address ?? '',
    tags: contact?.tags.join(', ') ?? '',
  }
}
