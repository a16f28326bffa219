import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { LineUp } from '../../src/outbox/line-up.ts'
import { outcomeOf } from '../../src/outbox/outcome.ts'
import { PRIORITY } from '../../src/outbox/wake.ts'

const now = new Date('2027-01-12T16:00:00Z')

describe('outcomeOf', () => {
  const untried = { kind: 'retry', reason: 'No link.', tried: false }
  const answers = fc.array(
    fc.constantFrom(
      { kind: 'accepted', providerId: 'a1' },
      { kind: 'retry', reason: 'Later.', tried: true },
      { kind: 'refused', reason: 'No.', deadAddress: false },
      { kind: 'unconfirmed', reason: 'Maybe.' },
      untried
    ),
    { minLength: 1, maxLength: 4 }
  )

  it('never queues again what may have gone, and forgets no segment that did', () => {
    fc.assert(
      fc.property(answers, fc.nat(9), fc.boolean(), (results, attempts, isLongOutage) => {
        const numbered = new Map(results.map((result, at) => [at + 1, result]))
        const outcome = outcomeOf({ segments: 4, attempts }, numbered, { now, isLongOutage })
        const count = (kind) => results.filter((result) => result.kind === kind).length
        expect(Object.keys(outcome.partIds)).toHaveLength(count('accepted'))
        expect(outcome.status === 'sent').toBe(count('accepted') === results.length)
        expect(Boolean(outcome.reason)).toBe(outcome.status !== 'sent')
        if (count('unconfirmed') + count('refused') > 0) expect(outcome.status).not.toBe('queued')
      }),
      { seed: 1, numRuns: 1000 }
    )
  })

  it.each([
    [false, { status: 'queued' }],
    [true, { status: 'failed', cause: 'unreachable' }],
  ])('waits for a link unless the outage is long (%s)', (isLongOutage, expected) => {
    const claim = { segments: 1, attempts: 7 }
    expect(outcomeOf(claim, new Map([[1, untried]]), { now, isLongOutage })).toMatchObject(expected)
  })
})

it('serves single messages first, then campaigns in turn, and nothing early', () => {
  const lineUp = new LineUp()
  lineUp.add('later', 200, PRIORITY.single)
  lineUp.add('big', 0, PRIORITY.bulk)
  lineUp.add('small', 50, PRIORITY.bulk)
  lineUp.add('reply', 100, PRIORITY.single)
  const served = Array.from({ length: 5 }, () => {
    const businessId = lineUp.first(100)
    lineUp.remove(businessId)
    if (businessId !== 'reply') lineUp.add(businessId, 100, PRIORITY.bulk)
    return businessId
  })
  expect(served).toEqual(['reply', 'big', 'small', 'big', 'small'])
})
