import { randomUUID } from 'node:crypto'
import { expect, onTestFinished } from 'vitest'
import { openPhoneLine } from '../../../src/adapters/phone/phone-line.ts'
import { bindUdp } from '../../../src/adapters/phone/udp.ts'
import { createLog } from '../../../src/kernel/log.ts'

export const BUSINESS = '+13125550100'
export const CUSTOMER = '+13125550142'

export async function openLine(options = {}) {
  const log = createLog('silent')
  const line = await openPhoneLine({
    log,
    host: '127.0.0.1',
    port: 0,
    loopbackOnly: true,
    ...options,
  })
  onTestFinished(() => line.close())
  const calls = []
  line.onCall((call) => calls.push(call))
  const port = Number(line.address.split(':')[1])
  const nextCall = async () => {
    await expect.poll(() => calls.length).toBeGreaterThan(0)
    return calls.shift()
  }
  return { line, calls, nextCall, port, trunk: { host: '127.0.0.1', port, login: undefined } }
}

export async function openSocket(host = '127.0.0.1') {
  const socket = await bindUdp(host, 0)
  onTestFinished(() => void socket.close())
  const received = []
  socket.on('message', (bytes) => received.push(bytes))
  const send = (data, port) => new Promise((done) => socket.send(data, port, '127.0.0.1', done))
  return { socket, received, send, port: socket.address().port }
}

export function sdp(port, { payloads = '0 8 101', extra = '' } = {}) {
  return (
    `v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n` +
    `m=audio ${port} RTP/AVP ${payloads}\r\na=rtpmap:101 telephone-event/8000\r\n${extra}`
  )
}

export function rtp({ payloadType = 0, sequence, timestamp = sequence * 160, payload }) {
  const header = Buffer.from([0x80, payloadType, 0, 0, 0, 0, 0, 0, 0, 0, 0, 7])
  header.writeUInt16BE(sequence, 2)
  header.writeUInt32BE(timestamp, 4)
  return Buffer.concat([header, Buffer.from(payload)])
}

/** One dialog written by hand, so that each test can bend the protocol. */
export async function handWrittenCaller(linePort, { host = '127.0.0.1', user = CUSTOMER } = {}) {
  const [signalling, media] = [await openSocket(host), await openSocket()]
  const callId = randomUUID()
  const messages = () => signalling.received.map(String)
  let toTag = ''

  function write(method, { cseq = 1, branch = method + cseq, target = BUSINESS, ...rest } = {}) {
    const { headers = [], body = '', type = 'application/sdp', to = target } = rest
    return [
      `${method} sip:${target}@127.0.0.1:${linePort} SIP/2.0`,
      `Via: SIP/2.0/UDP ${host}:${signalling.port};branch=z9hG4bK${branch}${callId};rport`,
      `From: <sip:${user}@carrier.test>;tag=caller`,
      `To: <sip:${to}@carrier.test>${method === 'CANCEL' ? '' : toTag}`,
      `Call-ID: ${callId}`,
      `CSeq: ${cseq} ${method}`,
      `Contact: <sip:caller@${host}:${signalling.port}>`,
      ...headers,
      ...(body ? [`Content-Type: ${type}`] : []),
      `Content-Length: ${body.length}`,
      '',
      body,
    ].join('\r\n')
  }

  async function final(cseq, method) {
    const find = () =>
      messages().find(
        (text) => /^SIP\/2.0 [2-6]/.test(text) && text.includes(`CSeq: ${cseq} ${method}`)
      )
    await expect.poll(find).toBeDefined()
    const text = find()
    if (method === 'INVITE') toTag = /\r\nTo: .*(;tag=\w+)/.exec(text)[1]
    const mediaPort = Number(/m=audio (\d+)/.exec(text)?.[1])
    return { status: Number(text.slice(8, 11)), text, mediaPort }
  }

  const send = (method, options) => signalling.send(write(method, options), linePort)
  const ask = (method, options = {}) =>
    send(method, options).then(() => final(options.cseq ?? 1, method))

  async function connect(line, body = sdp(media.port)) {
    await send('INVITE', { body })
    const leg = await (await line.nextCall()).answer()
    const answer = await final(1, 'INVITE')
    await send('ACK')
    return { leg, ...answer }
  }

  // Acknowledges the line's BYE, so that closing does not wait for it.
  signalling.socket.on('message', (bytes) => {
    const text = String(bytes)
    if (text.startsWith('BYE'))
      void signalling.send(text.replace(/^.*/, 'SIP/2.0 200 OK'), linePort)
  })
  return { signalling, media, messages, write, send, final, ask, connect }
}
