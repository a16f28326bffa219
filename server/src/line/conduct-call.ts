import type { TranscriptLine } from '@crm/core/shapes/call'
import type { CallerInput, Dialogue } from '../assistant/types.ts'
import type { CallRow } from '../db/schema/calls.ts'
import { endCall, saveCallProgress, type CallProgress } from '../features/calls/lifecycle.ts'
import type { Runtime } from '../runtime.ts'
import type { CallerChannel } from './caller-channel.ts'

/** Runs one started call to its end, and ends it whatever goes wrong. */
export async function conductCall(
  { db }: Runtime,
  call: CallRow,
  dialogue: Dialogue,
  channel: CallerChannel
): Promise<void> {
  const startedMs = performance.now()
  const elapsedSec = () => Math.round((performance.now() - startedMs) / 100) / 10
  const transcript: TranscriptLine[] = []
  const progress = (): CallProgress => ({
    transcript,
    findings: dialogue.findings(),
    durationSec: Math.ceil(elapsedSec()),
  })

  try {
    let turn = await dialogue.open()
    for (;;) {
      transcript.push({ speaker: 'assistant', text: turn.say.join(' '), atSec: elapsedSec() })
      if (turn.next !== 'listen') return await channel.tell(turn)
      const [input] = await Promise.all([
        channel.ask(turn),
        db.inBusiness(call.businessId, (scope) => saveCallProgress(scope, call.id, progress())),
      ])
      if (input.kind === 'hung_up') return
      const text = inputAsText(input)
      if (text) transcript.push({ speaker: 'caller', text, atSec: elapsedSec() })
      turn = await dialogue.respond(input)
    }
  } finally {
    await db.inBusiness(call.businessId, (scope) => endCall(scope, call.id, progress()))
  }
}

function inputAsText(input: CallerInput): string | undefined {
  if (input.kind === 'speech') return input.text
  return input.kind === 'keys' ? `(pressed ${input.digits})` : undefined
}
