import { HOUR_MS } from '@crm/core/time'
import { join } from 'node:path'
import type { CallRow } from '../../db/schema/calls.ts'
import type { Runtime } from '../../runtime.ts'

const LINK_PURPOSE = 'recording'
const LINK_PERIOD_MS = 6 * HOUR_MS

type RecordedCall = Pick<CallRow, 'businessId' | 'id'>

export function recordingPath({ settings }: Runtime, call: RecordedCall): string {
  return join(settings.DATA_DIR, 'recordings', call.businessId, `${call.id}.wav`)
}

/** Players cannot send a token. The link stays the same for hours, so a refresh does not restart one. */
export function recordingLink({ secrets }: Runtime, call: RecordedCall): string {
  const expiresAt = (Math.floor(Date.now() / LINK_PERIOD_MS) + 2) * LINK_PERIOD_MS
  const token = secrets.sign(LINK_PURPOSE, `${call.businessId} ${call.id} ${expiresAt}`)
  return `/api/recordings/${token}/call.wav`
}

export function readRecordingLink({ secrets }: Runtime, token: string): RecordedCall | null {
  const [businessId, id, expiresAt] = secrets.verify(LINK_PURPOSE, token)?.split(' ') ?? []
  return businessId && id && Number(expiresAt) > Date.now() ? { businessId, id } : null
}
