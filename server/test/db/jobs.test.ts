import { setImmediate } from 'node:timers/promises'
import { pino } from 'pino'
import { expect, it, onTestFinished, vi } from 'vitest'
import * as z from 'zod'
import { openEmbedded } from '../../src/db/embedded/driver.ts'
import { startJobs } from '../../src/db/jobs.ts'
import { newStorage } from '../support/storage.ts'

it('does not end the process when a job outlasts the database', async () => {
  const storage = await newStorage(null)
  const driver = await openEmbedded(storage.env.DATA_DIR)
  const jobs = await startJobs(driver, pino({ level: 'silent' }))
  const crash = vi.fn()
  process.on('unhandledRejection', crash)
  onTestFinished(async () => {
    process.off('unhandledRejection', crash)
    await storage.remove()
  })

  let finish
  await jobs.define('slow', z.object({}), () => new Promise((done) => (finish = done))).add({})
  await expect.poll(() => finish).toBeDefined()
  const stopped = jobs.stop()
  await driver.close()
  finish()
  await stopped
  await setImmediate()
  expect(crash).not.toHaveBeenCalled()
})
