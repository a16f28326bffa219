import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core'
import { recordColumns } from '../columns.ts'

/** How far a running import has come, for whichever process is asked. */
export const importProgress = pgTable(
  'import_progress',
  { ...recordColumns(), done: integer().notNull(), total: integer().notNull() },
  (t) => [primaryKey({ columns: [t.businessId, t.id] })]
)
