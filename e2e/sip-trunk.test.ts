import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { isQuiet, tone } from '../server/src/adapters/phone/audio.ts'
import { openPhoneLine } from '../server/src/adapters/phone/phone-line.ts'
import { parseTrunkUrl } from '../server/src/adapters/phone/trunk.ts'
import { createLog } from '../server/src/kernel/log.ts'
import { startTestServer } from '../server/test/support/server.ts'
import { startSoftphone } from './support/baresip.ts'
import { startKamailio } from './support/kamailio.ts'

const BUSINESS = '+13125550100'
const CUSTOMER = '+13125550142'
let phone, carrier

beforeAll(async () => {
  phone = await startSoftphone({ numbers: [CUSTOMER], codec: 'PCMA' })
  carrier = await startKamailio({
    user: 'acme',
    password: 'secret',
    phones: { [CUSTOMER]: phone.url },
  })
})
afterAll(() => Promise.all([phone?.stop(), carrier?.stop()]))

async function signIn(password) {
  const trunk = parseTrunkUrl(`sip:acme:${password}@${carrier.address}`)
  const line = await openPhoneLine({ log: createLog('silent'), host: '127.0.0.1', port: 0, trunk })
  onTestFinished(() => line.close())
  return line
}

test('a wrong password is named as the reason that calls cannot arrive', async () => {
  const line = await signIn('wrong')
  await expect.poll(() => line.problem()).toContain('refused the user name or password')
})

test('a registered line takes a call with sound and keys', async () => {
  const line = await signIn('secret')
  await expect.poll(() => line.problem()).toBeNull()
  const arriving = new Promise((resolve) =>
    line.onCall(async (call) => resolve({ call, leg: await call.answer() }))
  )
  await phone.dial(BUSINESS, carrier.address)
  const { call, leg } = await arriving
  expect(call).toMatchObject({ from: CUSTOMER, dialled: [BUSINESS] })

  const [keys, sounds] = [[], []]
  leg.onKey((key) => keys.push(key))
  leg.onAudio((frame) => isQuiet(frame) || sounds.push(frame))
  phone.speak(tone([440], 400))
  await expect.poll(() => sounds.length).toBeGreaterThan(15)
  phone.press('1')
  await expect.poll(() => keys).toEqual(['1'])
  await leg.play(tone([880], 400))
  expect(isQuiet(await phone.hearOut())).toBe(false)
  await phone.hangUp()
  expect(await leg.ended).toBe('they_hung_up')
})

test('a challenged call rings, is cancelled, and is then answered', async () => {
  const line = await signIn('secret')
  const request = { from: BUSINESS, to: CUSTOMER, ringMs: 30_000 }
  const stop = new AbortController()
  const cancelled = line.dial({ ...request, signal: stop.signal })
  expect(await phone.rings()).toEqual({ from: BUSINESS, to: CUSTOMER })
  stop.abort()
  await phone.callEnded()
  expect(await cancelled).toEqual({ kind: 'no_answer' })

  const dialling = line.dial(request)
  await phone.rings()
  await phone.pickUp()
  const { leg } = await dialling
  leg.hangUp()
  await phone.callEnded()
})

test('a live server registers, greets a caller aloud and logs the call', async () => {
  const code = 'operator-code'
  const server = await startTestServer({
    MODE: 'live',
    SPEECH: 'on',
    SIGN_UP_CODE: code,
    PHONE_NUMBERS: BUSINESS,
    SIP_HOST: '127.0.0.1',
    SIP_PORT: '0',
    SIP_TRUNK_URL: `sip:acme:secret@${carrier.address}`,
  })
  onTestFinished(server.stop)
  const business = await server.newBusiness({ code })
  await expect.poll(() => server.runtime.phoneLine.problem()).toBeNull()

  await phone.dial(BUSINESS, carrier.address)
  await expect.poll(() => isQuiet(phone.heard())).toBe(false)
  await phone.hangUp()

  await expect
    .poll(() => business.all('/calls'))
    .toMatchObject([{ from: CUSTOMER, to: BUSINESS, outcome: 'missed', status: 'done' }])
})
