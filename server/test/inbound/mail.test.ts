import MailComposer from 'nodemailer/lib/mail-composer'
import { describe, expect, it } from 'vitest'
import { receiveMail } from '../../src/inbound/mail.ts'
import { serverForFile } from '../support/server.ts'
import { DANA, mailboxOf, rawMail, received, write } from './support.ts'

const server = serverForFile()

async function setUp() {
  const business = await server.newBusiness()
  const dana = await business.post('/contacts', DANA)
  const sent = await write(business, dana.id, { channel: 'email', subject: 'Your quote' })
  const arrive = (headers: Record<string, string>, body: string) =>
    receiveMail(server.runtime, rawMail({ To: mailboxOf(business), ...headers }, body))
  const consent = async () => (await business.get(`/contacts/${dana.id}/consent`)).channels[1]
  const report = (type: string, fields: string, returned = `Message-ID: ${sent.providerId}`) =>
    arrive(
      {
        From: 'MAILER-DAEMON@example.net',
        'Content-Type': `multipart/report; report-type=${type}; boundary=b`,
      },
      `--b\n\nSorry.\n--b\nContent-Type: message/${type}\n\n${fields}\n\n--b\nContent-Type: text/rfc822-headers\n\n${returned}\n\n--b--\n`
    )
  return { business, dana, sent, arrive, consent, report }
}

describe('routing', () => {
  it('takes a stranger’s mail through the mailbox and makes a lead', async () => {
    const business = await server.newBusiness()
    await business.post('/sandbox/mail', Buffer.from([0, 255, 13, 10, 13, 10, 1]))
    await business.post(
      '/sandbox/mail',
      rawMail({ From: '"Nair, Priya" <Priya@Example.com>' }, 'Do you fix boilers?')
    )
    await expect
      .poll(() => business.all('/conversations'))
      .toMatchObject([
        {
          channel: 'email',
          unreadCount: 1,
          contact: {
            firstName: 'Priya',
            lastName: 'Nair',
            email: 'priya@example.com',
            type: 'lead',
          },
        },
      ])
  })

  it('falls back on In-Reply-To, keeps the thread, and answers the address that wrote', async () => {
    const { business, sent, arrive } = await setUp()
    await arrive(
      {
        To: 'hello@example.com',
        From: 'dana@work.example',
        'In-Reply-To': sent.providerId,
        Subject: 'RE: Your quote',
      },
      'Fine'
    )
    expect(await received(business)).toMatchObject([{ conversationId: sent.conversationId }])
    expect(await business.get(`/conversations/${sent.conversationId}`)).toMatchObject({
      address: 'dana@work.example',
      replySubject: 'Re: Your quote',
    })
  })

  it('puts the plus-address first, and never goes by the sender', async () => {
    const [first, second] = [await setUp(), await setUp()]
    await second.arrive({ 'In-Reply-To': first.sent.providerId }, 'For the second')
    await first.arrive({ To: 'hello@example.com' }, 'For nobody')
    await first.arrive({ To: `hello+${'0'.repeat(32)}@example.com` }, 'For no business')
    expect(await received(first.business)).toEqual([])
    expect(await received(second.business)).toMatchObject([{ contactId: second.dana.id }])
  })

  it('stores a mail that is offered twice once', async () => {
    const { business, arrive } = await setUp()
    await Promise.all([1, 2].map(() => arrive({ 'Message-ID': '<same@example.com>' }, 'Hello')))
    expect(await received(business)).toHaveLength(1)
  })
})

describe('the words', () => {
  const QUOTED =
    'Here is your quote.\n\n-- \nOrtega Plumbing\nUnsubscribe: https://crm.example/unsubscribe/x'
  const marked = QUOTED.replace(/^/gm, '> ')

  it.each([
    [
      'Gmail',
      {},
      `Friday works.\n\nOn Tue, Jan 12, 2027 at 10:00 AM Ortega Plumbing <\nhello@example.com> wrote:\n\n${marked}`,
    ],
    [
      'iPhone',
      {},
      `Friday works.\n\nSent from my iPhone\n\n> On Jan 12, 2027, at 10:00, Ortega <hello@example.com> wrote:\n${marked}`,
    ],
    [
      'Outlook',
      {},
      `Friday works.\n\n________________________________\nFrom: Ortega Plumbing <hello@example.com>\nSent: Tuesday\nSubject: Your quote\n\n${QUOTED}`,
    ],
    [
      'older Outlook',
      {},
      `Friday works.\n\n-----Original Message-----\nFrom: Ortega Plumbing <hello@example.com>\n\n${QUOTED}`,
    ],
    [
      'HTML',
      { 'Content-Type': 'text/html' },
      '<style>p{}</style><p>Friday <b>works</b>.</p><script>alert(1)</script><blockquote>Unsubscribe</blockquote>',
    ],
  ])('from %s come without the quote', async (_client, headers, body) => {
    const { business, arrive, consent } = await setUp()
    await arrive(headers, body)
    expect(await received(business)).toMatchObject([{ body: 'Friday works.' }])
    expect((await consent()).optedOut).toBe(false)
  })

  it('keep a signature, a forwarded mail, and a very long line', async () => {
    const { business, arrive } = await setUp()
    const signed = 'Friday works.\n\nRegards,\nDana\nGate code 4411'
    const forwarded = 'See below.\n\nFrom: Tenant <t@example.com>\n\nThe tap drips.'
    const awkward = 'x on at '.repeat(2400).trim()
    await arrive({}, signed)
    await arrive({ Subject: 'Fwd: tap' }, forwarded)
    await arrive({}, awkward)
    expect((await received(business)).map(({ body }) => body)).toEqual([signed, forwarded, awkward])
  })

  it.each([
    [{}, 'Hi,\n\nPlease take me off your list.\n\nDana'],
    [{ Subject: 'Unsubscribe' }, ''],
  ])('can unsubscribe: %j %j', async (headers, body) => {
    const { arrive, consent } = await setUp()
    await arrive(headers, body)
    expect(await consent()).toMatchObject({
      optedOut: true,
      byCustomer: true,
      history: [{ source: 'email' }],
    })
  })
})

it('keeps photos and PDFs behind a signed link, and only names other files', async () => {
  const { business } = await setUp()
  const photo = Buffer.from([0xff, 0xd8, 0xff, 0, 1, 2])
  const attachments = [
    { filename: 'fuite d’eau.jpg', content: photo },
    { filename: 'plan.pdf', content: '%PDF-1.4', contentType: 'application/octet-stream' },
    { filename: 'page.svg', content: '<svg onload="alert(1)"/>' },
    { filename: 'huge.png', content: Buffer.alloc(7 * 2 ** 20 + 1) },
  ]
  const mail = new MailComposer({
    from: DANA.email,
    to: mailboxOf(business),
    html: '<p>Photos</p>',
    attachments,
  })
  await receiveMail(server.runtime, await mail.compile().build())

  const [{ body, attachments: files }] = await received(business)
  expect(body).toBe('Photos')
  expect(files.map(({ name, url }) => [name, url !== null])).toEqual([
    ['fuite d’eau.jpg', true],
    ['plan.pdf', true],
    ['page.svg', false],
    ['huge.png', false],
  ])
  const response = await fetch(server.url + files[0].url)
  expect([response.headers.get('content-type'), Buffer.from(await response.arrayBuffer())]).toEqual(
    ['image/jpeg', photo]
  )
  expect((await fetch(`${server.url}${files[0].url}x`)).status).toBe(404)
})

describe('mail that no person wrote', () => {
  const failed = (status: string, more = '') =>
    `Final-Recipient: rfc822; ${DANA.email}\nAction: failed\nStatus: ${status}${more}`

  it.each([
    [failed('5.1.1'), 'dead_address'],
    [failed('5.0.0', '\nDiagnostic-Code: smtp; 550 No such user'), 'dead_address'],
    [failed('5.2.2'), 'undelivered'],
    [failed('5.7.1'), 'undelivered'],
    [failed('4.4.1').replace('failed', 'delayed'), null],
  ])('%j leaves the cause %s', async (fields, cause) => {
    const { business, sent, report, consent } = await setUp()
    await report('delivery-status', fields)
    expect(await business.get(`/messages/${sent.id}`)).toMatchObject({
      status: cause ? 'failed' : 'sent',
      cause,
    })
    expect((await consent()).deadReason !== null).toBe(cause === 'dead_address')
    expect(await received(business)).toEqual([])
  })

  it('changes nothing when it is about an address that we never wrote to', async () => {
    const { business, report } = await setUp()
    const sam = await business.post('/contacts', { firstName: 'Sam', email: 'sam@example.com' })
    await report('delivery-status', failed('5.1.1').replace('dana', 'sam'), 'To: sam@example.com')
    await report('feedback-report', 'Feedback-Type: abuse', 'To: sam@example.com')
    expect((await business.get(`/contacts/${sam.id}/consent`)).channels).toMatchObject([
      { optedOut: false, deadReason: null },
    ])
  })

  it('opts out on a complaint that hides the address, but not on "not spam"', async () => {
    const { report, consent } = await setUp()
    await report('feedback-report', 'Feedback-Type: not-spam')
    expect((await consent()).optedOut).toBe(false)
    await report('feedback-report', 'Feedback-Type: abuse')
    expect(await consent()).toMatchObject({ optedOut: true, history: [{ source: 'complaint' }] })
  })

  it('takes Exim’s plain bounce, and a later mail from the address revives it', async () => {
    const { arrive, consent } = await setUp()
    await arrive(
      { From: 'Mailer-Daemon@example.net', 'X-Failed-Recipients': DANA.email },
      '    550 5.1.1 User unknown'
    )
    expect((await consent()).deadReason).toMatch(/does not exist/)
    await arrive({}, 'It works again')
    expect((await consent()).deadReason).toBeNull()
  })

  it('keeps automatic replies out of the inbox', async () => {
    const { business, arrive } = await setUp()
    for (const headers of [
      { 'Auto-Submitted': 'auto-replied' },
      { Precedence: 'bulk' },
      { Subject: 'Automatic reply: Your quote' },
    ]) {
      await arrive(headers, 'I am away')
    }
    await arrive(
      { 'Auto-Submitted': 'no', Subject: 'Out of office on Friday, come Monday?' },
      'A person'
    )
    expect(await received(business)).toMatchObject([{ body: 'A person' }])
  })
})
