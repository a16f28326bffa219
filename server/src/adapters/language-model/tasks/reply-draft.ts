import * as z from 'zod'
import { isGrounded } from '../grounding.ts'
import type { LanguageModel } from '../types.ts'
import { withinLength } from './within-length.ts'

interface DraftRequest {
  businessName: string
  personality: string
  customerName: string | null
  channel: 'sms' | 'email'
  thread: readonly { direction: 'in' | 'out'; body: string }[]
  /** Written from the business's own data, and so the only source of prices, times and numbers. */
  rulesDraft: string
  isVaried?: boolean
  deadlineMs?: number
}

const RECENT_MESSAGES = 3
const LONGEST_MESSAGE_CHARS = 500
const LONGEST_REPLY_CHARS = { sms: 320, email: 900 }
/** Under the app's own time-out. */
const AWAITED_DEADLINE_MS = 12_000

const INSTRUCTIONS =
  'You write replies for a small home-service business. Reword the plain reply in the given tone, and mention what the customer wrote about. Keep its facts and its question. Promise nothing that it does not.'

const EXAMPLES = [
  {
    source: [
      'Tone: relaxed',
      'Customer: any chance you could look at the porch light soon',
      'Plain reply: Our next opening is Monday at 2:00 PM. Would that work?',
    ].join('\n'),
    output: {
      reply:
        'Happy to look at the porch light. Our next opening is Monday at 2:00 PM. Does that suit you?',
    },
  },
  {
    source: [
      'Tone: warm and upbeat',
      'Customer: How much would it be to fix a sagging gate?',
      'Plain reply: Hi Priya, we can give you a quote. Could you send a photo?',
    ].join('\n'),
    output: {
      reply: 'Hi Priya, we’d love to quote for that sagging gate! Could you send us a photo of it?',
    },
  },
  {
    source: [
      'Tone: formal',
      'Customer: the fan you put in is rattling again',
      'Plain reply: Thanks for your message. We will look into it and get back to you.',
    ].join('\n'),
    output: {
      reply:
        'We are sorry to hear that the fan is rattling. We will look into it and get back to you.',
    },
  },
]

export async function writeReplyDraft(
  model: Pick<LanguageModel, 'write'>,
  request: DraftRequest
): Promise<string | null> {
  const { businessName, customerName, personality, channel, thread, rulesDraft } = request
  const messages = thread.slice(-RECENT_MESSAGES).map(({ direction, body }) => {
    const text = withinLength(body, LONGEST_MESSAGE_CHARS).replace(/\s+/g, ' ')
    return `${direction === 'in' ? 'Customer' : 'We wrote'}: ${text}`
  })
  const written = await model.write({
    instructions: INSTRUCTIONS,
    examples: EXAMPLES,
    source: [
      `Tone: ${personality || 'friendly and brief'}`,
      ...messages,
      `Plain reply: ${rulesDraft}`,
    ].join('\n'),
    facts: [businessName, customerName ?? '', rulesDraft].join('\n'),
    shape: z.object({ reply: z.string().trim().min(10).max(LONGEST_REPLY_CHARS[channel]) }),
    maxTokens: 220,
    deadlineMs: request.deadlineMs ?? AWAITED_DEADLINE_MS,
    isAwaited: request.deadlineMs === undefined,
    isVaried: request.isVaried,
  })
  if (!written) return null
  const keepsQuestion = !rulesDraft.includes('?') || written.reply.includes('?')
  const keepsFigures = isGrounded(rulesDraft, `${businessName}\n${written.reply}`)
  return keepsQuestion && keepsFigures ? written.reply : null
}
