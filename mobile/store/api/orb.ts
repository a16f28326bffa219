import { OrbAnswer } from '@crm/core/shapes/orb'
import { api } from './base'

export interface OrbRequest {
  /** Typed words, or a WAV file's bytes. */
  question: string | ArrayBuffer
  subject?: string
}

const orbApi = api.injectEndpoints({
  endpoints: (build) => ({
    askOrb: build.mutation<OrbAnswer, OrbRequest>({
      query: ({ question, subject }) => ({
        url: '/orb/ask',
        method: 'POST',
        params: { subject },
        shape: OrbAnswer,
        ...(typeof question === 'string'
          ? { data: { text: question } }
          : { data: question, headers: { 'Content-Type': 'audio/wav' } }),
      }),
    }),
  }),
})

export const { useAskOrbMutation } = orbApi
