import { describe, expect, it } from 'vitest'
import { fileUnfinishedTexts, receiveText } from '../../src/inbound/texts.ts'
import { replyReceived } from '../../src/outbox/replies.ts'
import { serverForFile } from '../support/server.ts'
import { DANA, received, write } from './support.ts'

const server = serverForFile()
const bodies = (messages) => messages.map(({ body }) => body)

async function setUp(details?: Record<string, unknown>) {
  const business = await server.newBusiness(details)
  const offer = (text: object) =>
    receiveText(server.runtime, {
      from: DANA.phone,
      to: business.phoneNumber,
      body: '',
      part: null,
      carrierId: null,
      ...text,
    })
  return { business, offer }
}

describe('a text', () => {
  it('goes to the business that has the number, and makes a stranger a lead', async () => {
    const [{ business }, { business: other }] = [await setUp(), await setUp()]
    await business.text(DANA.phone, 'Do you fix boilers?')
    expect(await business.all('/conversations')).toMatchObject([
      {
        channel: 'sms',
        unreadCount: 1,
        contact: { type: 'lead', phone: DANA.phone },
        lastMessage: { body: 'Do you fix boilers?' },
      },
    ])
    expect(await other.all('/messages')).toEqual([])
  })

  it('is read whichever way the carrier writes the numbers', async () => {
    const { business, offer } = await setUp()
    await offer({ from: '3125550177', to: business.phoneNumber.slice(1), body: 'one' })
    await offer({ from: '13125550177', to: business.phoneNumber.slice(2), body: 'tw\0o' })
    await offer({ to: '+13125550000', body: 'for nobody' })
    expect(await received(business)).toMatchObject([
      { address: DANA.phone, body: 'one' },
      { address: DANA.phone, body: 'two' },
    ])
  })

  it('from a short code or the team is kept but makes no lead, and the team is told why once', async () => {
    const { business, offer } = await setUp({ transferNumbers: [DANA.phone] })
    await offer({ from: '22395', body: 'Your code is 1234' })
    await offer({ body: 'On my way' })
    await offer({ body: 'Hello?' })
    expect(await received(business)).toHaveLength(3)
    expect(await business.all('/contacts')).toEqual([])
    expect(
      (await business.all('/messages')).filter(({ direction }) => direction === 'out')
    ).toMatchObject([
      { address: DANA.phone, body: expect.stringContaining('add this number as a contact') },
    ])
  })

  it('to a shared number lands with the contact who was last written to', async () => {
    const { business } = await setUp()
    await business.post('/contacts', DANA)
    const sam = await business.post('/contacts', { firstName: 'Sam', phone: DANA.phone })
    await write(business, sam.id, {})
    await business.text(DANA.phone, 'Thanks')
    expect(await received(business)).toMatchObject([{ contactId: sam.id }])
  })

  it('is stored, and its STOP holds, even if a subscriber fails on it', async () => {
    const { business } = await setUp()
    server.runtime.db.events.on(replyReceived, (scope) => {
      if (scope.businessId === business.id) throw new Error('A fault that this test provokes')
    })
    await business.text(DANA.phone, 'STOP')
    expect(await business.all('/contacts')).toMatchObject([{ optedOutSms: true }])
    expect(await received(business)).toHaveLength(1)
  })
})

describe('a long text', () => {
  it('arrives whole over SMPP, Unicode included', async () => {
    const { business } = await setUp()
    const body = 'The café’s boiler 🔧 makes a noise. '.repeat(8).trim()
    await business.text(DANA.phone, body)
    expect(bodies(await received(business))).toEqual([body])
  })

  it('is joined from parts in any order, repeated and mixed with another’s', async () => {
    const { business, offer } = await setUp()
    const part = (reference, index, body) => offer({ body, part: { reference, index, total: 3 } })
    await Promise.all([part(1, 3, 'c'), part(2, 1, 'x'), part(1, 1, 'a'), part(1, 3, 'c')])
    expect(await received(business)).toEqual([])
    await part(1, 2, 'b')
    await part(1, 2, 'b')
    await Promise.all([part(2, 3, 'z'), part(2, 2, 'y')])
    await fileUnfinishedTexts(server.runtime, Date.now() + 3_600_000)
    expect(bodies(await received(business))).toEqual(['abc', 'xyz'])
  })

  it('is shown with a gap when a part never comes', async () => {
    const { business, offer } = await setUp()
    await offer({ body: 'Please stop texting me. ', part: { reference: 7, index: 1, total: 3 } })
    await fileUnfinishedTexts(server.runtime)
    expect(await received(business)).toEqual([])
    await fileUnfinishedTexts(server.runtime, Date.now() + 3_600_000)
    expect(bodies(await received(business))).toEqual(['Please stop texting me. […]'])
    expect(await business.all('/contacts')).toMatchObject([{ optedOutSms: true }])
  })
})

describe('a repeat', () => {
  it('is dropped by its carrier id, while the same words under a new id are kept', async () => {
    const { business, offer } = await setUp()
    for (const carrierId of ['a', 'a', 'b']) await offer({ body: 'Hello?', carrierId })
    expect(await received(business)).toHaveLength(2)
  })

  it('without an id is dropped, unless we wrote in between', async () => {
    const { business, offer } = await setUp()
    await Promise.all([offer({ body: 'Yes' }), offer({ body: 'Yes' })])
    const [{ contactId }] = await received(business)
    await write(business, contactId, { body: 'And Friday?' })
    await offer({ body: 'Yes' })
    expect(bodies(await received(business))).toEqual(['Yes', 'Yes'])
  })

  it.each(['same', null])(
    'never swallows a second STOP, with the carrier id %s',
    async (carrierId) => {
      const { business, offer } = await setUp()
      for (const body of ['STOP', 'START', 'STOP']) await offer({ body, carrierId })
      expect(await business.all('/contacts')).toMatchObject([{ optedOutSms: true }])
    }
  )
})
