import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { textParts } from '../../src/db/schema/messages.ts'
import { claimDue, loadSendingBusiness } from '../../src/outbox/claim.ts'
import { cancelMessages } from '../../src/outbox/control.ts'
import { queueCampaignMessages, queueMessage } from '../../src/outbox/queue.ts'
import { recordOutcomes } from '../../src/outbox/record.ts'
import { serverForFile } from '../support/server.ts'
import { CUSTOMER, outboxClient } from './outbox-client.ts'

// PostgreSQL settles on one plan for a prepared statement at its sixth run.
const TURNS = 7

const LONG_TEXT = 'Two segments. '.repeat(15)

const server = serverForFile()

const WORK_SO_FAR = `
  SELECT pg_stat_get_xact_tuples_hot_updated('messages'::regclass)::int AS "withoutIndexes",
    sum(pg_stat_get_xact_tuples_returned(indexrelid))::int AS "entriesRead"
  FROM pg_index WHERE indrelid = 'messages'::regclass`

async function measure({ tx }, work) {
  const read = async () => (await tx.$client.query(WORK_SO_FAR)).rows[0]
  const before = await read()
  await work()
  const after = await read()
  return Object.fromEntries(Object.keys(after).map((key) => [key, after[key] - before[key]]))
}

it('claims without writing an index, and reads only the rows of its turn', async () => {
  const b = await outboxClient(server)
  const { campaignId } = await b.queueCampaign(1)
  await expect.poll(b.tally).toEqual({ delivered: 1 })
  const recipients = Array(600).fill({ contactId: null, address: CUSTOMER, body: 'Offer' })

  await b.run(async (scope) => {
    const rules = { expiresAt: null, heedsRecipientZone: false }
    await queueCampaignMessages(scope, { campaignId, channel: 'sms', recipients, ...rules })
    await loadSendingBusiness(scope)
    const batches = []
    const claiming = await measure(scope, async () => {
      const wanted = { channel: 'sms', ownerId: randomUUID(), segments: 10 }
      while (batches.length < TURNS) batches.push(await claimDue(scope, wanted))
    })
    const recording = await measure(scope, async () => {
      for (const claims of batches) {
        await recordOutcomes(scope, new Map(claims.map((claim) => [claim, { status: 'sent' }])))
      }
    })
    expect(claiming.withoutIndexes).toBeGreaterThan(60)
    expect(claiming.entriesRead).toBeLessThan(600)
    expect(recording.entriesRead).toBeLessThan(600)
    await cancelMessages(scope, { campaignId }, 'Done.')
  })
})

it('gives each message of a turn its own outcome and carrier’s id', async () => {
  const b = await outboxClient(server)
  const later = new Date('2030-01-01')
  const expected = [
    { status: 'sent', providerId: 'a,"1"' },
    { status: 'failed', cause: 'refused', reason: 'No.' },
    { status: 'sent', providerId: 'NULL' },
    { status: 'queued', reason: 'Later.', sendAt: later, attempts: 1 },
    { status: 'failed', cause: 'refused', reason: 'Never.' },
    { status: 'queued', reason: 'Later.', sendAt: later, attempts: 2 },
  ]
  await b.run(async (scope) => {
    const text = { kind: 'reply', channel: 'sms', address: CUSTOMER, body: 'Hello' }
    for (let count = 0; count < expected.length; count++) await queueMessage(scope, text)
    const claims = await claimDue(scope, { channel: 'sms', ownerId: randomUUID(), segments: 10 })
    await recordOutcomes(scope, new Map(claims.map((claim, at) => [claim, expected[at]])))
  })
  expect(await b.rows()).toMatchObject(expected)
})

it.each(['before', 'after'])(
  'records a claim’s answer when a late one to an earlier claim comes %s it',
  async (order) => {
    const b = await outboxClient(server)
    const stored = await b.run(async (scope) => {
      const text = { kind: 'reply', channel: 'sms', address: CUSTOMER, body: LONG_TEXT }
      await queueMessage(scope, text)
      const [claim] = await claimDue(scope, { channel: 'sms', ownerId: randomUUID(), segments: 1 })
      const earlier = { ...claim, claimedAt: new Date(claim.claimedAt.getTime() - 60_000) }
      const answers = [
        [earlier, { status: 'failed', partIds: { 1: 'earlier' } }],
        [claim, { status: 'sent', partIds: { 1: 'latest' } }],
      ]
      const outcomes = new Map(order === 'before' ? answers : answers.reverse())
      expect(await recordOutcomes(scope, outcomes)).toMatchObject([{ status: 'sent' }])
      return scope.tx.$client.query(
        'SELECT status, part.provider_id FROM messages JOIN text_parts AS part ON message_id = id'
      )
    })
    expect(stored.rows).toEqual([{ status: 'sent', provider_id: 'latest' }])
  }
)

it('forgets the segments of replies that are deleted with their contact', async () => {
  const b = await outboxClient(server)
  const { id: contactId } = await b.post('/contacts', { firstName: 'Tom', phone: CUSTOMER })
  const text = { contactId, body: LONG_TEXT }
  const ids = [await b.queue(text), await b.queue({ ...text, kind: 'document' })]
  for (const id of ids) await b.reaches(id, { status: 'delivered' })
  await b.delete(`/contacts/${contactId}`)
  expect(await b.run(({ tx }) => tx.select().from(textParts))).toMatchObject([
    { messageId: ids[1] },
    { messageId: ids[1] },
  ])
})
