import { SOCKET_CLOSE, SocketHello } from '@crm/core/shapes/socket'
import { once } from 'node:events'
import type { Server } from 'node:http'
import { WebSocketServer, type WebSocket } from 'ws'
import { ACCESS_CHANGED, identify, isMember } from '../features/accounts/sign-ins.ts'
import { readFrame } from '../kernel/socket-frames.ts'
import type { SocketRoute } from '../kernel/route.ts'
import type { Runtime } from '../runtime.ts'

const HELLO_WAIT_MS = 10_000
const PING_EVERY_MS = 30_000
const MAX_FRAME_BYTES = 64 * 1024
const INTERNAL_ERROR = 1011

/** Signs each socket in by its first frame, and closes it when that sign-in ends. */
export function serveSockets(
  { db, log }: Runtime,
  server: Server,
  routes: readonly SocketRoute[]
): () => void {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES })
  const signIns = new WeakMap<WebSocket, { token: string; businessId: string }>()
  const awaitingPong = new WeakSet<WebSocket>()

  async function memberOrClose(socket: WebSocket, token: string) {
    const actor = await identify(db, token)
    if (actor && isMember(actor)) return actor
    socket.close(SOCKET_CLOSE.signedOut, 'Sign in to continue.')
    return undefined
  }

  async function admit(socket: WebSocket, route: SocketRoute, query: URLSearchParams) {
    const signal = AbortSignal.timeout(HELLO_WAIT_MS)
    const [frame]: unknown[] = await once(socket, 'message', { signal }).catch(() => [])
    const hello = readFrame(SocketHello, frame)
    if (!hello) return socket.close(SOCKET_CLOSE.malformed, 'Begin with a hello frame.')
    const actor = await memberOrClose(socket, hello.token)
    if (!actor || socket.readyState !== socket.OPEN) return
    signIns.set(socket, { token: hello.token, businessId: actor.businessId })
    await route.open(socket, actor, query)
  }

  function closeOnFault(socket: WebSocket) {
    return (err: unknown) => {
      log.error({ err }, 'A socket failed')
      socket.close(INTERNAL_ERROR)
    }
  }

  server.on('upgrade', (request, connection, head) => {
    const [path, query] = (request.url ?? '').split('?')
    const route = routes.find((candidate) => candidate.path === path)
    if (!route) return connection.destroy()
    sockets.handleUpgrade(request, connection, head, (socket) => {
      socket.on('error', () => socket.terminate())
      socket.on('pong', () => awaitingPong.delete(socket))
      admit(socket, route, new URLSearchParams(query)).catch(closeOnFault(socket))
    })
  })

  db.onSignal(ACCESS_CHANGED, (businessId) => {
    for (const socket of sockets.clients) {
      const signIn = signIns.get(socket)
      if (signIn?.businessId !== businessId) continue
      memberOrClose(socket, signIn.token).catch(closeOnFault(socket))
    }
  })

  const pinger = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate()
      else socket.ping()
      awaitingPong.add(socket)
    }
  }, PING_EVERY_MS)

  return () => {
    clearInterval(pinger)
    for (const socket of sockets.clients) socket.terminate()
  }
}
