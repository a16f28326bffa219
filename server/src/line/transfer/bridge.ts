import { HOUR_MS } from '@crm/core/time'
import { isQuiet } from '../../adapters/phone/audio.ts'
import type { CallLeg } from '../../adapters/phone/types.ts'
import type { LiveCall } from '../live-call.ts'
import { transcribeLeg } from '../voice/transcribe-leg.ts'

const LONGEST_BRIDGE_MS = 4 * HOUR_MS
const SAVE_EVERY_MS = 5000
const EASY_DELAY_MS = 60
const MAX_DELAY_MS = 600

/** Joins two people until one hangs up. The caller's leg goes on recording both. */
export async function bridgeCall(call: LiveCall, caller: CallLeg, member: CallLeg): Promise<void> {
  const { speech, log } = call.runtime
  forward(caller, member)
  forward(member, caller)
  const transcribe = (speaker: 'caller' | 'member', leg: CallLeg) =>
    transcribeLeg({
      leg,
      speech,
      log,
      onLine: ({ text, startedAtMs }) => call.addLine(speaker, text, startedAtMs),
    })
  const transcribers = [transcribe('caller', caller), transcribe('member', member)]
  const saver = setInterval(() => void call.save(), SAVE_EVERY_MS)
  const limit = setTimeout(caller.hangUp, LONGEST_BRIDGE_MS)

  await call.save()
  await Promise.race([caller.ended, member.ended])
  clearInterval(saver)
  clearTimeout(limit)
  caller.hangUp()
  member.hangUp()
  await Promise.all(transcribers.map((transcriber) => transcriber.finish()))
}

/** Delay that jitter has built up is won back in the pauses. */
export function forward(source: CallLeg, target: CallLeg): void {
  source.onAudio((frame) => {
    if (target.queuedMs < (isQuiet(frame) ? EASY_DELAY_MS : MAX_DELAY_MS)) void target.play(frame)
  })
}
