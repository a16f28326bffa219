import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { rawMail, received, write } from '../server/test/inbound/support.ts'
import { serverForFile } from '../server/test/support/server.ts'

/** Real reports from sisimai/set-of-emails: the file, whom it is about, and what must follow. */
const SAMPLES = [
  ['rfc3464-01', 'userunknown@bouncehammer.jp', 'dead'],
  ['rfc3464-10', 'kijitora@example.jp', 'dead'],
  ['rfc3464-08', 'kijitora@example.net', 'failed'],
  ['rfc3464-36', 'kijitora@nyaan.example.com', 'failed'],
  ['rfc3464-60', 'kijitora@example.jp', 'failed'],
  ['rfc3464-07', 'kijitora@example.net', 'nothing'],
  ['rfc3464-28', 'kijitora@neko.example.jp', 'nothing'],
  ['rfc3834-01', 'kijitora@example.net', 'nothing'],
  ['rfc3834-02', 'nekonyaan@example.org', 'nothing'],
  ['arf-01', 'redacted@example.net', 'opted out'],
]

const server = serverForFile()

function samplesFolder(): string {
  const folder = process.env.PUBLIC_SAMPLES_DIR
  if (!folder) throw new Error('These tests need PUBLIC_SAMPLES_DIR, the folder of public samples.')
  return join(folder, 'mail')
}

it('covers every sample', () => {
  const files = readdirSync(samplesFolder()).filter((name) => name.endsWith('.eml'))
  expect(files.sort()).toEqual(SAMPLES.map(([name]) => `${name}.eml`).sort())
})

it.each(SAMPLES)('%s, about %s: %s', async (name, email, result) => {
  const business = await server.newBusiness()
  const contact = await business.post('/contacts', { firstName: 'Kiji', email })
  const sent = await write(business, contact.id, { channel: 'email' })
  await business.post('/sandbox/mail', readFileSync(join(samplesFolder(), `${name}.eml`)))
  // The mailbox is read in order, so once this one is in, the sample has been dealt with.
  await business.post('/sandbox/mail', rawMail({}, 'The next mail'))
  await expect.poll(() => received(business)).toMatchObject([{ body: 'The next mail' }])

  const [consent] = (await business.get(`/contacts/${contact.id}/consent`)).channels
  expect({
    status: (await business.get(`/messages/${sent.id}`)).status,
    isDead: consent.deadReason !== null,
    optedOut: consent.optedOut,
  }).toEqual({
    status: result === 'dead' || result === 'failed' ? 'failed' : 'sent',
    isDead: result === 'dead',
    optedOut: result === 'opted out',
  })
})
