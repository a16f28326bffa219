import pg from 'pg'

/** The database's own error, whether or not Drizzle has wrapped it. */
export function databaseFault(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error
  return error instanceof Error ? databaseFault(error.cause) : undefined
}

export function violates(error: unknown, constraint: string): boolean {
  return databaseFault(error)?.constraint === constraint
}
