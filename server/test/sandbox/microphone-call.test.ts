import { randomUUID } from 'node:crypto'
import { CALL_REFUSED, MICROPHONE_CALL_PATH } from '@crm/core/shapes/call-audio'
import { SOCKET_CLOSE } from '@crm/core/shapes/socket'
import { expect, test } from 'vitest'
import { newUser, type TestBusiness } from '../support/business.ts'
import { serverForFile } from '../support/server.ts'
import { openSocket } from '../support/socket.ts'

const server = serverForFile({ LOG_LEVEL: 'silent' })

async function dial(business: TestBusiness, query: string) {
  const call = await openSocket(server.url, `${MICROPHONE_CALL_PATH}?${query}`, business.token)
  await expect.poll(() => call.frames.length).toBeGreaterThan(0)
  return call
}

test('a socket is a call from the typed number, and closing it hangs up', async () => {
  const business = await server.newBusiness()
  const id = randomUUID()
  const { socket, frames } = await dial(business, `id=${id}&from=312-555-0142`)
  expect(frames[0]).toHaveLength(320)
  socket.close(1000)
  await expect
    .poll(() => business.all('/calls'))
    .toMatchObject([
      { telephonyCallId: id, from: '+13125550142', status: 'done', outcome: 'missed' },
    ])
})

test.each([
  ['text', ['hello']],
  ['half a sample', [Buffer.alloc(3)]],
  ['a flood', Array(40).fill(Buffer.alloc(64_000))],
])('%s ends the call', async (_, frames) => {
  const business = await server.newBusiness()
  const { socket, closed } = await dial(business, 'from=')
  for (const frame of frames) socket.send(frame)
  expect(await closed).toBe(SOCKET_CLOSE.malformed)
  await expect.poll(() => business.all('/calls')).toMatchObject([{ status: 'done' }])
})

test('a wrong number is refused before any call is logged', async () => {
  const business = await server.newBusiness()
  const { closed } = await openSocket(server.url, `${MICROPHONE_CALL_PATH}?from=12`, business.token)
  expect(await closed).toBe(CALL_REFUSED)
  expect(await business.all('/calls')).toEqual([])
})

test('someone with no business yet can read why the assistant cannot hear', async () => {
  const models = await (await newUser(server.url)).get('/models')
  expect(models).toMatchObject({ hearing: { state: 'off' }, writing: { state: 'off' } })
  expect(models.voices.map(({ id }) => id)).toEqual(['linda', 'john', 'cori', 'basic'])
})
