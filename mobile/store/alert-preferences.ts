import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type AlertKind = 'transfers' | 'calls' | 'appointments'

const initialState: Record<AlertKind, boolean> = {
  transfers: true,
  calls: true,
  appointments: true,
}

export const alertPreferences = createSlice({
  name: 'alertPreferences',
  initialState,
  reducers: {
    alertSwitched(state, { payload }: PayloadAction<{ kind: AlertKind; on: boolean }>) {
      state[payload.kind] = payload.on
    },
  },
})

export const { alertSwitched } = alertPreferences.actions
