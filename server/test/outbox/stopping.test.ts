import { expect, it, onTestFinished } from 'vitest'
import { readSettings } from '../../src/kernel/settings.ts'
import { startSmsCentre } from '../../src/sandbox/sms-centre.ts'
import { startServer } from '../../src/start.ts'
import { newBusiness } from '../support/business.ts'
import { newStorage } from '../support/storage.ts'
import { TEST_SETTINGS } from '../support/test-settings.ts'
import { outboxClient } from './outbox-client.ts'

it('leaves nothing in doubt when it is stopped in mid-campaign', async () => {
  const taken = []
  const centre = await startSmsCentre({ onText: ({ to }) => taken.push(to) })
  centre.script = () => ({ answerAfterMs: 200 })
  const storage = await newStorage()
  const settings = readSettings({ ...TEST_SETTINGS, ...storage.env, SMPP_URL: centre.url })
  const server = { ...(await startServer(settings)), newBusiness: () => newBusiness(server.url) }
  onTestFinished(() => server.stop().then(centre.stop).then(storage.remove))
  const b = await outboxClient(server)

  await b.queueCampaign(300)
  await expect.poll(() => taken.length).toBeGreaterThan(0)
  await server.stop()
  expect(taken.length).toBeLessThan(300)

  centre.script = () => ({})
  Object.assign(server, await startServer(settings))
  await expect.poll(b.tally).toEqual({ delivered: 300 })
  expect(taken).toHaveLength(300)
})
