import { createSelector, nanoid } from '@reduxjs/toolkit'
import { isTemporary } from '@/lib/api-error'
import { api } from './api/base'
import type { AppThunk, RootState } from './create-store'
import { send, type Outcome } from './client'
import { editAwaited, editJudged, editQueued, editRemoved, type Edit } from './edit-queue'

export const selectOwnEdits = createSelector(
  [(state: RootState) => state.editQueue, (state: RootState) => state.session.memberId],
  ({ edits, awaitedKey }, memberId) =>
    edits.filter((edit) => edit.memberId === memberId && edit.key !== awaitedKey)
)

export const selectWaitingEdits = createSelector([selectOwnEdits], (edits) =>
  edits.filter((edit) => edit.refusal === undefined)
)

/**
 * Every edit is stored first, so that it survives the app being closed while a weak signal holds
 * up its request, and so that none overtakes it. One that is first in line is sent at once.
 */
export function submitEdit(edit: Edit): AppThunk<Promise<Outcome | 'queued'>> {
  return async (dispatch, getState) => {
    const { session, editQueue } = getState()
    if (!session.memberId) throw new Error('Sign in to make changes.')
    const key = nanoid()
    const isFirst = editQueue.awaitedKey === null && selectWaitingEdits(getState()).length === 0
    const goesNow = session.online && isFirst
    if (goesNow) dispatch(editAwaited(key))
    dispatch(editQueued({ ...edit, key, memberId: session.memberId }))
    if (!goesNow) return 'queued'

    const outcome = await send(requestFor(edit), { dispatch, getState })
    const isSettled = !outcome.error || isRefusal(outcome)
    if (isSettled) dispatch(editRemoved(key))
    dispatch(editAwaited(null))
    if (!outcome.error) await dispatch(reload(edit))
    return isSettled ? outcome : 'queued'
  }
}

/** Sends the signed-in user's edits in order, until one has to be tried later. */
export function replayEdits(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (;;) {
      const [edit] = selectWaitingEdits(getState())
      if (!edit) return
      const outcome = await send(requestFor(edit), { dispatch, getState })
      if (outcome.error) {
        if (!isRefusal(outcome)) return
        dispatch(editJudged({ ...edit, refusal: outcome.error.message }))
      } else {
        await dispatch(reload(edit))
        dispatch(editRemoved(edit.key))
      }
    }
  }
}

function requestFor({ table, id, action, body }: Edit) {
  return action === 'create'
    ? { url: `/${table}`, method: 'POST', data: { ...body, id } }
    : { url: `/${table}/${id}`, method: 'PATCH', data: body }
}

/** Waiting for the fresh lists keeps the old value from flashing back. */
function reload({ table }: Edit): AppThunk<Promise<unknown>> {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([table]))
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()))
  }
}

function isRefusal({ error }: Outcome): boolean {
  return error !== undefined && !isTemporary(error) && error.status !== 401
}
