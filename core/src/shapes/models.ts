import * as z from 'zod'

export const VOICE_IDS = ['basic', 'linda', 'john', 'cori'] as const
export const VoiceId = z.enum(VOICE_IDS)
export type VoiceId = z.infer<typeof VoiceId>

/** Needs no download, and speaks in place of any voice that has not arrived. */
export const BUILT_IN_VOICE_ID = 'basic' satisfies VoiceId
export const DEFAULT_VOICE_ID = 'linda' satisfies VoiceId

export const ModelStatus = z.discriminatedUnion('state', [
  z.object({ state: z.literal('off') }),
  z.object({ state: z.literal('absent') }),
  z.object({ state: z.literal('downloading'), percent: z.number() }),
  z.object({ state: z.literal('ready') }),
  z.object({ state: z.literal('failed'), reason: z.string() }),
])
export type ModelStatus = z.infer<typeof ModelStatus>

export const Voice = z.object({
  id: VoiceId,
  name: z.string(),
  description: z.string(),
  status: ModelStatus,
})
export type Voice = z.infer<typeof Voice>

export const Models = z.object({
  hearing: ModelStatus,
  understanding: ModelStatus,
  writing: ModelStatus,
  voices: z.array(Voice),
})
export type Models = z.infer<typeof Models>
