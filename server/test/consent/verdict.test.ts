import { WIDEST_WINDOW } from '@crm/core/sending-window'
import { describe, expect, it } from 'vitest'
import { gateFor, type GateFacts } from '../../src/consent/verdict.ts'

const CHICAGO = '+13125550142'
const LOS_ANGELES = '+12135550142'
const at = (time: string, day = 12) => new Date(`2027-01-${day}T${time}:00-06:00`)

function decide(facts: Partial<GateFacts>, approach: object = {}) {
  const gate = gateFor({
    channel: 'sms',
    now: at('10:00'),
    timezone: 'America/Chicago',
    window: WIDEST_WINDOW,
    countries: ['US'],
    optedOutAt: new Map(),
    deadReasons: new Map(),
    ...facts,
  })
  return gate({ kind: 'follow_up', address: CHICAGO, ...approach })
}

describe('quiet hours', () => {
  it.each([
    ['follow_up', 'sms', 'wait'],
    ['follow_up', 'email', 'wait'],
    ['follow_up', 'call', 'wait'],
    ['campaign', 'sms', 'wait'],
    ['campaign', 'email', 'send'],
    ['reply', 'sms', 'send'],
    ['document', 'sms', 'send'],
    ['consent_notice', 'sms', 'send'],
    ['team_alert', 'call', 'send'],
  ] as const)('at night a %s by %s gets %s', (kind, channel, action) => {
    expect(decide({ channel, now: at('20:00') }, { kind }).action).toBe(action)
  })

  it('say when the window closes, or opens', () => {
    expect(decide({})).toEqual({ action: 'send', before: at('20:00') })
    expect(decide({ now: at('21:00') })).toEqual({
      action: 'wait',
      until: at('08:00', 13),
      reason: 'Waiting until 8:00 AM',
    })
    expect(decide({ window: { open: '09:30', close: '17:00', days: [5] } })).toMatchObject({
      reason: 'Waiting until Friday 9:30 AM',
    })
  })

  it('let a message lapse that would be stale by morning', () => {
    expect(decide({ now: at('21:00') }, { expiresAt: at('08:00', 13) })).toMatchObject({
      cause: 'expired',
    })
    expect(decide({}, { expiresAt: at('10:00') })).toMatchObject({ cause: 'expired' })
  })

  it('hold a text campaign for the recipient’s morning too, unless switched off', () => {
    const campaign = { kind: 'campaign', address: LOS_ANGELES, heedsRecipientZone: true }
    expect(decide({ now: at('08:00') }, campaign)).toMatchObject({ until: at('10:00') })
    expect(decide({ now: at('08:00') }, { ...campaign, heedsRecipientZone: false }).action).toBe(
      'send'
    )
    expect(decide({}, { ...campaign, address: '+12125550142' })).toEqual({
      action: 'send',
      before: at('19:00'),
    })
    expect(decide({ now: at('08:00') }, { ...campaign, address: '+18005550142' }).action).toBe(
      'send'
    )
  })

  it('fall back on the recipient’s daytime when a narrow window never meets itself', () => {
    const campaign = { kind: 'campaign', address: LOS_ANGELES, heedsRecipientZone: true }
    const between = (open: string, close: string) => ({ window: { ...WIDEST_WINDOW, open, close } })
    expect(decide(between('12:00', '13:00'), campaign)).toMatchObject({ until: at('12:00') })
    expect(decide(between('08:00', '09:00'), campaign)).toMatchObject({ cause: 'not_allowed' })
  })
})

describe('an opt-out', () => {
  const optedOutAt = new Map([[CHICAGO, at('09:00')]])

  it.each(['reply', 'document', 'follow_up', 'campaign', 'team_alert'])('blocks a %s', (kind) => {
    expect(decide({ optedOutAt }, { kind })).toMatchObject({ action: 'skip', cause: 'opted_out' })
  })

  it('lets its confirmation through', () => {
    expect(decide({ optedOutAt }, { kind: 'consent_notice' }).action).toBe('send')
  })

  it('ends automated calls, except one that was asked for afterwards', () => {
    const call = (requestedAt?: Date) =>
      decide({ optedOutAt, channel: 'call' }, { requestedAt }).action
    expect([call(), call(at('08:59')), call(at('09:01'))]).toEqual(['skip', 'skip', 'send'])
    expect(decide({ optedOutAt }, { requestedAt: at('09:01') }).action).toBe('skip')
  })
})

it('skips a number that takes no texts, but still calls it', () => {
  const deadReasons = new Map([[CHICAGO, 'This number cannot get texts.']])
  expect(decide({ deadReasons })).toEqual({
    action: 'skip',
    cause: 'dead_address',
    reason: 'This number cannot get texts.',
  })
  expect(decide({ deadReasons, channel: 'call' }).action).toBe('send')
})

describe('destinations', () => {
  it.each(['+15555550100', '+15551234567', '+18725552000', '+18005550100', '+17382345678'])(
    '%s is called',
    (address) => {
      expect(decide({ channel: 'call' }, { address }).action).toBe('send')
    }
  )

  it.each([
    ['anonymous', /withheld/],
    ['+19005550100', /premium/],
    ['+15005550100', /premium/],
    ['+18765550100', /another country/],
    ['+14165550100', /another country/],
    ['+442079460000', /another country/],
    ['+13120000000', /working number/],
  ])('%s is not', (address, reason) => {
    expect(decide({ channel: 'call' }, { address })).toEqual({
      action: 'skip',
      cause: 'not_allowed',
      reason: expect.stringMatching(reason),
    })
  })

  it('open to a country that the operator allows, or to a member’s own reply', () => {
    expect(decide({ countries: ['US', 'CA'] }, { address: '+14165550100' }).action).toBe('send')
    expect(decide({}, { kind: 'reply', address: '+442079460000' }).action).toBe('send')
    expect(decide({}, { kind: 'reply', address: '+19005550100' }).action).toBe('skip')
  })
})
