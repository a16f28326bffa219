import type { CallFindings } from '@crm/core/shapes/findings'
import type { CallRow } from '../db/schema/calls.ts'
import type { Runtime } from '../runtime.ts'
import type { Desk } from './dialogue/desk.ts'
import { returnCall } from './dialogue/guided-dialogue.ts'
import { messageForMachine } from './dialogue/wording.ts'
import { openDesk } from './open-desk.ts'
import { inPersonality } from './personality/worded-dialogue.ts'
import type { Dialogue, Turn } from './types.ts'

/** `call` is the outgoing one, and `earlier` is what the call being returned had reached. */
export async function createCallBackDialogue(
  runtime: Runtime,
  call: CallRow,
  earlier?: CallFindings
): Promise<Dialogue> {
  const desk = await openDesk(runtime, call)
  return inPersonality(returnCall(desk, earlier), desk.business)
}

/** Says nothing of the job, since anyone may play the machine's messages. */
export function machineMessage(business: Desk['business']): Turn {
  const say = messageForMachine(business)
  return { say, next: 'hang_up', mustHear: say.length }
}
