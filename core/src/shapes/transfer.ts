import * as z from 'zod'
import { Id } from './common.ts'

/** Takes `?callId=`, and then carries call audio. Joining also accepts. */
export const TRANSFER_AUDIO_PATH = '/api/transfers/audio'

/** A caller who is waiting for a person. */
export const Transfer = z.object({
  callId: Id,
  /** Their name, or their number while the name is unknown. */
  caller: z.string(),
  summary: z.string(),
  urgent: z.boolean(),
})
export type Transfer = z.infer<typeof Transfer>
