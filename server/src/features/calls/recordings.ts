import { join } from 'node:path'
import { readRecordToken, recordToken, type RecordKey } from '../../kernel/record-token.ts'
import type { Runtime } from '../../runtime.ts'

const LINK_PURPOSE = 'recording'

export function recordingPath({ settings }: Runtime, call: RecordKey): string {
  return join(settings.DATA_DIR, 'recordings', call.businessId, `${call.id}.wav`)
}

export function recordingLink({ secrets }: Runtime, call: RecordKey): string {
  return `/api/recordings/${recordToken(secrets, LINK_PURPOSE, call)}/call.wav`
}

export function readRecordingLink({ secrets }: Runtime, token: string): RecordKey | null {
  return readRecordToken(secrets, LINK_PURPOSE, token)
}
