import type { PageQuery } from '@crm/core/shapes/common'
import type { TimelineEntry } from '@crm/core/shapes/contact'
import { sql } from 'drizzle-orm'
import type * as z from 'zod'
import { paging } from '../../db/paging.ts'
import type { Scope } from '../../db/scope.ts'

type Entry = Omit<z.output<typeof TimelineEntry>, 'at'> & { at: string }

export async function listTimeline({ tx }: Scope, contactId: string, query: PageQuery) {
  const page = paging(query, 'desc', [sql`at`, sql`id`])
  const { rows } = await tx.execute<Entry>(sql`
    SELECT * FROM (
      SELECT contact_id, 'message' AS kind, id, created_at AS at, body AS text, status, direction,
        channel, conversation_id AS "conversationId", NULL::float8 AS "totalCents"
      FROM messages WHERE status <> 'draft'
      UNION ALL
      SELECT contact_id, 'call', id, started_at, summary, outcome, direction, NULL, NULL, NULL
      FROM calls
      UNION ALL
      SELECT contact_id, 'appointment', id, start, service, status, NULL, NULL, NULL, NULL
      FROM appointments
      UNION ALL
      SELECT contact_id, 'estimate', id, created_at, number, status, NULL, NULL, NULL, total_cents
      FROM estimates
      UNION ALL
      SELECT contact_id, 'invoice', id, created_at, number, status, NULL, NULL, NULL, total_cents
      FROM invoices
      UNION ALL
      SELECT contact_id, 'note', id, created_at, text, author_id, NULL, NULL, NULL, NULL
      FROM notes
    ) AS entries
    WHERE contact_id = ${contactId} AND ${page.after ?? sql`true`}
    ORDER BY ${sql.join(page.order, sql`, `)}
    LIMIT ${page.limit}`)
  const entries = rows.map((row) => ({ ...row, at: new Date(row.at) }))
  return page.toPage(entries, ({ at, id }) => [at, id])
}
