import type { MessageChannel } from '@crm/core/shapes/common'
import { and, eq, exists, getTableColumns, type SQL } from 'drizzle-orm'
import { QueryBuilder } from 'drizzle-orm/pg-core'
import { consents } from '../../db/schema/consent.ts'
import { contacts } from '../../db/schema/contacts.ts'
import type { Scope } from '../../db/scope.ts'
import { found } from '../../kernel/errors.ts'

export function selectContacts({ tx }: Scope) {
  return tx
    .select({
      ...getTableColumns(contacts),
      optedOutSms: hasOptedOut('sms'),
      optedOutEmail: hasOptedOut('email'),
    })
    .from(contacts)
}

export async function viewContact(scope: Scope, id: string) {
  const [contact] = await selectContacts(scope).where(eq(contacts.id, id))
  return found(contact, 'contact')
}

function hasOptedOut(channel: MessageChannel): SQL<boolean> {
  const address = channel === 'sms' ? contacts.phone : contacts.email
  const optOut = new QueryBuilder({ casing: 'snake_case' })
    .select({ address: consents.address })
    .from(consents)
    .where(and(eq(consents.channel, channel), eq(consents.address, address), consents.optedOut))
  return exists(optOut).mapWith(Boolean)
}
