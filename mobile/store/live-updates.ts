import { EVENT_SOCKET_PATH, ServerEvent, SOCKET_CLOSE } from '@crm/core/shapes/socket'
import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'
import { store } from '.'
import { accountApi } from './api/account'
import { api, isTable, refetchAll } from './api/base'
import { clockRead, connectionChanged, tokenReplaced } from './session'
import { openSocket } from './socket'

const FIRST_RETRY_MS = 500
const LONGEST_RETRY_MS = 10_000
/** A sending campaign changes rows far faster than lists are worth reloading. */
const REFRESH_GAP_MS = 400

/** Keeps the event socket open, and the cache fresh from it, until the result is called. */
export function startLiveUpdates(): () => void {
  const refresher = createRefresher()
  let socket: WebSocket | undefined
  let retry: ReturnType<typeof setTimeout> | undefined
  let retryMs = FIRST_RETRY_MS

  const disconnect = () => {
    clearTimeout(retry)
    const old = socket
    socket = undefined
    old?.close()
  }

  const connect = () => {
    disconnect()
    const current = openSocket(EVENT_SOCKET_PATH)
    socket = current
    current.addEventListener('message', ({ data }) => {
      const event = readEvent(data)
      if (!event || socket !== current) return
      retryMs = FIRST_RETRY_MS
      if (event.type === 'changed') refresher.add(event.resources)
      if (event.type === 'clock') {
        // Anything may have changed while the socket was down, or with the clock.
        store.dispatch(clockRead(event.now))
        store.dispatch(connectionChanged(true))
        refetchAll(store.dispatch)
      }
    })
    current.addEventListener('close', ({ code }) => {
      if (socket !== current) return
      if (code === SOCKET_CLOSE.signedOut) {
        store.dispatch(tokenReplaced(null))
        return
      }
      // A proxy may refuse sockets and pass requests, so a request decides whether we are offline.
      void store.dispatch(
        accountApi.endpoints.health.initiate(undefined, { subscribe: false, forceRefetch: true })
      )
      connectLater()
    })
  }

  const connectLater = () => {
    disconnect()
    retry = setTimeout(connect, retryMs)
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS)
  }

  // A dead link can leave its socket looking open, so a failed request starts a new one.
  let wasOnline = true
  const stopWatching = store.subscribe(() => {
    const { online } = store.getState().session
    if (wasOnline && !online) connectLater()
    wasOnline = online
  })

  const wakers = [
    addNetworkStateListener(({ isConnected }) => {
      if (isConnected) connect()
    }),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') connect()
    }),
  ]
  connect()
  return () => {
    for (const waker of wakers) waker.remove()
    stopWatching()
    refresher.stop()
    disconnect()
  }
}

function createRefresher() {
  const stale = new Set<string>()
  let pause: ReturnType<typeof setTimeout> | undefined
  const flush = () => {
    pause = undefined
    if (stale.size === 0) return
    store.dispatch(api.util.invalidateTags([...stale].filter(isTable)))
    stale.clear()
    pause = setTimeout(flush, REFRESH_GAP_MS)
  }
  return {
    add(tables: string[]) {
      for (const table of tables) stale.add(table)
      if (pause === undefined) flush()
    },
    stop: () => {
      clearTimeout(pause)
    },
  }
}

function readEvent(frame: unknown): ServerEvent | undefined {
  try {
    return ServerEvent.encode(ServerEvent.parse(JSON.parse(String(frame))))
  } catch {
    return undefined
  }
}
