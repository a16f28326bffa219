import { addNetworkStateListener } from 'expo-network'
import { persistStore } from 'redux-persist'
import { readToken } from '@/lib/token-store'
import { serverUrlOf } from './client'
import { createStore } from './create-store'
import { connectionChanged, tokenRestored } from './session'

export const store = createStore()

persistStore(store, null, () => {
  void readToken()
    .catch(() => null)
    .then((token) => store.dispatch(tokenRestored(token)))
})

// A network that returns proves nothing about the server; the next answer from it does.
addNetworkStateListener(({ isConnected }) => {
  if (isConnected === false) store.dispatch(connectionChanged(false))
})

/** The server's own links may be relative to it. */
export function serverLink(path: string): string {
  return new URL(path, serverUrlOf(store.getState())).href
}
