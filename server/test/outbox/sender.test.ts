import { expect, it, onTestFinished, vi } from 'vitest'
import { DatabaseUnreachable } from '../../src/db/outages.ts'
import { createClock } from '../../src/kernel/clock.ts'
import { createLog } from '../../src/kernel/log.ts'
import { mailCourier } from '../../src/outbox/mail-courier.ts'
import { startSender } from '../../src/outbox/sender.ts'

it('waits longer after each turn that finds the database away', async () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const inBusiness = vi.fn().mockRejectedValue(new DatabaseUnreachable())
  let announceQueued
  const db = {
    inBusiness,
    system: async () => [],
    onSignal: (_name, listener) => ((announceQueued = listener), () => {}),
  }
  const context = { db, clock: createClock(), log: createLog('silent'), ownerId: 'owner' }
  const sender = startSender(mailCourier(null), context)
  onTestFinished(sender.stop)

  announceQueued('business', '0')
  await vi.advanceTimersByTimeAsync(2000)
  // At once, and then after 200, 400 and 800 ms.
  expect(inBusiness).toHaveBeenCalledTimes(4)
})
