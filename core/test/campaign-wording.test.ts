import { expect, test } from 'vitest'
import { campaignComposer } from '../src/campaign-wording.ts'
import { finishTime } from '../src/sending-pace.ts'
import { WIDEST_WINDOW } from '../src/sending-window.ts'

const ACE = { name: 'Ace', phoneNumber: '+13125550142', country: 'US' }
const NAMELESS = { firstName: '+13125550199', lastName: null }

test.each([
  ['Hi {{firstName}}, it’s cold.', "Ace: Hi, it's cold. Reply STOP to opt out."],
  ['{{businessName}} here: {{businessPhone}}', 'Ace here: (312) 555-0142\nReply STOP to opt out.'],
  ['New furnace? Txt STOP to end', 'Ace: New furnace? Txt STOP to end'],
  ['ACE sale! Stop by today.', 'ACE sale! Stop by today. Reply STOP to opt out.'],
  ['One stop to fix it all.', 'Ace: One stop to fix it all. Reply STOP to opt out.'],
])('the text %j goes as %j', (body, expected) => {
  expect(campaignComposer({ channel: 'sms', body }, ACE)(NAMELESS).body).toBe(expected)
})

test('a mail keeps its punctuation and has a one-line subject', () => {
  const compose = (subject: string | null) =>
    campaignComposer({ channel: 'email', subject, body: 'It’s cold.' }, ACE)(NAMELESS)
  expect(compose(null)).toEqual({ subject: 'A message from Ace', body: 'It’s cold.' })
  expect(compose('One\r\nTwo').subject).toBe('One Two')
})

test('the estimate rests through the night', () => {
  const chicago = { window: WIDEST_WINDOW, timezone: 'America/Chicago' }
  const tenToEight = new Date('2027-01-13T01:50:00Z')
  const work = { segments: 1800, perMinute: 60 }
  expect(finishTime(tenToEight, work, chicago)).toEqual(new Date('2027-01-13T14:20:00Z'))
  expect(finishTime(tenToEight, work, null)).toEqual(new Date('2027-01-13T02:20:00Z'))
})
