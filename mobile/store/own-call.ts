import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { tokenReplaced } from './session'

export interface DialledCall {
  id: string
  contactId: string
  name: string
}

/** The call that the member has yet to report on. A phone may close the app while they talk. */
export const ownCall = createSlice({
  name: 'ownCall',
  initialState: { unreported: null as DialledCall | null },
  reducers: {
    ownCallDialled: (_state, { payload }: PayloadAction<DialledCall>) => ({ unreported: payload }),
    ownCallReported(state, { payload: id }: PayloadAction<string>) {
      if (state.unreported?.id === id) state.unreported = null
    },
  },
  extraReducers: (builder) => builder.addCase(tokenReplaced, () => ({ unreported: null })),
})

export const { ownCallDialled, ownCallReported } = ownCall.actions
