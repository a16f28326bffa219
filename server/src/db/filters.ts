import { eq, type Column, type GetColumnData, type SQL } from 'drizzle-orm'

/** A list's optional filter: no condition when the value was not given. */
export function matching<C extends Column>(
  column: C,
  value: GetColumnData<C, 'raw'> | undefined
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value)
}
