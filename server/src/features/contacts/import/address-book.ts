import type { ContactType } from '@crm/core/shapes/contact'
import { v7 as timeOrderedId } from 'uuid'
import type { Scope } from '../../../db/scope.ts'
import { blanksFilled, withTags, type Details } from './blanks.ts'
import type { Person } from './read-rows.ts'

export interface KnownContact extends Details {
  id: string
  type: ContactType
}

export interface Filing {
  contact: KnownContact
  outcome: 'created' | 'updated' | 'unchanged'
}

// Each address is looked up by itself, so the plan is the same before and after ANALYZE has run.
// Asking for an ordered range picks the address's own index. With `=`, in a small table, any may win.
const bestMatches = (column: 'phone' | 'email', addresses: string) => `
  SELECT found.* FROM unnest(${addresses}::text[]) AS wanted, LATERAL (
    SELECT * FROM contacts WHERE ${column} BETWEEN wanted AND wanted
    ORDER BY ${column}, type, created_at, id LIMIT 1) AS found`

export const MATCHES = `
  SELECT id, type, first_name AS "firstName", last_name AS "lastName", phone, email, address, tags
  FROM (${bestMatches('phone', '$1')} UNION ALL ${bestMatches('email', '$2')}) AS found
  ORDER BY type, created_at, id`

/** The contacts that a file's people could be, as they stand after the people filed so far. */
export class AddressBook {
  readonly #byAddress = new Map<string | null, KnownContact>()
  readonly #ids = new Set<string>()

  async load({ tx }: Scope, people: Person[]): Promise<void> {
    const wanted = (['phone', 'email'] as const).map((field) =>
      people.flatMap((person) => person[field] ?? [])
    )
    const { rows } = await tx.$client.query<KnownContact>(MATCHES, wanted)
    for (const contact of rows) if (!this.#ids.has(contact.id)) this.#remember(contact)
  }

  /** Matches by phone, then by e-mail. */
  file(person: Person, batch: { tag?: string; type?: ContactType }, sharesEmail = false): Filing {
    const tags = withTags(batch.tag ? [batch.tag] : [], person.tags)
    const byEmail = sharesEmail ? undefined : this.#byAddress.get(person.email)
    const known = this.#byAddress.get(person.phone) ?? byEmail
    if (!known) {
      const type = person.type ?? batch.type ?? 'lead'
      // Of those saved together with one address, later rows must match the first, so ids rise.
      const contact = { id: timeOrderedId(), ...person, tags, type }
      this.#remember(contact)
      return { contact, outcome: 'created' }
    }
    // An address that is already another contact's stays theirs alone.
    const filled = blanksFilled(known, { ...person, tags, email: byEmail ? null : person.email })
    this.#remember(Object.assign(known, filled))
    return { contact: known, outcome: Object.keys(filled).length > 0 ? 'updated' : 'unchanged' }
  }

  #remember(contact: KnownContact): void {
    this.#ids.add(contact.id)
    for (const address of [contact.phone, contact.email]) {
      if (address && !this.#byAddress.has(address)) this.#byAddress.set(address, contact)
    }
  }
}
