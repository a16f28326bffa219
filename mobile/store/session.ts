import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export interface SessionState {
  /** Typed in on phones. The web app uses the server that it came from. */
  serverUrl: string
  /** Undefined until the keychain has been read. Never persisted with the rest. */
  token: string | null | undefined
  /** Owns the queued edits. Not the user, who may move to another business. */
  memberId: string | null
  online: boolean
  /** Requests that a slow or failing server left unanswered, so that a saved answer is shown. */
  staleUrls: string[]
  clock: { offsetMs: number; readAtMs: number }
}

const initialState: SessionState = {
  serverUrl: '',
  token: undefined,
  memberId: null,
  online: true,
  staleUrls: [],
  clock: { offsetMs: 0, readAtMs: 0 },
}

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen(state, { payload }: PayloadAction<string>) {
      state.serverUrl = payload
    },
    tokenRestored(state, { payload }: PayloadAction<string | null>) {
      state.token = payload
    },
    /** A sign-in or a sign-out. Whatever was cached for the last person goes. */
    tokenReplaced(state, { payload }: PayloadAction<string | null>) {
      state.token = payload
      state.memberId = null
      state.staleUrls = []
    },
    identified(state, { payload }: PayloadAction<string | null>) {
      state.memberId = payload
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload
    },
    staleUrlsChanged(state, { payload }: PayloadAction<string[]>) {
      state.staleUrls = payload
    },
    clockRead: {
      prepare: (serverNow: string) => ({
        payload: { offsetMs: Date.parse(serverNow) - Date.now(), readAtMs: Date.now() },
      }),
      reducer(state, { payload }: PayloadAction<SessionState['clock']>) {
        state.clock = payload
      },
    },
  },
})

export const {
  serverChosen,
  tokenRestored,
  tokenReplaced,
  identified,
  connectionChanged,
  staleUrlsChanged,
  clockRead,
} = session.actions
