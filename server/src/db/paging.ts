import type { Page, PageQuery } from '@crm/core/shapes/common'
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import * as z from 'zod'
import { invalidField } from '../kernel/errors.ts'

type SortValue = string | number | boolean | Date

export interface Paging {
  /** Goes into `where`. Undefined on the first page. */
  after: SQL | undefined
  order: SQL[]
  limit: number
  toPage<Row>(rows: Row[], sortValues: (row: Row) => SortValue[]): Page<Row>
}

/** Keyset paging. The keys are never null, and together they are unique. */
export function paging(query: PageQuery, direction: 'asc' | 'desc', keys: SQLWrapper[]): Paging {
  const values = query.cursor ? readCursor(query.cursor, keys.length) : undefined
  const beyond = sql.raw(direction === 'asc' ? '>' : '<')
  return {
    after: values && sql`(${sql.join(keys, sql`, `)}) ${beyond} ${values}`,
    order: keys.map((key) => (direction === 'asc' ? asc(key) : desc(key))),
    limit: query.limit + 1,
    toPage(rows, sortValues) {
      const items = rows.slice(0, query.limit)
      const last = rows.length > query.limit ? items.at(-1) : undefined
      const nextCursor = last ? Buffer.from(JSON.stringify(sortValues(last))) : null
      return { items, nextCursor: nextCursor?.toString('base64url') ?? null }
    },
  }
}

const CursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]))

function readCursor(cursor: string, keyCount: number): SortValue[] {
  try {
    const json: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString())
    return CursorValues.length(keyCount).parse(json)
  } catch {
    throw invalidField('cursor', 'This cursor did not come from this list.')
  }
}
