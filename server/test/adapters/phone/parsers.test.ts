import fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createPacedLeg } from '../../../src/adapters/phone/paced-leg.ts'
import { readDescription } from '../../../src/adapters/phone/sdp.ts'
import { parseSources, parseTrunkUrl } from '../../../src/adapters/phone/trunk.ts'
import { sdp } from './peers.ts'

test.each([
  ['sip:carrier.test', { host: 'carrier.test' }],
  [' SIP://127.0.0.1:5070;transport=udp', { host: '127.0.0.1', port: 5070 }],
  [
    'sip:acme:p%40ss@carrier.test',
    { host: 'carrier.test', login: { user: 'acme', password: 'p@ss' } },
  ],
  ['sips:carrier.test', null],
  ['sip:carrier.test;transport=tcp', null],
  ['sip:acme@carrier.test', null],
  ['sip:carrier.test:99999', null],
])('reads the trunk address %s', (text, trunk) => {
  expect(parseTrunkUrl(text)).toEqual(trunk)
})

test.each(['carrier.test', '10.0.0.0/33', '10.0.0'])('refuses the source %s', (source) => {
  expect(parseSources([source])).toBeNull()
})

test('a damaged description is read as usable audio or as none', () => {
  const clean = sdp(4000)
  const damaged = fc
    .tuple(fc.nat(clean.length), fc.nat(30), fc.oneof(fc.string(), fc.integer().map(String)))
    .map(([at, cut, put]) => clean.slice(0, at) + put + clean.slice(at + cut))
  fc.assert(
    fc.property(damaged, (text) => {
      const media = readDescription(text)
      return (
        !media ||
        (Number.isInteger(media.port) && media.port < 65_536 && [0, 8].includes(media.payload))
      )
    }),
    { seed: 1, numRuns: 2000 }
  )
})

test('a leg cuts audio into whole frames however it arrives', () => {
  fc.assert(
    fc.property(fc.array(fc.int16Array({ maxLength: 500, size: 'max' })), (pieces) => {
      const { leg, receive } = createPacedLeg({ send() {}, hangUp() {} })
      const heard = []
      leg.onAudio((frame) => heard.push(frame))
      pieces.forEach(receive)
      leg.hangUp()
      const samples = pieces.flatMap((piece) => [...piece])
      const whole = samples.slice(0, samples.length - (samples.length % 160))
      expect(heard.flatMap((frame) => [...frame])).toEqual(whole)
    }),
    { seed: 1 }
  )
})

test('a stall of our own is not heard as the other party’s silence', () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0)
  onTestFinished(() => void (vi.useRealTimers(), clock.mockRestore()))
  const [send, hear] = [vi.fn(), vi.fn()]
  const { leg } = createPacedLeg({ send, hangUp() {} })
  leg.onAudio(hear)
  clock.mockReturnValue(980)
  vi.runOnlyPendingTimers()
  leg.hangUp()
  expect([send.mock.calls.length, hear.mock.calls.length]).toEqual([50, 0])
})
