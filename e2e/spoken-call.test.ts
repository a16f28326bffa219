import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { isQuiet } from '../server/src/adapters/phone/audio.ts'
import { finishedCall, linesOf, pendingCallBacks } from '../server/test/line/phones.ts'
import { startTestServer } from '../server/test/support/server.ts'
import { startSoftphone } from './support/baresip.ts'
import { browserForFile, screenshot, see, tap } from './support/browser.ts'
import { startKamailio } from './support/kamailio.ts'

const CALLER_VOICE = 'john'
const ASK_FOR_PERSON = 'Can I speak to a real person, please?'
const NUMBERS = { absent: '+13125550181', member: '+13125550182', calledBack: '+13125550143' }
const CALLER = '+13125550142'

const open = browserForFile([
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
])
const phones = {}
const started = []
let server

async function softphone(number) {
  const phone = await startSoftphone({ numbers: [number] })
  started.push(phone)
  return phone
}

beforeAll(async () => {
  for (const [role, number] of Object.entries(NUMBERS)) phones[role] = await softphone(number)
  const urls = Object.entries(NUMBERS).map(([role, number]) => [number, phones[role].url])
  const carrier = await startKamailio({
    user: 'acme',
    password: 'pw',
    phones: Object.fromEntries(urls),
  })
  started.push(carrier)
  server = await startTestServer({ SPEECH: 'on', SIP_TRUNK_URL: `sip:acme:pw@${carrier.address}` })
  await server.newBusiness()
  const { speech } = server.runtime
  speech.fetchVoice(CALLER_VOICE)
  const voice = () => speech.voices().find(({ id }) => id === CALLER_VOICE).status
  const statuses = () => [speech.hearingStatus(), voice()]
  await vi.waitFor(
    () => expect(statuses()).toMatchObject([{ state: 'ready' }, { state: 'ready' }]),
    150_000
  )
})

afterAll(async () => {
  await server?.runtime.phoneLine.close()
  await server?.stop()
  await Promise.all(started.map((peer) => peer.stop()))
})

const voiced = (text) =>
  server.runtime.speech.say({ text, voiceId: CALLER_VOICE, sampleRateHz: 8000, urgency: 'live' })

const wordsIn = (samples) =>
  server.runtime.speech.hear({ samples, sampleRateHz: 8000 }, 'background')

// The first business sets the clock, which the tests share.
const newBusiness = () => server.newBusiness({ now: null })

const latestCall = async (business) => (await business.all('/calls'))[0]

async function dialAndSay(business, text) {
  const caller = await softphone(CALLER)
  await caller.dial(business.phoneNumber, server.runtime.phoneLine.address)
  const [greeting, line] = await Promise.all([caller.hearOut(), voiced(text)])
  caller.speak(line)
  return { caller, greeting }
}

async function transferringTo(number) {
  const business = await newBusiness()
  await business.patch(`/businesses/${business.id}`, { transferNumbers: [number] })
  return business
}

test('a spoken request for a quote ends in a text, and the app shows the call', async () => {
  const business = await newBusiness()
  const request = 'Hi, my name is Dana. I would like a quote for a new water heater.'
  const { caller, greeting } = await dialAndSay(business, request)
  expect(await wordsIn(greeting)).toMatch(/automated assistant/i)
  expect(isQuiet(await caller.hearOut())).toBe(false)
  await caller.hangUp()

  await expect
    .poll(() => business.deliveries('sms'))
    .toMatchObject([{ to: CALLER, body: expect.stringContaining('Ortega Plumbing') }])
  const call = await finishedCall(business)
  expect(call).toMatchObject({ outcome: 'wants_quote', contact: { type: 'lead', phone: CALLER } })

  const page = await open({ url: server.url, token: business.token, path: `/calls/${call.id}` })
  await see(page, /Lead$/, 'Transcript', linesOf(call, 'caller')[0])
  await expect
    .poll(() => page.getByText(call.summary).count(), { message: 'summary and note' })
    .toBe(2)
  await tap(page, 'Play the recording')
  await see(page, /^0:0[1-9] of /)
  await screenshot(page, 'spoken-call')
})

test('a transfer accepted in the browser carries sound both ways', async () => {
  const business = await newBusiness()
  const page = await open({ url: server.url, token: business.token, permissions: ['microphone'] })
  const { caller } = await dialAndSay(business, ASK_FOR_PERSON)
  await see(page, '(312) 555-0142', 'Waiting')
  await screenshot(page, 'live-call-waiting')
  const callSocket = page.waitForEvent('websocket')
  await tap(page, 'Accept')
  await see(page, 'On the line')
  await expect.poll(async () => (await latestCall(business)).handledBy).toBe('member')
  await screenshot(page, 'live-call-joined')

  // Chromium's stand-in for a microphone beeps.
  const heardBefore = caller.heard().length + 8000
  await expect
    .poll(() =>
      caller
        .heard()
        .subarray(heardBefore)
        .some((sample) => sample > 1000)
    )
    .toBe(true)
  const inBrowser = (await callSocket).waitForEvent(
    'framereceived',
    ({ payload }) => !isQuiet(new Int16Array(Uint8Array.from(payload).buffer))
  )
  caller.speak(await voiced('Hello, is that the plumber?'))
  await inBrowser
  await tap(page, 'Mute')
  await see(page, 'Unmute')
  await tap(page, 'Hang up')
  await caller.callEnded()
  expect(await finishedCall(business)).toMatchObject({
    outcome: 'transferred',
    memberId: business.memberId,
  })
})

describe.concurrent('with baresip at both ends', () => {
  test('check 4: a transfer that nobody answers ends as voicemail with a pending call-back', async ({
    expect,
  }) => {
    const business = await transferringTo(NUMBERS.absent)
    const { caller } = await dialAndSay(business, ASK_FOR_PERSON)
    expect(await phones.absent.rings()).toEqual({ from: business.phoneNumber, to: NUMBERS.absent })
    await phones.absent.callEnded()
    await expect
      .poll(async () => linesOf(await latestCall(business), 'assistant').at(-1))
      .toContain('take a message')
    await caller.hangUp()

    expect((await finishedCall(business)).outcome).toBe('voicemail')
    expect(await pendingCallBacks(business)).toHaveLength(1)
  })

  test('a member who presses 1 is bridged, and both go on being transcribed', async ({
    expect,
  }) => {
    const business = await transferringTo(NUMBERS.member)
    const { caller } = await dialAndSay(business, ASK_FOR_PERSON)
    await phones.member.rings()
    await phones.member.pickUp()
    await phones.member.hearOut()
    phones.member.press('1')
    await expect.poll(async () => (await latestCall(business)).handledBy).toBe('member')

    const heardBefore = caller.heard().length
    phones.member.speak(await voiced('Good morning, we can come over.'))
    caller.speak(await voiced('The water in my kitchen is cold.'))
    await expect
      .poll(async () => (await latestCall(business)).transcript.slice(-2))
      .toEqual(
        expect.arrayContaining([
          expect.objectContaining({ speaker: 'member', text: expect.stringMatching(/morning/i) }),
          expect.objectContaining({ speaker: 'caller', text: expect.stringMatching(/kitchen/i) }),
        ])
      )
    expect(await wordsIn(caller.heard().slice(heardBefore, heardBefore + 48_000))).toMatch(
      /morning/i
    )
    await phones.member.hangUp()
    await caller.callEnded()
    expect((await finishedCall(business)).outcome).toBe('transferred')
  })

  test('a missed caller is called back, and talks to the assistant', async ({ expect }) => {
    const business = await newBusiness()
    const customer = phones.calledBack
    await business.call(NUMBERS.calledBack)
    const [callBack] = await pendingCallBacks(business)
    await business.setClock(callBack.dueAt)

    expect(await customer.rings()).toEqual({ from: business.phoneNumber, to: NUMBERS.calledBack })
    await customer.pickUp()
    customer.speak(await voiced('Hello?'))
    await customer.hearOut()
    customer.speak(await voiced('What are your hours on Monday?'))
    await customer.hearOut()
    await customer.hangUp()

    const call = await finishedCall(business, 'out')
    expect(linesOf(call, 'assistant').join(' ')).toMatch(/returning your call.*8.*5/)
    await expect
      .poll(async () => (await business.get(`/follow-ups/${callBack.id}`)).status)
      .toBe('done')
  })
})
