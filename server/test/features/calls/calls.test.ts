import { sql } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { describe, expect, it } from 'vitest'
import { calls } from '../../../src/db/schema/calls.ts'
import { dropLeases, renewLease } from '../../../src/db/system/leases.ts'
import { systemQuery } from '../../../src/db/system/define.ts'
import { endCall, saveCallProgress, startCall } from '../../../src/features/calls/lifecycle.ts'
import { recordingPath } from '../../../src/features/calls/recordings.ts'
import { TUESDAY_MORNING } from '../../support/business.ts'
import { serverForFile } from '../../support/server.ts'

const server = serverForFile({ LOG_LEVEL: 'silent' })
const QUESTION = 'Are you open on Saturdays?'
const statusOf = (business, call) => async () => (await business.get(`/calls/${call.id}`)).status

function startLiveCall(business, details) {
  const call = {
    direction: 'in',
    from: '+13125550101',
    to: business.phoneNumber,
    telephonyCallId: randomUUID(),
  }
  return server.runtime.db.inBusiness(business.id, (scope) =>
    startCall(scope, { ...call, ...details })
  )
}

describe('after a call', () => {
  it('calls at once from one new number make one lead', async () => {
    const business = await server.newBusiness()
    await Promise.all([1, 2, 3].map(() => business.call('+13125550101', QUESTION)))
    expect(await business.all('/contacts')).toMatchObject([{ type: 'lead', source: 'call' }])
    await expect.poll(() => business.all('/notes')).toHaveLength(3)
  })

  it('a known contact keeps the name that the team gave', async () => {
    const business = await server.newBusiness()
    const contact = await business.post('/contacts', { firstName: 'Maria', phone: '3125550101' })
    await business.call('+13125550101', `This is Bob Stone. ${QUESTION}`)
    expect(await business.all('/contacts')).toMatchObject([
      { id: contact.id, firstName: 'Maria', lastName: null },
    ])
  })

  it('withheld numbers and the business’s own become no lead', async () => {
    const business = await server.newBusiness({
      forwardedNumber: '3125550170',
      transferNumbers: ['3125550171'],
    })
    await business.patch(`/members/${business.memberId}`, { phone: '3125550172' })
    for (const from of [
      null,
      'anonymous',
      business.phoneNumber,
      '3125550170',
      '3125550171',
      '3125550172',
    ]) {
      await expect.poll(statusOf(business, await business.call(from, QUESTION))).toBe('done')
    }
    expect(await business.all('/contacts')).toEqual([])
  })

  it('a failed summary keeps its recording, and Retry finishes it once', async () => {
    const { db, lease } = server.runtime
    const alterNotes = (how) =>
      db.system(systemQuery((tx) => tx.execute(sql.raw(`ALTER TABLE notes ${how}`))))
    const business = await server.newBusiness()
    const call = await startLiveCall(business, { ownerId: lease.ownerId, recorded: true })
    const file = recordingPath(server.runtime, call)
    await mkdir(dirname(file), { recursive: true })
    await writeFile(file, 'RIFF sound')

    await alterNotes('ADD CONSTRAINT broken CHECK (false) NOT VALID')
    await db.inBusiness(business.id, (scope) => endCall(scope, call.id))
    await expect.poll(statusOf(business, call)).toBe('failed')
    await alterNotes('DROP CONSTRAINT broken')

    const { recordingUrl } = await business.get(`/calls/${call.id}`)
    const ranged = await fetch(server.url + recordingUrl, { headers: { Range: 'bytes=5-' } })
    expect([ranged.status, await ranged.text()]).toEqual([206, 'sound'])
    expect((await fetch(server.url + recordingUrl.replace('/call.wav', 'x/call.wav'))).status).toBe(
      404
    )

    await business.post(`/calls/${call.id}/retry`)
    await expect.poll(statusOf(business, call)).toBe('done')
    expect((await business.raw('POST', `/calls/${call.id}/retry`)).status).toBe(409)
    expect(await business.all('/notes')).toMatchObject([{ authorId: 'assistant', callId: call.id }])
  })

  it('recovery ends a call that was stored although this process never heard so', async () => {
    const { db, lease } = server.runtime
    const business = await server.newBusiness()
    const held = await startLiveCall(business, { ownerId: lease.ownerId })
    const lost = { ...held, id: randomUUID() }
    await db.inBusiness(business.id, ({ tx }) => tx.insert(calls).values(lost))
    await expect
      .poll(() => business.setClock(TUESDAY_MORNING).then(statusOf(business, lost)))
      .toBe('done')
    expect(await statusOf(business, held)()).toBe('live')
  })

  it('recovery ends a dead process’s call with its outcome, and leaves a living one’s', async () => {
    const { db } = server.runtime
    const business = await server.newBusiness()
    const [dying, living] = [randomUUID(), randomUUID()]
    for (const ownerId of [dying, living]) await db.system(renewLease(ownerId, 600_000))
    const abandoned = await startLiveCall(business, { ownerId: dying })
    const held = await startLiveCall(business, { ownerId: living, from: '+13125550102' })
    const findings = { outcome: 'wants_quote' as const }
    await db.inBusiness(business.id, (scope) => saveCallProgress(scope, abandoned.id, { findings }))

    await db.system(dropLeases(dying))
    await business.setClock(TUESDAY_MORNING)
    await expect
      .poll(() => business.get(`/calls/${abandoned.id}`))
      .toMatchObject({ status: 'done', ...findings })
    await expect.poll(() => business.deliveries('sms')).toMatchObject([{ to: '+13125550101' }])
    expect(await statusOf(business, held)()).toBe('live')
  })
})
