import { beforeEach, expect, it } from 'vitest'
import { plusAddress } from '../../src/kernel/plus-address.ts'
import { retryMessages } from '../../src/outbox/control.ts'
import { writeMailBody } from '../../src/outbox/mail-body.ts'
import { messageInMailId } from '../../src/outbox/mail-id.ts'
import { serverForFile } from '../support/server.ts'
import { outboxClient } from './outbox-client.ts'

const MAIL = { channel: 'email', address: 'priya@example.com', subject: 'Your quote' }
const server = serverForFile()
let b

beforeEach(async () => {
  b = await outboxClient(server)
  server.world.mailServer.script = () => ({})
})

it('sends a reply in the business’s name and in the customer’s thread', async () => {
  const id = await b.queue({ ...MAIL, inReplyTo: '<1@example.com>' })
  await b.reaches(id, { status: 'sent' })
  const [{ headers, body }] = await b.deliveries('email')
  expect(body).toBe('Hello')
  expect(headers).toMatchObject({
    from: 'Ortega Plumbing <hello@sandbox.example>',
    'reply-to': plusAddress('hello@sandbox.example', b.id),
    'in-reply-to': '<1@example.com>',
  })
  expect(messageInMailId(headers['message-id'])).toEqual({ messageId: id, businessId: b.id })
})

it('gives campaign mail the postal address and one-click unsubscribing', async () => {
  await b.queueCampaign(1, { channel: 'email' })
  await expect.poll(b.tally).toEqual({ sent: 1 })
  const [{ headers, body }] = await b.deliveries('email')
  const [, link] = /^<(http.+)>$/.exec(headers['list-unsubscribe'])
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click')
  expect(body).toContain(`12 Canal St, Chicago, IL 60606\nUnsubscribe: ${link}`)
})

it('backs off from a server that says later, and gives up in the end', async () => {
  server.world.mailServer.script = () => ({ refuse: '451 4.3.0 Try later' })
  const id = await b.queue(MAIL)
  await expect
    .poll(async () => {
      const { status, sendAt, attempts } = await b.read(id)
      if (status === 'queued') await b.setClock(sendAt)
      return [status, attempts]
    })
    .toEqual(['failed', 7])

  server.world.mailServer.script = () => ({})
  await b.run((scope) => retryMessages(scope, { ids: [id] }))
  await b.reaches(id, { status: 'sent', reason: null, cause: null })
})

it.each([
  [{ refuse: '550 5.1.1 No such user' }, { status: 'failed', cause: 'dead_address' }],
  [{ dropLink: 'after-content' }, { status: 'unconfirmed' }],
])('records %j as %j', async (plan, state) => {
  server.world.mailServer.script = () => plan
  await b.reaches(await b.queue(MAIL), state)
})

it('keeps what the user typed from becoming markup, and links addresses', () => {
  const { html } = writeMailBody('<b>5 & 6</b>\n\nSee https://a.example/?x=1&y="2".', null)
  expect(html).toContain('<p>&lt;b&gt;5 &amp; 6&lt;/b&gt;</p>')
  expect(html).toContain('<a href="https://a.example/?x=1&amp;y=">')
})
