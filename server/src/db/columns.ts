import { sql } from 'drizzle-orm'
import { foreignKey, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core'

interface TenantTable {
  businessId: AnyPgColumn
  id: AnyPgColumn
}

/** Milliseconds, as in a Date, so that a page's cursor matches its row exactly. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 })
}

/** Defaults to the business clock at the start of the transaction. */
export function stampedNow() {
  return instant()
    .notNull()
    .default(sql`business_now()`)
}

/** A table with this column gets row-level security from `secure_tenant_tables()`. */
export function owningBusiness() {
  return uuid()
    .notNull()
    .default(sql`current_business()`)
}

export function recordColumns() {
  return {
    businessId: owningBusiness(),
    id: uuid().notNull().defaultRandom(),
    createdAt: stampedNow(),
  }
}

/** Foreign keys bypass row security, so each includes the business. */
export function linkTo(
  name: string,
  businessId: AnyPgColumn,
  column: AnyPgColumn,
  parent: TenantTable
) {
  return foreignKey({
    name,
    columns: [businessId, column],
    foreignColumns: [parent.businessId, parent.id],
  })
}
