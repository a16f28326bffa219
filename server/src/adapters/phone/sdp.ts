import { isIPv4 } from 'node:net'
import { parse } from 'sdp-transform'
import { FRAME_MS, SAMPLE_RATE_HZ } from './types.ts'

export const LAWS = { 0: 'PCMU', 8: 'PCMA' } as const
const OUR_KEY_PAYLOAD = 101
const REVERSED = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
} as const

type Direction = keyof typeof REVERSED
type LawPayload = keyof typeof LAWS

/** What the other party's description says about its audio. */
export interface RemoteMedia {
  address: string
  port: number
  payload: LawPayload
  keyPayload: number | undefined
  direction: Direction
  /** An answer repeats every stream in order, declining all but the audio, which is null here. */
  streams: (string | null)[]
}

export interface LocalMedia {
  address: string
  port: number
  sessionId: number
  version: number
}

export function isLawPayload(payload: number): payload is LawPayload {
  return payload in LAWS
}

/** Null when the description holds no G.711 audio over plain RTP and IPv4. */
export function readDescription(text: string): RemoteMedia | null {
  const session = parse(text)
  for (const media of session.media) {
    const address = (media.connection ?? session.connection)?.ip ?? ''
    const payload = String(media.payloads).split(' ').map(parseFloat).find(isLawPayload)
    const isAudio = media.type === 'audio' && media.protocol === 'RTP/AVP'
    const isReachable = isIPv4(address) && media.port > 0 && media.port < 65536
    if (!isAudio || !isReachable || payload === undefined) continue
    const keys = media.rtp.find(
      ({ codec, rate }) => /^telephone-event$/i.test(codec) && rate === SAMPLE_RATE_HZ
    )
    return {
      address,
      port: media.port,
      payload,
      keyPayload: keys && keys.payload >= 96 && keys.payload < 128 ? keys.payload : undefined,
      // Older equipment holds a call by giving no address.
      direction:
        address === '0.0.0.0' ? 'inactive' : (media.direction ?? session.direction ?? 'sendrecv'),
      streams: session.media.map((other) =>
        other === media ? null : `m=${other.type} 0 ${other.protocol} ${other.payloads}`
      ),
    }
  }
  return null
}

export function writeOffer(local: LocalMedia): string {
  return describe(local, audioLines(local, [0, 8], OUR_KEY_PAYLOAD, 'sendrecv'))
}

export function writeAnswer(local: LocalMedia, remote: RemoteMedia): string {
  const audio = audioLines(local, [remote.payload], remote.keyPayload, REVERSED[remote.direction])
  return describe(
    local,
    remote.streams.flatMap((declined) => declined ?? audio)
  )
}

/** A party that answers with its own number for keys may still send them under ours. */
export function isKeyPayload(payload: number, remote: RemoteMedia): boolean {
  return payload === remote.keyPayload || payload === OUR_KEY_PAYLOAD
}

function audioLines(
  { port }: LocalMedia,
  laws: LawPayload[],
  keyPayload: number | undefined,
  direction: Direction
): string[] {
  const keys = keyPayload === undefined ? [] : [keyPayload]
  return [
    `m=audio ${port} RTP/AVP ${[...laws, ...keys].join(' ')}`,
    ...laws.map((payload) => `a=rtpmap:${payload} ${LAWS[payload]}/${SAMPLE_RATE_HZ}`),
    ...keys.flatMap((payload) => [
      `a=rtpmap:${payload} telephone-event/${SAMPLE_RATE_HZ}`,
      `a=fmtp:${payload} 0-15`,
    ]),
    `a=ptime:${FRAME_MS}`,
    `a=${direction}`,
  ]
}

function describe({ address, sessionId, version }: LocalMedia, streams: string[]): string {
  const origin = `o=- ${sessionId} ${version} IN IP4 ${address}`
  return ['v=0', origin, 's=-', `c=IN IP4 ${address}`, 't=0 0', ...streams, ''].join('\r\n')
}
