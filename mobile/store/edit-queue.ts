import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { tokenReplaced } from './session'

export type EditableTable = 'contacts' | 'notes' | 'deals' | 'estimates' | 'campaigns'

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
  /** How often a server that was otherwise well has failed on it. */
  faultCount?: number
}

export const editQueue = createSlice({
  name: 'editQueue',
  initialState: {
    edits: [] as QueuedEdit[],
    /** The edit whose form is still waiting for the server's answer. Never persisted. */
    awaitedKey: null as string | null,
    /** The draft whose editor will send it at the next pause in typing. Never persisted. */
    typingKey: null as string | null,
  },
  reducers: {
    editQueued(state, { payload }: PayloadAction<QueuedEdit>) {
      state.edits.push(payload)
    },
    /** Takes the place of the draft's last version, and stands as that one stood. */
    draftTyped(state, { payload }: PayloadAction<QueuedEdit>) {
      const last = state.edits.find(
        ({ id, memberId }) => id === payload.id && memberId === payload.memberId
      )
      if (!last || last.key === state.typingKey) state.typingKey = payload.key
      if (last) Object.assign(last, payload)
      else state.edits.push(payload)
    },
    draftReleased(state, { payload }: PayloadAction<string>) {
      if (state.typingKey === payload) state.typingKey = null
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
      edit.faultCount = 0
    },
    editFaulted(state, { payload }: PayloadAction<string>) {
      const edit = state.edits.find(({ key }) => key === payload)
      if (edit) edit.faultCount = (edit.faultCount ?? 0) + 1
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tokenReplaced, (state) => {
      state.typingKey = null
    }),
})

export const {
  editQueued,
  draftTyped,
  draftReleased,
  editAwaited,
  editRemoved,
  editJudged,
  editFaulted,
} = editQueue.actions
