import type { CallFindings } from '@crm/core/shapes/findings'
import type { Dialogue, Turn } from '../assistant/types.ts'

const INVITATION = [
  'If there is gas, fire or an injury, hang up and call 911.',
  'Otherwise, please leave your name and a message now.',
]
const THANKS: Turn = { say: ['Thank you.', 'The team will get back to you.'], next: 'hang_up' }
const KEEP_LISTENING: Turn = { say: [], next: 'listen', expects: 'open' }
const LEFT_MESSAGE: CallFindings = {
  outcome: 'voicemail',
  message: 'A voice message is in the recording.',
}

/** Stands in while there is no hearing: the usual greeting, and then a plain answering machine. */
export function takeMessageOnly(usual: Dialogue): Dialogue {
  let hasSpoken = false
  return {
    async open() {
      const withoutQuestion = (await usual.open()).say.slice(0, -1)
      const say = [...withoutQuestion, ...INVITATION]
      return { ...KEEP_LISTENING, say, mustHear: say.length }
    },
    async respond({ kind }) {
      hasSpoken ||= kind === 'speech' || kind === 'unclear'
      return kind === 'silence' || kind === 'keys' ? THANKS : KEEP_LISTENING
    },
    transferFailed: async () => THANKS,
    findings: () => (hasSpoken ? LEFT_MESSAGE : { outcome: 'missed' }),
  }
}
