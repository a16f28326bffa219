import { contacts } from '../../src/db/schema/contacts.ts'
import type { RunningServer } from '../../src/start.ts'

/** Contacts with a number and an e-mail address each, put straight into the database. */
export async function addAudience({ runtime }: RunningServer, businessId: string, size: number) {
  const people = Array.from({ length: size }, (_, index) => ({
    firstName: 'Maria',
    phone: `+1312${2_000_000 + index}`,
    email: `person${index}@example.com`,
    tags: ['list'],
  }))
  return runtime.db.inBusiness(businessId, ({ tx }) =>
    tx.insert(contacts).values(people).returning()
  )
}
