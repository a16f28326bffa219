import { once } from 'node:events'
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { StartupError } from '../kernel/errors.ts'

const DRAIN_MS = 5000

export interface Listener {
  server: Server
  url: string
  /** Ends the "starting" answers. */
  serve(app: typeof answerStarting): void
  close(): Promise<void>
}

/** Takes the port first, so that a busy one fails fast and links can name a port chosen by the system. */
export async function listen(host: string, port: number): Promise<Listener> {
  let handler = answerStarting
  const server = createServer((request, response) => handler(request, response))
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`)
  })
  const reachableHost = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host
  const hostInUrl = reachableHost.includes(':') ? `[${reachableHost}]` : reachableHost
  return {
    server,
    url: `http://${hostInUrl}:${(server.address() as AddressInfo).port}`,
    serve: (app) => (handler = app),
    async close() {
      if (!server.listening) return
      const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS)
      const sweep = setInterval(() => server.closeIdleConnections(), 50)
      await once(server.close(), 'close')
      clearTimeout(cutOff)
      clearInterval(sweep)
    },
  }
}

function answerStarting(_request: IncomingMessage, response: ServerResponse): void {
  const error = { code: 'starting', message: 'The server is starting. Try again in a moment.' }
  response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '1' })
  response.end(JSON.stringify({ error }))
}
