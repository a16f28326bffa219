import { describe, expect, it } from 'vitest'
import { readMailUrl } from '../../src/adapters/mail/mail-url.ts'
import { readDescription } from '../../src/adapters/phone/sdp.ts'
import { isLoopback } from '../../src/kernel/loopback.ts'
import { readSettings } from '../../src/kernel/settings.ts'

const LOOPBACK_IPV4 = ['127.0.0.1', '127.0.0.0', '127.255.255.255']
const LOOPBACK = [...LOOPBACK_IPV4, 'localhost', 'LocalHost', '[::1]']
const OTHERS = [
  ...['126.255.255.255', '128.0.0.1', '192.0.2.127', '12.7.0.1', '0.0.0.0'],
  ...['127.0.0.999', '127.0.0.01', '0127.0.0.1', '127.1', '127.0.0.1.1', '2130706433'],
  ...['127.0.0.1.mail.example', '127.mail.example', 'localhost.example', 'notlocalhost'],
  ...['localhost.', '[::]', '[::2]', '[::1:1]', '[2001:db8::1]', '[::ffff:192.0.2.1]'],
]

describe.each([
  ...LOOPBACK.map((host) => ({ host, isLocal: true })),
  ...OTHERS.map((host) => ({ host, isLocal: false })),
])('$host (this machine: $isLocal)', ({ host, isLocal }) => {
  it('is a peer of the sandbox only if it is this machine', () => {
    for (const [name, url] of Object.entries({
      SMPP_URL: `smpp://id:secret@${host}:2775`,
      SMTP_URL: `smtp://${host}`,
      IMAP_URL: `imap://localhost:secret@${host}`,
      SIP_TRUNK_URL: `sip:user:secret@${host}:5060;transport=udp`,
    })) {
      const read = expect(() => readSettings({ [name]: url }))
      if (isLocal) read.not.toThrow()
      else read.toThrow(name)
    }
  })

  it('gets a mail password in the clear only if it is this machine', () => {
    expect(readMailUrl(new URL(`smtp://user:secret@${host}`)).needsStartTls).toBe(!isLocal)
  })

  it('gets the sandbox’s audio only if it is this machine by IPv4 address', () => {
    const offer = `v=0\r\nc=IN IP4 ${host}\r\nt=0 0\r\nm=audio 4000 RTP/AVP 0\r\n`
    expect(isLoopback(readDescription(offer)?.address ?? '')).toBe(LOOPBACK_IPV4.includes(host))
  })
})

it.each(['', ' 127.0.0.1', '127.0.0.1\n', 'localhost\n', '127.0.0.1:25', '[::1', '[127.0.0.1]'])(
  'does not take %j for this machine',
  (host) => expect(isLoopback(host)).toBe(false)
)
