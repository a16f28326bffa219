import { formatPhone, parsePhone } from '@crm/core/phone'
import { NewContact, type Contact } from '@crm/core/shapes/contact'
import * as z from 'zod'

export type ContactDraft = z.input<ReturnType<typeof contactDraftShape>>

/** The server's rules for a contact, over the form's own text, so that they also hold offline. */
export function contactDraftShape(country: string, mayStayNameless: boolean) {
  const { type, firstName, lastName, phone, email, address, tags } = NewContact.shape
  return z.object({
    type: type.unwrap(),
    firstName: mayStayNameless ? z.literal('').or(firstName) : firstName,
    lastName,
    phone: phone
      .refine(
        (typed) => !typed || parsePhone(typed, country),
        'Enter a full phone number, with its area code.'
      )
      .transform((typed) => (typed ? parsePhone(typed, country) : null)),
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
