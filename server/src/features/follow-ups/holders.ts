import type { MessageChannel } from '@crm/core/shapes/common'
import { eq } from 'drizzle-orm'
import { contacts } from '../../db/schema/contacts.ts'
import { followUps } from '../../db/schema/follow-ups.ts'
import type { Scope } from '../../db/scope.ts'

/** The ids of the contacts who have this address, or who keyed it in as the number to text. */
export async function holdersOf(
  { tx }: Scope,
  channel: MessageChannel,
  address: string
): Promise<string[]> {
  const onFile = tx
    .select({ id: contacts.id })
    .from(contacts)
    .where(eq(channel === 'sms' ? contacts.phone : contacts.email, address))
  const keyedIn = tx
    .select({ id: followUps.contactId })
    .from(followUps)
    .where(eq(followUps.textNumber, address))
  return (await onFile.union(keyedIn)).map(({ id }) => id)
}
