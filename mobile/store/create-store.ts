import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { persistReducer } from 'redux-persist'
import { alertPreferences } from './alert-preferences'
import { api } from './api/base'
import { editQueue } from './edit-queue'
import { ownCall } from './own-call'
import { createReactions } from './reactions'
import { savedAnswers } from './saved-answers'
import { session } from './session'

// redux-persist's own time-out would start from nothing and then overwrite the stored queue.
const stored = { storage: AsyncStorage, timeout: 0 }

const reducer = combineReducers({
  session: persistReducer(
    { ...stored, key: 'session', whitelist: ['serverUrl', 'memberId', 'clock'] },
    session.reducer
  ),
  savedAnswers: persistReducer({ ...stored, key: 'answers', throttle: 250 }, savedAnswers.reducer),
  editQueue: persistReducer({ ...stored, key: 'edits', whitelist: ['edits'] }, editQueue.reducer),
  alertPreferences: persistReducer({ ...stored, key: 'alerts' }, alertPreferences.reducer),
  ownCall: persistReducer({ ...stored, key: 'own-call' }, ownCall.reducer),
  [api.reducerPath]: api.reducer,
})

export function createStore() {
  return configureStore({
    reducer,
    devTools: __DEV__,
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(createReactions())
        .concat(api.middleware),
  })
}

export type RootState = ReturnType<typeof reducer>
export type AppStore = ReturnType<typeof createStore>
export type AppDispatch = AppStore['dispatch']
export type AppThunk<Result> = ThunkAction<Result, RootState, unknown, UnknownAction>
