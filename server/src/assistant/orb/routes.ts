import { OrbAnswer, OrbContext, OrbQuestion } from '@crm/core/shapes/orb'
import { hearClip, MAX_CLIP_BYTES } from '../../adapters/speech/clip.ts'
import { route, type Route } from '../../kernel/route.ts'
import type { Runtime } from '../../runtime.ts'
import { askOrb } from './ask.ts'

export function orbRoutes(runtime: Runtime): Route[] {
  return [
    route({
      method: 'post',
      path: '/api/orb/ask',
      summary: "Ask about the business's own data, as text or as a WAV file",
      access: 'member',
      query: OrbContext,
      body: { maxBytes: MAX_CLIP_BYTES, orJson: OrbQuestion },
      answer: OrbAnswer,
      async handle({ actor, query, body }) {
        const question = Buffer.isBuffer(body) ? await hearClip(runtime.speech, body) : body.text
        return askOrb(runtime, actor.businessId, question, query.subject)
      },
    }),
  ]
}
