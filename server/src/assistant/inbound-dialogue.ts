import type { CallRow } from '../db/schema/calls.ts'
import type { Runtime } from '../runtime.ts'
import { answerCall } from './dialogue/guided-dialogue.ts'
import { openDesk } from './open-desk.ts'
import type { Dialogue } from './types.ts'

export async function createInboundDialogue(runtime: Runtime, call: CallRow): Promise<Dialogue> {
  return answerCall(await openDesk(runtime, call))
}
