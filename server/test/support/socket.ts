import { once } from 'node:events'
import { WebSocket } from 'ws'

/** Connects and, given a token, signs in. `closed` answers with the close code. */
export async function openSocket(url: string, path: string, token?: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}${path}`)
  const frames: any[] = []
  socket.on('message', (data, isBinary) => frames.push(isBinary ? data : JSON.parse(String(data))))
  const closed = new Promise<number>((resolve) => socket.once('close', resolve))
  await once(socket, 'open')
  if (token) socket.send(JSON.stringify({ type: 'hello', token }))
  return { socket, frames, closed }
}
