import { expect } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'
import { persistStore, type Persistor } from 'redux-persist'
import { http } from '@/store/client'
import { createStore } from '@/store/create-store'
import { answerWith, type Answer } from './harness'

/** A server that knows who is signed in. It lists the edits that reach it. */
export function answerEdits(answer: (request) => Answer, memberId?: string) {
  const edits: any[] = []
  answerWith((request) => {
    const id = memberId ?? String(request.headers.Authorization).replace('Bearer token of ', '')
    if (request.url === '/me') return [200, { member: { id } }]
    edits.push(request)
    return answer(request)
  })
  return edits
}

/** Holds up the next request, as a weak signal does, until the result is called. */
export function holdNextRequest(): () => void {
  const answer = http.defaults.adapter as any
  let release
  const held = new Promise((resolve) => (release = resolve))
  http.defaults.adapter = (config) => {
    http.defaults.adapter = answer
    return held.then(() => answer(config))
  }
  return release
}

/** Starts the app on what the device has stored. */
export async function launch() {
  const store = createStore()
  const persistor = await new Promise<Persistor>((ready) => {
    const made = persistStore(store, null, () => ready(made))
  })
  return { store, persistor }
}

export const emptied = (store) =>
  waitFor(() => expect(store.getState().editQueue.edits).toEqual([]))
