import { randomInt } from 'node:crypto'
import type { RemoteInfo, Socket } from 'node:dgram'
import g711 from 'alawmulaw'
import { RtpHeader, RtpPacket } from 'werift-rtp'
import { isKeyPayload, isLawPayload, LAWS, type RemoteMedia } from './sdp.ts'
import { FRAME_SAMPLES } from './types.ts'

const CODECS = { PCMU: g711.mulaw, PCMA: g711.alaw }
const KEYS = '0123456789*#'
const KEY_END_REPEATS = 3
const KEY_SAMPLES = 800
const MAX_PACKET_BYTES = 1500
const MAX_FILLED_PACKETS = 5
const MAX_LATE_PACKETS = 100

export interface RtpListener {
  receive(audio: Int16Array): void
  press(key: string): void
}

export interface RtpStream {
  /** Until this is called nothing is sent or accepted. */
  connect(remote: RemoteMedia): void
  send(frame: Int16Array): void
  sendKey(key: string): void
  /** How long the other party has sent nothing although it should. */
  quietMs(): number
  close(): void
}

export function createRtpStream(socket: Socket, listener: RtpListener): RtpStream {
  const ssrc = randomInt(2 ** 32)
  let sequenceNumber = randomInt(2 ** 16)
  let timestamp = randomInt(2 ** 32)
  let remote: RemoteMedia | undefined
  let sourcePort: number | undefined
  let previous: RtpHeader | undefined
  let lastKeyTimestamp: number | undefined
  let heardAt = performance.now()

  socket.on('message', (bytes, source) => {
    const packet = source.address === remote?.address ? readPacket(bytes) : null
    if (!remote || !packet) return
    const { header, payload } = packet
    const isKey = isKeyPayload(header.payloadType, remote)
    if (!isKey && !isLawPayload(header.payloadType)) return
    if (!isFromPeer(source, remote)) return
    heardAt = performance.now()
    const lost = countLost(previous, header)
    if (lost === null) return
    previous = header
    if (!isLawPayload(header.payloadType)) return takeKey(header, payload)
    if (lost > 0 && lost <= MAX_FILLED_PACKETS) {
      listener.receive(new Int16Array(lost * payload.length))
    }
    listener.receive(CODECS[LAWS[header.payloadType]].decode(payload))
  })

  // Some gateways send from another port than they listen on. The announced one always wins.
  function isFromPeer(source: RemoteInfo, media: RemoteMedia): boolean {
    if (sourcePort === undefined || source.port === media.port) sourcePort = source.port
    return source.port === sourcePort
  }

  // Every packet of one press carries the timestamp of its start (RFC 4733).
  function takeKey(header: RtpHeader, payload: Buffer): void {
    const key = payload.length >= 4 ? KEYS[payload.readUInt8(0)] : undefined
    if (key === undefined || header.timestamp === lastKeyTimestamp) return
    lastKeyTimestamp = header.timestamp
    listener.press(key)
  }

  function transmit(payloadType: number, payload: Buffer, marker = false): void {
    if (remote?.direction !== 'sendrecv' && remote?.direction !== 'recvonly') return
    sequenceNumber = (sequenceNumber + 1) & 0xffff
    const header = new RtpHeader({ payloadType, sequenceNumber, timestamp, ssrc, marker })
    socket.send(new RtpPacket(header, payload).serialize(), remote.port, remote.address)
  }

  function advance(): void {
    timestamp = (timestamp + FRAME_SAMPLES) >>> 0
  }

  return {
    connect(media) {
      if (media.address !== remote?.address || media.port !== remote.port) sourcePort = undefined
      remote = media
      heardAt = performance.now()
    },
    send(frame) {
      advance()
      if (remote) transmit(remote.payload, Buffer.from(CODECS[LAWS[remote.payload]].encode(frame)))
    },
    sendKey(key) {
      if (remote?.keyPayload === undefined || !KEYS.includes(key)) return
      advance()
      const ending = Buffer.from([KEYS.indexOf(key), 0x8a, KEY_SAMPLES >> 8, KEY_SAMPLES & 0xff])
      for (let repeat = 0; repeat < KEY_END_REPEATS; repeat++) {
        transmit(remote.keyPayload, ending, repeat === 0)
      }
    },
    quietMs: () => (remote?.direction === 'sendrecv' ? performance.now() - heardAt : 0),
    close() {
      remote = undefined
      socket.close()
    },
  }
}

function readPacket(bytes: Buffer): RtpPacket | null {
  if (bytes.length > MAX_PACKET_BYTES) return null
  try {
    const packet = RtpPacket.deSerialize(bytes)
    return packet.header.version === 2 ? packet : null
  } catch {
    return null
  }
}

/** Null for a repeated or overtaken packet, whose moment has passed. */
function countLost(previous: RtpHeader | undefined, next: RtpHeader): number | null {
  if (previous?.ssrc !== next.ssrc) return 0
  const behind = (previous.sequenceNumber - next.sequenceNumber) & 0xffff
  return behind <= MAX_LATE_PACKETS ? null : 0xffff - behind
}
