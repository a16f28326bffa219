import type { CallLeg } from '../adapters/phone/types.ts'
import type { Dialogue } from '../assistant/types.ts'
import { recordingPath } from '../features/calls/recordings.ts'
import type { Runtime } from '../runtime.ts'
import type { CallerChannel } from './caller-channel.ts'
import type { LiveCall } from './live-call.ts'
import { takeMessageOnly } from './message-dialogue.ts'
import { startRecording } from './recording.ts'
import { switchboardOf } from './switchboard.ts'
import { createVoiceChannel } from './voice/voice-channel.ts'

/** Records a connected call around `talk`, and ends the call whatever goes wrong. */
export async function runVoiceCall<Result>(
  call: LiveCall,
  leg: CallLeg,
  talk: (channel: CallerChannel) => Promise<Result>
): Promise<Result> {
  const { runtime, business, row } = call
  const { speech, log } = runtime
  switchboardOf(runtime).hangUpAtStop(leg)
  const recording = await startRecording(leg, recordingPath(runtime, row), log)
  call.update({ recorded: recording !== null })
  const channel = createVoiceChannel({ leg, speech, voiceId: business.voiceId, log })
  try {
    return await talk(channel)
  } finally {
    channel.close()
    await Promise.all([call.end(), recording?.finished])
  }
}

export function fitToHearing({ speech }: Runtime, dialogue: Dialogue): Dialogue {
  return speech.hearingStatus().state === 'ready' ? dialogue : takeMessageOnly(dialogue)
}
