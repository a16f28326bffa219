import fc from 'fast-check'
import { expect, test } from 'vitest'
import { phrasesOf, spokenText } from '../../../src/adapters/speech/spoken-text.ts'

test.each([
  ['10:30 AM', 'ten thirty AM'],
  ['9:05 p.m. works', 'nine oh five PM works'],
  ['See you at 2:00 PM.', 'See you at two PM.'],
  ['8:00 AM–5:00 PM', 'eight AM to five PM'],
  ['at 3:00', "at three o'clock"],
  ['Tuesday, January 12', 'Tuesday, January twelfth'],
  ['March 3rd', 'March third'],
  ['+14155550134', 'four one five, five five five, zero one three four'],
  ['(415) 555-0134', 'four one five, five five five, zero one three four'],
  ['555-0134', 'five five five, zero one three four'],
  ['$1,250.50', 'one thousand two hundred fifty dollars and fifty cents'],
  ['8.25%', 'eight point two five percent'],
  ['1420 Maple St, Apt 4B', 'fourteen twenty Maple Street, apartment four B'],
  ['305 Oak Dr, 94110', 'three oh five Oak Drive, nine four one one zero'],
  ['Ask Dr. Lee', 'Ask Dr. Lee'],
  ['Hang up and call 911.', 'Hang up and call nine one one.'],
  ['dana@example.com', 'dana at example dot com'],
  ['José & Sons 🔧 24/7', 'Jose and Sons twenty-four seven'],
])('says %s as a receptionist would', (written, spoken) => {
  expect(spokenText(written)).toBe(spoken)
})

test('splits at sentences but not at titles', () => {
  expect(phrasesOf('Thanks, Mr. Lee. Does that work?')).toEqual([
    'Thanks, Mr. Lee.',
    'Does that work?',
  ])
})

test('any text becomes short phrases of plain words', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[0-9$:,.\- ]{1,14}(th|AM|%)?$/),
    fc.lorem({ maxCount: 40 })
  )
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      for (const phrase of phrasesOf(pieces.join(' ')))
        expect(phrase).toMatch(/^[a-z'.,?! -]{1,92}$/i)
    }),
    { seed: 7, numRuns: 500 }
  )
})
