import fc from 'fast-check'
import { expect, test } from 'vitest'
import { isGrounded } from '../../../src/adapters/language-model/grounding.ts'

const FACTS = [
  'I am at forty-two Maple Street.',
  'Tuesday at 10:30 AM, for $150.',
  'Ring (312) 555-0142 or 415-777-0199, or write to dana@example.com.',
].join('\n')

test.each([
  'They live at 42 Maple Street.',
  'Tuesday at ten thirty',
  'It costs one hundred fifty dollars.',
  'Call +13125550142.',
  'Mail dana@example.com.',
  'The old one broke first. Feel free to call.',
])('lets through: %s', (text) => expect(isGrounded(text, FACTS)).toBe(true))

test.each([
  'It costs $42.',
  'It costs $50.',
  'It costs fifty bucks.',
  'It costs €150.',
  'It costs $150.50.',
  'It costs ٥ dollars.',
  'Come at 10:30 PM.',
  'Come at 10.',
  'Come at one o’clock.',
  'Come on Wednesday.',
  'We can be there tomorrow.',
  'We will be there within an hour.',
  'The estimate is free.',
  'Call 312-555-0143.',
  'Call 312-555-0199.',
  'Mail dana@example.org.',
  'Pay at pay.example.net/now',
])('refuses: %s', (text) => expect(isGrounded(text, FACTS)).toBe(false))

test('a text is grounded in itself, and a price only in the same price', () => {
  const cents = fc.integer({ min: 100, max: 9_999_999 })
  const price = (amount: number) => `It is $${(amount / 100).toFixed(2)}.`
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), cents, cents, (text, quoted, written) => {
      expect(isGrounded(text, text)).toBe(true)
      expect(isGrounded(price(written), price(quoted))).toBe(written === quoted)
      expect(isGrounded(price(quoted - (quoted % 100)), price(quoted))).toBe(quoted % 100 === 0)
    }),
    { seed: 7, numRuns: 300 }
  )
})
