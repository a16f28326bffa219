import { SOCKET_CLOSE } from '@crm/core/shapes/socket'
import type { WebSocket } from 'ws'
import { createPacedLeg } from '../../adapters/phone/paced-leg.ts'
import { SAMPLE_RATE_HZ, type CallLeg } from '../../adapters/phone/types.ts'

const SAMPLE_BYTES = Int16Array.BYTES_PER_ELEMENT
const BYTES_PER_MS = (SAMPLE_RATE_HZ * SAMPLE_BYTES) / 1000
/** Speech that waited longer than this on a stalled link is no use in a conversation. */
const MAX_UNSENT_BYTES = 1000 * BYTES_PER_MS
const MAX_AHEAD_MS = 5000
/** Leaves room for a device whose clock runs fast. */
const MAX_PACE = 1.1
const CLOSED_NORMALLY = 1000
const CLOSED_WITHOUT_CODE = 1005

/** A call leg over an open socket. Closing the socket hangs up, from either end. */
export function createSocketLeg(socket: WebSocket): CallLeg {
  const { leg, receive, end } = createPacedLeg({
    send(frame) {
      if (socket.bufferedAmount < MAX_UNSENT_BYTES) socket.send(frame)
    },
    hangUp: () => socket.close(CLOSED_NORMALLY),
  })
  const startedAtMs = performance.now()
  let receivedMs = 0

  function refuse(reason: string) {
    socket.close(SOCKET_CLOSE.malformed, reason)
    end('connection_lost')
  }

  socket.on('message', (data: Buffer, isBinary) => {
    if (!isBinary || data.length % SAMPLE_BYTES !== 0) return refuse('Send only 16-bit audio.')
    receivedMs += data.length / BYTES_PER_MS
    if (receivedMs > (performance.now() - startedAtMs) * MAX_PACE + MAX_AHEAD_MS) {
      return refuse('Send audio no faster than it is spoken.')
    }
    receive(new Int16Array(new Uint8Array(data).buffer))
  })
  socket.once('close', (code) =>
    end(
      code === CLOSED_NORMALLY || code === CLOSED_WITHOUT_CODE ? 'they_hung_up' : 'connection_lost'
    )
  )
  if (socket.readyState !== socket.OPEN) end('connection_lost')
  return leg
}
