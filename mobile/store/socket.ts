import type { SocketHello } from '@crm/core/shapes/socket'
import { serverLink, store } from '.'

/** Opens one of the server's sockets and signs in on it. Add listeners; do not set `onopen`. */
export function openSocket(path: string): WebSocket {
  const socket = new WebSocket(serverLink(path).replace(/^http/, 'ws'))
  socket.binaryType = 'arraybuffer'
  socket.addEventListener('open', () => {
    const hello: SocketHello = { type: 'hello', token: store.getState().session.token ?? '' }
    socket.send(JSON.stringify(hello))
  })
  return socket
}
