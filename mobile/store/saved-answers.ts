import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { z } from 'zod'
import { tokenReplaced } from './session'

/** Android's storage cannot read back a value over 2 MB. */
const BUDGET_CHARS = 900_000

export interface SavedAnswer {
  url: string
  json: string
}

const SavedPage = z.object({ items: z.array(z.looseObject({ id: z.string() })) })

/** The server's latest answers, newest first, for reading offline. */
export const savedAnswers = createSlice({
  name: 'savedAnswers',
  initialState: { answers: [] as SavedAnswer[] },
  reducers: {
    answerSaved(state, { payload }: PayloadAction<SavedAnswer>) {
      const others = state.answers.filter(({ url }) => url !== payload.url)
      // Without the account's own answer the app could not open offline at all.
      const isAccount = ({ url }: SavedAnswer) => Number(url === '/me')
      const ranked = [payload, ...others].sort((a, b) => isAccount(b) - isAccount(a))
      let chars = 0
      state.answers = ranked.filter(({ json }) => {
        if (chars + json.length > BUDGET_CHARS) return false
        chars += json.length
        return true
      })
    },
  },
  extraReducers: (builder) => builder.addCase(tokenReplaced, () => ({ answers: [] })),
})

export const { answerSaved } = savedAnswers.actions

/** A record that was never opened may still be in a saved page of its list. */
export function findSavedAnswer(answers: readonly SavedAnswer[], wantedUrl: string): unknown {
  const [, listUrl, id] = /^(\/[\w-]+)\/([\w-]+)$/.exec(wantedUrl) ?? []
  const exact = answers.find(({ url }) => url === wantedUrl)
  if (exact) return JSON.parse(exact.json)
  return answers
    .filter(({ url }) => url.split('?')[0] === listUrl)
    .flatMap(({ json }) => SavedPage.safeParse(JSON.parse(json)).data?.items ?? [])
    .find((item) => item.id === id)
}
