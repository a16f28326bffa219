import { HOUR_MS } from '@crm/core/time'
import type { Secrets } from './secrets.ts'

export interface RecordKey {
  businessId: string
  id: string
}

const PERIOD_MS = 6 * HOUR_MS

/** For players and pictures, which cannot sign in. It stays the same for hours, so nothing reloads. */
export function recordToken(
  secrets: Secrets,
  purpose: string,
  { businessId, id }: RecordKey
): string {
  const expiresAt = (Math.floor(Date.now() / PERIOD_MS) + 2) * PERIOD_MS
  return secrets.sign(purpose, `${businessId} ${id} ${expiresAt}`)
}

export function readRecordToken(
  secrets: Secrets,
  purpose: string,
  token: string
): RecordKey | null {
  const [businessId, id, expiresAt] = secrets.verify(purpose, token)?.split(' ') ?? []
  return businessId && id && Number(expiresAt) > Date.now() ? { businessId, id } : null
}
