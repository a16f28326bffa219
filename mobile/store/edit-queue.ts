import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type EditableTable = 'contacts' | 'notes' | 'deals' | 'estimates'

export interface Edit {
  table: EditableTable
  /** A create brings its own UUID, which makes sending it twice harmless. */
  id: string
  action: 'create' | 'update'
  /** For an update, only the fields that changed. */
  body: Record<string, unknown>
  /** Names the record if the edit is refused later: "Maria Gonzalez". */
  label: string
  /** Shown until the server answers: the whole record for a create. Defaults to `body`. */
  preview?: object
}

export interface QueuedEdit extends Edit {
  key: string
  memberId: string
  /** The server's reason. A refused edit stays, with its text, until its author lets it go. */
  refusal?: string
}

export const editQueue = createSlice({
  name: 'editQueue',
  initialState: {
    edits: [] as QueuedEdit[],
    /** The edit whose form is still waiting for the server's answer. Never persisted. */
    awaitedKey: null as string | null,
  },
  reducers: {
    editQueued(state, { payload }: PayloadAction<QueuedEdit>) {
      state.edits.push(payload)
    },
    editAwaited(state, { payload }: PayloadAction<string | null>) {
      state.awaitedKey = payload
    },
    editRemoved(state, { payload }: PayloadAction<string>) {
      state.edits = state.edits.filter(({ key }) => key !== payload)
    },
    /** With no refusal, the edit waits its turn again. */
    editJudged(state, { payload }: PayloadAction<Pick<QueuedEdit, 'key' | 'refusal' | 'body'>>) {
      const edit = state.edits.find(({ key }) => key === payload.key)
      if (!edit) return
      edit.refusal = payload.refusal
      edit.body = payload.body
    },
  },
})

export const { editQueued, editAwaited, editRemoved, editJudged } = editQueue.actions
