import fc from 'fast-check'
import { expect, it } from 'vitest'
import {
  hasOtherBusiness,
  isBareCancel,
  readReplyMeaning,
  readSpokenStop,
} from '../src/reply-meaning.ts'
import fixture from './fixtures/sms-replies.json'

const lines = (text) => text.trim().split(/\n\s*/)

// Model-labelled.
const OPT_OUTS = lines(`
  STOP STOP STOP
  stoppp
  S.T.O.P.
  ＳＴＯＰ
  Stop please
  stop it
  No thanks stop
  I said STOP
  Not interested. STOP
  wrong number stop
  Stop to opt out
  unsubscribe me
  I want to unsubscribe
  how do I opt out
  opt me out of these texts
  Can you stop texting me?
  stop texting this number
  Quit messaging me
  stop calling and texting me
  stop sending me these
  stop the texts
  Stop all messages please
  no more texts
  No more messages thank you
  Don't text this number again
  Do not call or text me
  dont ever contact me
  never text me again
  don't send me any more offers
  I don't want these texts
  I no longer wish to receive your messages
  Please remove me
  remove me from your mailing list
  Take my number off your list
  take me off
  I'd like to be removed from this list
  delete my number
  lose my number
  leave me alone
  stop calling me
  Don't call me again
  I revoke my consent
  We sold the house, please stop texting
  Don't text me, call me instead
  cancel these texts
  We went with someone else. No need to contact us again.
  please take my name off the mailing list
  Could you please not text me anymore
  Thanks but stop
  wrong number dont text me
  I told you not to text me
  I'd rather not get these messages
  Put me on your do not call list
`)

const ORDINARY = lines(`
  Stop by whenever
  You can stop the water at the valve
  How do I stop the leak?
  The bus stop is outside
  It stopped
  I need to cancel
  Can I cancel Friday?
  cancel my appointment please
  Start Monday
  Please help
  Help, my basement is flooding
  More info on the heater please
  Don't text me before 9
  don't call me at work
  Please don't text me until Friday
  Don't call me, text me
  stop calling, just text me
  I don't text much
  You never text me back
  Why don't you text me when you are close
  Why did you stop texting me?
  I'll stop bothering you
  Please don't stop texting me
  Don't take me off your list
  Take me off the schedule for Friday
  Take me off the waiting list
  I didn't mean to unsubscribe
  I want to opt out of the warranty
  Don't send anyone today
  Don't contact my tenant
  No more leaks, thanks!
  I don't want to replace it
  Sorry I gave you the wrong number, it's 42 Elm
  stop emailing me
  Loved "Reply STOP to opt out."
  👍 to “Ortega Plumbing: 20% off. Reply STOP to opt out.”
  Is this offer still good? Ortega Plumbing: 20% off. Reply STOP to opt out.
  The end
  Don't call me Mr. Smith, Bob is fine
  Don't text me the invoice, print it
  If you don't call me I'll go elsewhere
  You guys don't text me back
  Your plumbers never call me
  No need to call, see you at 3
  The doorbell won't stop ringing
  Please stop ringing the doorbell
  I don't want to cancel
`)

it.each(fixture.cases)('$body means $means', ({ body, means }) => {
  expect(readReplyMeaning(body)).toBe(means)
})

it('takes every plain request to stop', () => {
  expect(OPT_OUTS.filter((body) => readReplyMeaning(body) !== 'opt_out')).toEqual([])
})

it('leaves ordinary messages alone', () => {
  expect(ORDINARY.filter((body) => readReplyMeaning(body) !== 'none')).toEqual([])
})

it('takes a keyword in any case and with any punctuation', () => {
  const keyword = fc.constantFrom(
    'stop',
    'stopall',
    'quit',
    'end',
    'revoke',
    'opt out',
    'cancel',
    'unsubscribe'
  )
  const marks = fc.string({ unit: fc.constantFrom(...' .,!?"“”*()-\n\u200b', '🛑'), maxLength: 4 })
  const property = fc.property(marks, fc.mixedCase(keyword), marks, (before, word, after) => {
    expect(readReplyMeaning(before + word + after)).toBe('opt_out')
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

it.each([
  ['Unsubscribe', 'opt_out'],
  ['Please stop e-mailing me.\n\nDana', 'opt_out'],
  ['Hi, take me off your mailing list', 'opt_out'],
  ["Don't text me, e-mail is better", 'none'],
  ['Cancel', 'none'],
  ['START', 'none'],
])('by e-mail, %j means %s', (body, means) => {
  expect(readReplyMeaning(body, 'email')).toBe(means)
})

it('tells a bare CANCEL from a sentence about cancelling', () => {
  expect(['Cancel.', 'cancel please', 'cancel these texts', 'STOP'].map(isBareCancel)).toEqual([
    true,
    true,
    false,
    false,
  ])
})

it.each([
  ['Stop calling me', ['sms']],
  ["Don't ever ring me again", ['sms']],
  ['hi this is bob do not phone this number again', ['sms']],
  ['Put me on your do not call list', ['sms']],
  ['Please take me off your call list', ['sms']],
  ["I don't want any more calls or texts from you people", ['sms']],
  ["I don't want to be called", ['sms']],
  ["No, don't text me", ['sms']],
  ["Don't call me, use e-mail", ['sms']],
  ["Please don't email me", ['email']],
  ['Do not contact me again', ['sms', 'email']],
  ['Stop calling and e-mailing me', ['sms', 'email']],
  ['You never call me back', []],
  ["Why don't you call me back later", []],
  ["Don't call me before noon", []],
  ["Don't call my wife", []],
  ["My toilet won't stop running, call me back", []],
  ['Take me off hold', []],
  ['Stop', []],
])('spoken, %j ends %j', (words, channels) => {
  expect(readSpokenStop(words)).toEqual(channels)
})

it.each([
  ["Don't text me, call me instead", true],
  ['Cancel my appointment and stop texting me', true],
  ['STOP', false],
  ["Don't call me again", false],
  ['Do not text or call me', false],
  ['We sold the house, please stop texting', false],
])('the opt-out %j leaves the team something to do: %s', (body, expected) => {
  expect(hasOtherBusiness(body)).toBe(expected)
})
