import { describe, expect, it } from 'vitest'
import { optOut } from '../../src/consent/ledger.ts'
import { DANA, received } from '../inbound/support.ts'
import { serverForFile, startTestServer } from '../support/server.ts'

const server = serverForFile()
const NIGHT = '2027-01-13T08:00:00Z'

async function setUp(details?: Record<string, unknown>) {
  const business = await server.newBusiness(details)
  const dana = await business.post('/contacts', DANA)
  const path = `/contacts/${dana.id}/consent`
  return {
    business,
    dana,
    path,
    consent: async (channel = 'sms') =>
      (await business.get(path)).channels.find((one) => one.channel === channel),
    texts: async () => (await business.deliveries('sms')).map(({ body }) => body),
    async campaign(channel: 'sms' | 'email') {
      const wording = { name: 'Winter check', subject: 'Winter check', body: 'A freeze is coming.' }
      const { id } = await business.post('/campaigns', {
        ...wording,
        channel,
        audience: { type: 'all' },
      })
      await business.post(`/campaigns/${id}/send`)
      return async () => (await business.all(`/messages?campaignId=${id}`))[0]
    },
  }
}

describe('by text', () => {
  it('STOP is confirmed once, at any hour, and START undoes it', async () => {
    const { business, consent, texts } = await setUp({ now: NIGHT })
    for (const body of ['Please don’t text me anymore', 'STOP', 'start'])
      await business.text(DANA.phone, body)
    await expect
      .poll(texts)
      .toEqual([
        expect.stringMatching(/^Ortega Plumbing: You are unsubscribed.*START/),
        expect.stringMatching(/^Ortega Plumbing: You will get our texts again/),
      ])
    expect(await consent()).toMatchObject({
      optedOut: false,
      history: [
        { optedOut: false, source: 'text', words: 'start' },
        { optedOut: true, source: 'text', words: 'Please don’t text me anymore' },
      ],
    })
  })

  it('HELP is answered even after STOP, and changes nothing', async () => {
    const { business, consent, texts } = await setUp()
    for (const body of ['STOP', 'help?']) await business.text(DANA.phone, body)
    await expect
      .poll(async () => (await texts())[1])
      .toMatch(/^Ortega Plumbing: For help.*\(872\) 555-/)
    expect((await consent()).optedOut).toBe(true)
  })

  it('"Start" from someone who never opted out is an ordinary reply', async () => {
    const { business } = await setUp()
    await business.text(DANA.phone, 'Start')
    expect(await received(business)).toMatchObject([{ kind: 'reply' }])
  })

  it('a message that waited through the night is skipped', async () => {
    const { business, campaign } = await setUp({ now: NIGHT })
    const message = await campaign('sms')
    await expect.poll(message).toMatchObject({ reason: 'Waiting until 8:00 AM' })
    await business.text(DANA.phone, 'STOP')
    await business.setClock('2027-01-13T14:00:00Z')
    await expect.poll(message).toMatchObject({ status: 'skipped', cause: 'opted_out' })
  })

  it('the operator can leave the confirmation to the carrier', async ({ onTestFinished }) => {
    const quiet = await startTestServer({ CONFIRM_OPT_OUT: 'off' })
    onTestFinished(() => quiet.stop())
    const business = await quiet.newBusiness()
    await business.text(DANA.phone, 'STOP')
    expect(await business.all('/contacts')).toMatchObject([{ optedOutSms: true }])
    expect(await business.all('/messages')).toMatchObject([{ direction: 'in' }])
  })
})

it('belongs to the business and the address, not to the contact', async () => {
  const [{ business, dana }, other] = [await setUp(), await setUp()]
  await business.post('/contacts', { firstName: 'Sam', phone: DANA.phone })
  await business.text(DANA.phone, 'STOP')
  await business.delete(`/contacts/${dana.id}`)
  await business.post('/contacts', DANA)
  expect(await business.all('/contacts')).toMatchObject(
    Array(2).fill({ optedOutSms: true, optedOutEmail: false })
  )
  expect((await other.consent()).optedOut).toBe(false)
})

it.each([
  ['Please stop calling me', false],
  ['Do not contact me again', true],
])('takes the spoken %j', async (words, coversMail) => {
  const { business, consent } = await setUp()
  await business.call(DANA.phone, words)
  expect(await consent()).toMatchObject({
    optedOut: true,
    byCustomer: true,
    history: [{ source: 'call', words }],
  })
  expect((await consent('email')).optedOut).toBe(coversMail)
})

it('takes a spoken request about e-mail for e-mail alone', async () => {
  const { business, consent } = await setUp()
  await business.call(DANA.phone, "Please don't email me")
  expect([(await consent()).optedOut, (await consent('email')).optedOut]).toEqual([false, true])
})

describe('the team', () => {
  it('can undo its own opt-out, but not once the customer has said it too', async () => {
    const { business, path, consent } = await setUp()
    await business.post(path, { channel: 'sms', optedOut: true, words: 'Asked at the door' })
    await business.post(path, { channel: 'sms', optedOut: false })
    expect((await consent()).history).toMatchObject([
      { optedOut: false },
      { source: 'member', memberName: 'Luis Ortega', words: 'Asked at the door' },
    ])

    await business.post(path, { channel: 'sms', optedOut: true })
    await business.text(DANA.phone, 'STOP')
    await business.post(path, { channel: 'sms', optedOut: true })
    expect(await business.raw('POST', path, { channel: 'sms', optedOut: false })).toMatchObject({
      status: 409,
      body: { error: { message: expect.stringContaining('START') } },
    })
  })

  it('imports opt-outs in bulk, and a second time changes nothing', async () => {
    const { business, consent } = await setUp()
    await business.text(DANA.phone, 'STOP')
    const numbers = Array.from({ length: 1000 }, (_, index) => `+1773555${1000 + index}`)
    const load = () =>
      server.runtime.db.inBusiness(business.id, (scope) =>
        optOut(scope, 'sms', [DANA.phone, ...numbers, numbers[0]], { source: 'import' })
      )
    expect([await load(), await load()]).toEqual([numbers, []])
    expect(await consent()).toMatchObject({ byCustomer: true, history: [{ source: 'text' }] })
  })
})

describe('the unsubscribe link', () => {
  async function mailed() {
    const setting = await setUp()
    await setting.campaign('email')
    await expect.poll(() => setting.business.deliveries('email')).toHaveLength(1)
    const [{ body }] = await setting.business.deliveries('email')
    return { ...setting, link: /http\S+unsubscribe\S+/.exec(body)[0] }
  }

  it('unsubscribes only on a POST, and the same page undoes it', async () => {
    const { link, consent, campaign } = await mailed()
    await fetch(link, { method: 'HEAD' })
    expect(await (await fetch(`${link}?undo=1`)).text()).toContain('<button>Unsubscribe')
    expect((await consent('email')).history).toEqual([])

    const oneClick = new FormData()
    oneClick.set('List-Unsubscribe', 'One-Click')
    for (const body of [oneClick, new URLSearchParams('List-Unsubscribe=One-Click')]) {
      expect((await fetch(link, { method: 'POST', body, redirect: 'manual' })).status).toBe(200)
    }
    expect(await consent('email')).toMatchObject({ optedOut: true, history: [{ source: 'link' }] })
    await expect.poll(await campaign('email')).toMatchObject({ cause: 'opted_out' })

    await fetch(link, { method: 'POST', body: new URLSearchParams('undo=1') })
    expect((await consent('email')).optedOut).toBe(false)
  })

  it('cannot be made over to another address', async () => {
    const { link } = await mailed()
    const [, base, text, signature] = /^(.*\/)(.*)\.(.*)$/.exec(link)
    const other = Buffer.from(
      Buffer.from(text, 'base64url').toString().replace('dana', 'sam')
    ).toString('base64url')
    expect((await fetch(`${base}${other}.${signature}`, { method: 'POST' })).status).toBe(404)
  })

  it('outlives the contact, and shows the business’s name as text', async () => {
    const { business, dana, link } = await mailed()
    await business.patch(`/businesses/${business.id}`, { name: '<b>Pipes</b>' })
    await business.delete(`/contacts/${dana.id}`)
    expect(await (await fetch(link, { method: 'POST' })).text()).toContain('&lt;b&gt;Pipes')
    expect(await business.post('/contacts', DANA)).toMatchObject({ optedOutEmail: true })
  })
})

it('lets only the owner narrow the window, and a change reaches what is waiting', async () => {
  const { business, campaign } = await setUp()
  const rules = { open: '13:00', close: '17:00', days: [2], heedsRecipientZone: false }
  expect((await (await business.addMember()).raw('PUT', '/sending-rules', rules)).status).toBe(403)
  await business.put('/sending-rules', rules)
  expect(await business.get('/sending-rules')).toEqual(rules)
  const message = await campaign('sms')
  await expect.poll(message).toMatchObject({ status: 'queued', reason: 'Waiting until 1:00 PM' })
  await business.put('/sending-rules', { ...rules, open: '09:00' })
  await expect.poll(message).toMatchObject({ status: 'delivered' })
})
