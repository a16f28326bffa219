import { createSocket, type Socket } from 'node:dgram'
import { once } from 'node:events'
import type { Peer } from './trunk.ts'

export interface PortRange {
  first: number
  last: number
}

export async function bindUdp(host: string, port: number): Promise<Socket> {
  const socket = createSocket('udp4')
  try {
    await once(socket.bind(port, host), 'listening')
  } catch (error) {
    socket.close()
    throw error
  }
  // A datagram that could not be sent is one more lost packet.
  return socket.on('error', () => {})
}

/** Takes even ports in turn, so that a new call does not get the last one's stray packets. */
export function createMediaPorts(host: string, range?: PortRange): () => Promise<Socket> {
  if (!range) return () => bindUdp(host, 0)
  const firstEven = range.first + (range.first % 2)
  const count = Math.floor((range.last - firstEven) / 2) + 1
  let turn = 0
  return async () => {
    for (let tries = 0; tries < count; tries++) {
      const socket = await bindUdp(host, firstEven + 2 * (turn++ % count)).catch(() => null)
      if (socket) return socket
    }
    throw new Error(`Every port in RTP_PORTS (${range.first}-${range.last}) is in use`)
  }
}

/** The address of ours that the system would use to reach the peer. Sends nothing. */
export async function localAddressTowards(peer: Peer): Promise<string> {
  const socket = createSocket('udp4')
  try {
    socket.connect(peer.port, peer.address)
    await once(socket, 'connect')
    return socket.address().address
  } finally {
    socket.close()
  }
}
