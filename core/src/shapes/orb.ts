import * as z from 'zod'
import { requiredText } from './common.ts'

export const OrbQuestion = z.object({ text: requiredText(500, 'Ask a question.') })
export type OrbQuestion = z.infer<typeof OrbQuestion>

/** Sending back the last answer's subject lets "and yesterday?" be understood. */
export const OrbContext = z.object({ subject: z.string().max(40).optional() })

export const OrbAnswer = z.object({
  /** As typed or as heard. Empty when the audio held no words. */
  question: z.string(),
  answer: z.string(),
  subject: z.string().nullable(),
})
export type OrbAnswer = z.infer<typeof OrbAnswer>
