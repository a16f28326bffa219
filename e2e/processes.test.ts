import { cp, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { isQuiet, tone } from '../server/src/adapters/phone/audio.ts'
import { finishedCall, linesOf, openPhones, recordingOf } from '../server/test/line/phones.ts'
import { useScriptedSpeech } from '../server/test/line/scripted-speech.ts'
import { apiClient } from '../server/test/support/api.ts'
import { spawnServer } from '../server/test/support/server-process.ts'
import { startTestServer } from '../server/test/support/server.ts'
import { openSocket } from '../server/test/support/socket.ts'
import { newStorage, postgresAdminUrl } from '../server/test/support/storage.ts'

const PERSON = 'Can I talk to a real person?'
const HELLO = 'This is Ana.'

test('events, transfers, recordings and rates work through a process that does not hold the call', async () => {
  const storage = await newStorage(postgresAdminUrl())
  onTestFinished(storage.remove)
  const env = { ...storage.env, SMS_PER_MINUTE: '1' }
  const holder = await startTestServer(env)
  onTestFinished(holder.stop)
  const copy = await mkdtemp(join(tmpdir(), 'crm-copy-'))
  onTestFinished(() => rm(copy, { recursive: true }))
  await cp(env.DATA_DIR, copy, { recursive: true })
  const other = await spawnServer(env)
  onTestFinished(other.kill)
  await expect(startTestServer({ ...env, DATA_DIR: copy })).rejects.toThrow(/same shared folder/)

  const { speech, phoneLine } = holder.runtime
  useScriptedSpeech(speech, [PERSON, HELLO])
  const phones = await openPhones(phoneLine.address, speech)
  onTestFinished(phones.close)
  const [business, stranger] = [await holder.newBusiness(), await holder.newBusiness()]
  const throughOther = ({ token }) => ({ ...apiClient(other.url, token), url: other.url, token })
  const [ana, ben] = [await business.addMember(), await business.addMember('Ben')].map(throughOther)
  const events = await openSocket(other.url, '/api/events', ana.token)
  await expect.poll(() => events.frames.length).toBeGreaterThan(0)

  const { leg } = await phones.call(business.phoneNumber, [PERSON])
  await expect.poll(() => events.frames.flatMap((e) => e.resources)).toContain('transfers')
  const [{ callId, summary }] = await ana.all('/transfers')
  expect(summary).toBe(PERSON)
  const path = `/calls/${callId}/transfer`
  await ben.post(`${path}/decline`)
  expect(await ben.all('/transfers')).toEqual([])
  await ana.post(`${path}/accept`)
  expect((await business.raw('POST', `${path}/accept`)).status).toBe(409)
  const joinAs = ({ token }) =>
    openSocket(other.url, `/api/transfers/audio?callId=${callId}`, token)
  for (const late of [business, stranger]) expect(await (await joinAs(late)).closed).toBe(4409)

  const app = await joinAs(ana)
  await expect.poll(() => app.frames.length).toBeGreaterThan(0)
  app.socket.send(await phones.voice(HELLO))
  await expect
    .poll(async () => linesOf(await ana.get(`/calls/${callId}`), 'member'))
    .toEqual([HELLO])
  app.frames.length = 0
  void leg.play(tone([440], 1000))
  const isSound = (frame) => !isQuiet(new Int16Array(Uint8Array.from(frame).buffer))
  await expect.poll(() => app.frames.filter(isSound).length).toBeGreaterThan(20)
  app.socket.close()
  expect(await leg.ended).toBe('they_hung_up')
  const call = await finishedCall(ana)
  expect(call.outcome).toBe('transferred')
  expect(isQuiet(await recordingOf(ana, call))).toBe(false)

  for (const member of [ana, business, ana, business]) {
    const { id } = await member.post('/messages', { contactId: call.contactId, body: 'Hello' })
    await member.post(`/messages/${id}/send`, {})
  }
  await expect
    .poll(async () => (await ana.all('/messages')).map(({ status }) => status).sort())
    .toEqual(['delivered', 'queued', 'queued', 'queued'])
})
