import { describe, expect, it } from 'vitest'
import { requireChannel } from '../../src/outbox/channels.ts'
import { serverForFile } from '../support/server.ts'
import { outboxClient } from './outbox-client.ts'

describe('at one text a minute', () => {
  const server = serverForFile({ SMS_PER_MINUTE: '1' })

  it('claims nothing ahead, and limits each number by itself', async () => {
    const [b, other] = [await outboxClient(server), await outboxClient(server)]
    await b.queueCampaign(5)
    await expect.poll(b.tally).toEqual({ delivered: 1, queued: 4 })
    await b.setClock('2027-01-12T18:00:00Z')
    await other.reaches(await other.queue(), { status: 'delivered' })
    expect(await b.tally()).toEqual({ delivered: 1, queued: 4 })
  })

  it('spends none of the rate on telling a whole campaign to wait', async () => {
    const b = await outboxClient(server, { now: '2027-01-13T03:00:00Z' })
    await b.queueCampaign(300)
    await expect.poll(async () => (await b.rows()).filter(({ reason }) => reason)).toHaveLength(300)
    await b.reaches(await b.queue(), { status: 'delivered' })
  })
})

describe('live, with no carrier or mail server', () => {
  const code = 'operator-code'
  const live = { MODE: 'live', SIGN_UP_CODE: code, SIP_HOST: '127.0.0.1', SIP_PORT: '0' }
  const server = serverForFile({ ...live, PHONE_NUMBERS: '+13125550142,+13125550143' })

  it.each([
    [{ channel: 'sms' }, /SMPP_URL/],
    [{ channel: 'email', address: 'priya@example.com' }, /SMTP_URL/],
  ])('names the setting that %j needs', async (message, setting) => {
    const b = await outboxClient(server, { code })
    const asking = b.run((scope) => requireChannel(server.runtime, scope, message.channel))
    await expect(asking).rejects.toThrow(setting)
    const reason = expect.stringMatching(setting)
    await b.reaches(await b.queue(message), { status: 'failed', cause: 'not_set_up', reason })
  })
})
