import { createSelector, nanoid } from '@reduxjs/toolkit'
import { isTemporary } from '@/lib/api-error'
import { api } from './api/base'
import type { AppThunk, RootState } from './create-store'
import { send, type Outcome } from './client'
import { editJudged, editQueued, editRemoved, type Edit } from './edit-queue'

export const selectOwnEdits = createSelector(
  [(state: RootState) => state.editQueue.edits, (state: RootState) => state.session.userId],
  (edits, userId) => edits.filter((edit) => edit.userId === userId)
)

export const selectWaitingEdits = createSelector([selectOwnEdits], (edits) =>
  edits.filter((edit) => edit.refusal === undefined)
)

/** Sends an edit now if it can, and otherwise queues it behind the others. */
export function submitEdit(edit: Edit): AppThunk<Promise<Outcome | 'queued'>> {
  return async (dispatch, getState) => {
    const { userId, online } = getState().session
    if (!userId) throw new Error('Sign in to make changes.')
    if (online && selectWaitingEdits(getState()).length === 0) {
      const outcome = await dispatch(deliver(edit))
      if (!outcome.error || isRefusal(outcome)) return outcome
    }
    dispatch(editQueued({ ...edit, key: nanoid(), userId }))
    return 'queued'
  }
}

/** Sends the signed-in user's edits in order, until one has to be tried later. */
export function replayEdits(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (;;) {
      const [edit] = selectWaitingEdits(getState())
      if (!edit) return
      const outcome = await dispatch(deliver(edit))
      if (!outcome.error) dispatch(editRemoved(edit.key))
      else if (!isRefusal(outcome)) return
      else dispatch(editJudged({ ...edit, refusal: outcome.error.message }))
    }
  }
}

function deliver({ table, id, action, body }: Edit): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState) => {
    const request =
      action === 'create'
        ? { url: `/${table}`, method: 'POST', data: { ...body, id } }
        : { url: `/${table}/${id}`, method: 'PATCH', data: body }
    const outcome = await send(request, { dispatch, getState })
    if (!outcome.error) {
      // Waiting for the fresh lists keeps the old value from flashing back.
      dispatch(api.util.invalidateTags([table]))
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()))
    }
    return outcome
  }
}

function isRefusal({ error }: Outcome): boolean {
  return error !== undefined && !isTemporary(error) && error.status !== 401
}
