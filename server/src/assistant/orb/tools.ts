import { contactLabel } from '@crm/core/names'
import { and, asc, count, desc, eq, gt, gte, inArray, lt, ne, or, sql, sum } from 'drizzle-orm'
import { campaigns } from '../../db/schema/campaigns.ts'
import { contacts } from '../../db/schema/contacts.ts'
import { conversations } from '../../db/schema/conversations.ts'
import { messages } from '../../db/schema/messages.ts'
import type { Scope } from '../../db/scope.ts'
import { contactBrief } from '../../features/contacts/lookup.ts'
import { onlyRow } from '../../kernel/errors.ts'
import type { View } from './views.ts'

export interface Filter {
  from?: Date
  to?: Date
  contactIds?: string[]
}

export interface Listed {
  who: string
  at: Date
  cents: number | null
  detail: string | null
}

const MAX_NAMESAKES = 50

export async function tally({ tx }: Scope, view: View, filter: Filter) {
  const cents = sql`coalesce(sum(${view.cents ?? sql`0`}), 0)`.mapWith(Number)
  return onlyRow(
    await tx.select({ count: count(), cents }).from(view.table).where(conditions(view, filter))
  )
}

export async function list(
  scope: Scope,
  view: View,
  filter: Filter,
  limit: number
): Promise<Listed[]> {
  const rows = await scope.tx
    .select({
      contactId: sql<string | null>`${view.contactId}`,
      at: sql`${view.at}`.mapWith(contacts.createdAt),
      cents: sql`${view.cents ?? null}::bigint`.mapWith(Number),
      detail: sql<string | null>`${view.detail ?? null}::text`,
    })
    .from(view.table)
    .where(conditions(view, filter))
    .orderBy(view.soonestFirst ? asc(view.at) : desc(view.at))
    .limit(limit)
  const ids = rows.flatMap(({ contactId }) => contactId ?? [])
  const people = await scope.tx.select(contactBrief).from(contacts).where(inArray(contacts.id, ids))
  return rows.map(({ contactId, ...row }) => {
    const person = people.find(({ id }) => id === contactId)
    return { ...row, who: person ? contactLabel(person) : 'an unknown caller' }
  })
}

/** Those called by one of the names. A surname that matches too narrows them down. */
export async function findPeople({ tx }: Scope, names: string[], surnames: string[]) {
  const [first, last] = [sql`lower(${contacts.firstName})`, sql`lower(${contacts.lastName})`]
  const bearsBoth = sql<boolean>`coalesce(${and(inArray(first, names), inArray(last, surnames))}, false)`
  const people = await tx
    .select({ ...contactBrief, bearsBoth })
    .from(contacts)
    .where(or(inArray(first, names), inArray(last, names)))
    .orderBy(desc(bearsBoth))
    .limit(MAX_NAMESAKES)
  return people.filter((person) => person.bearsBoth === people[0]?.bearsBoth)
}

/** Reading them aloud leaves them unread. */
export async function unreadMessages({ tx }: Scope, { contactIds }: Filter, limit: number) {
  const isUnread = and(
    gt(conversations.unreadCount, 0),
    contactIds && inArray(conversations.contactId, contactIds)
  )
  const totals = await tx
    .select({ count: sum(conversations.unreadCount) })
    .from(conversations)
    .where(isUnread)
  const threads = await tx
    .select({ id: conversations.id, unreadCount: conversations.unreadCount, contact: contactBrief })
    .from(conversations)
    .innerJoin(contacts, eq(contacts.id, conversations.contactId))
    .where(isUnread)
    .orderBy(desc(conversations.lastMessageAt))
    .limit(limit)
  const items: { who: string; body: string }[] = []
  for (const { id, unreadCount, contact } of threads) {
    const latest = await tx
      .select({ body: messages.body })
      .from(messages)
      .where(and(eq(messages.conversationId, id), eq(messages.direction, 'in')))
      .orderBy(desc(messages.position))
      .limit(Math.min(unreadCount, limit - items.length))
    items.push(...latest.reverse().map(({ body }) => ({ who: contactLabel(contact), body })))
  }
  return { count: Number(onlyRow(totals).count), items }
}

export async function latestCampaign({ tx }: Scope) {
  const [campaign] = await tx
    .select({
      id: campaigns.id,
      name: campaigns.name,
      status: campaigns.status,
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(campaigns)
    .where(ne(campaigns.status, 'draft'))
    .orderBy(desc(campaigns.createdAt))
    .limit(1)
  if (!campaign) return undefined
  const byStatus = await tx
    .select({ status: messages.status, count: count() })
    .from(messages)
    .where(and(eq(messages.campaignId, campaign.id), eq(messages.direction, 'out')))
    .groupBy(messages.status)
  const counted = (...statuses: string[]) =>
    byStatus.reduce((total, row) => total + (statuses.includes(row.status) ? row.count : 0), 0)
  return {
    ...campaign,
    sent: counted('sent', 'delivered'),
    failed: counted('failed'),
    skipped: counted('skipped'),
    waiting: counted('queued', 'sending'),
  }
}

function conditions(view: View, { from, to, contactIds }: Filter) {
  return and(
    view.where,
    from && gte(view.at, from),
    to && lt(view.at, to),
    contactIds && inArray(view.contactId, contactIds)
  )
}
