import { lt, sql } from 'drizzle-orm'
import { createHash } from 'node:crypto'
import { arrivals } from '../db/schema/inbound.ts'
import type { Scope } from '../db/scope.ts'

/** False when something with these same marks was taken in less than `rememberMs` ago. */
export async function isFirstArrival({ tx }: Scope, marks: unknown[], rememberMs: number) {
  const fingerprint = createHash('sha256').update(JSON.stringify(marks)).digest('base64url')
  const expiresAt = new Date(Date.now() + rememberMs)
  const noted = await tx
    .insert(arrivals)
    .values({ fingerprint, expiresAt })
    .onConflictDoUpdate({
      target: [arrivals.businessId, arrivals.fingerprint],
      set: { expiresAt },
      setWhere: lt(arrivals.expiresAt, sql`now()`),
    })
    .returning({ fingerprint: arrivals.fingerprint })
  return noted.length > 0
}

/** PostgreSQL cannot store a NUL. */
export function storableText(text: string): string {
  return text.replaceAll('\0', '')
}
