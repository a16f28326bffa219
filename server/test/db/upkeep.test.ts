import { pino } from 'pino'
import { expect, it, onTestFinished, vi } from 'vitest'
import { openEmbedded } from '../../src/db/embedded/driver.ts'
import { startUpkeep } from '../../src/db/embedded/upkeep.ts'
import { createClock } from '../../src/kernel/clock.ts'
import { newStorage } from '../support/storage.ts'

it('waits while any table is being written, but no longer than a minute', async () => {
  const storage = await newStorage(null)
  const driver = await openEmbedded(storage.env.DATA_DIR)
  const { pool } = driver
  await pool.query('CREATE TABLE quiet (n int); CREATE TABLE busy (n int)')
  vi.useFakeTimers({ toFake: ['performance'] })
  const upkeep = startUpkeep(driver, createClock(), pino({ level: 'silent' }))
  onTestFinished(async () => {
    vi.useRealTimers()
    await upkeep.stop()
    await driver.close()
    await storage.remove()
  })
  await upkeep.wake()

  const write = (table) =>
    pool.query(
      `INSERT INTO ${table} SELECT generate_series(1, 500); SELECT pg_stat_force_next_flush()`
    )
  async function runsAfter(seconds) {
    vi.advanceTimersByTime(seconds * 1000)
    await upkeep.wake()
    const { rows } = await pool.query(
      "SELECT analyze_count::int AS runs FROM pg_stat_user_tables WHERE relname = 'quiet'"
    )
    return rows[0].runs
  }

  await write('quiet')
  expect(await runsAfter(5)).toBe(0)
  await write('busy')
  expect(await runsAfter(5)).toBe(0)
  expect(await runsAfter(5)).toBe(1)

  await write('quiet')
  expect(await runsAfter(5)).toBe(1)
  await write('busy')
  expect(await runsAfter(60)).toBe(2)
})
