import { afterEach, expect, it, vi } from 'vitest'
import { createClock } from '../../src/kernel/clock.ts'
import { Flights } from '../../src/outbox/flights.ts'

afterEach(() => vi.useRealTimers())

function flightsAnswering(answer) {
  const courier = { send: () => new Map([[1, Promise.resolve(answer)]]) }
  const flights = new Flights(courier, createClock(), () => {})
  const departure = { claim: { id: 'm', channel: 'sms', attempts: 0 }, business: { id: 'b' } }
  const statuses = () => [...flights.outcomesOf('b').values()].map(({ status }) => status)
  const fly = () => (flights.launch(departure), flights.allLanded())
  return { flights, statuses, fly }
}

it('keeps a late answer that comes while the doubt is being recorded', async () => {
  let answerLate
  const late = new Promise((resolve) => (answerLate = resolve))
  const { flights, statuses, fly } = flightsAnswering({ kind: 'unconfirmed', reason: '?', late })
  await fly()
  expect(statuses()).toEqual(['unconfirmed'])
  const beingRecorded = flights.outcomesOf('b')
  answerLate({ kind: 'accepted', providerId: '1' })
  await late
  flights.release('b', beingRecorded)
  expect(statuses()).toEqual(['sent'])
  expect(flights.segmentsHeldAfter(new Map())).toBe(0)
})

it('gives up on messages once the link has been down for ten minutes on end', async () => {
  vi.useFakeTimers({ toFake: ['Date'] })
  const { statuses, fly } = flightsAnswering({ kind: 'retry', reason: 'No link.', tried: false })
  const after = async (ms) => {
    vi.advanceTimersByTime(ms)
    await fly()
    return statuses()[0]
  }
  await after(0)
  for (let step = 0; step < 20; step++) expect(await after(30_000)).toBe('queued')
  expect(await after(30_000)).toBe('failed')
  expect(await after(3_600_000)).toBe('queued')
})
