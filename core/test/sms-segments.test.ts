import fc from 'fast-check'
import { split } from 'split-sms'
import { describe, expect, it } from 'vitest'
import { costlyCharacters, measureText, straightenText } from '../src/sms-segments.ts'
import fixture from './fixtures/sms-segments.json'

const texts = fc.string({ unit: fc.constantFrom(...'ab €[é’—😀ë\n'), maxLength: 400, size: 'max' })

describe('measureText', () => {
  it.each(fixture.cases)('counts $parts as $segments in $encoding', ({ parts, ...expected }) => {
    const text = parts.map(([unit, times]) => String(unit).repeat(Number(times))).join('')
    expect(measureText(text)).toMatchObject(expected)
  })

  it.each([
    ['', 0, 160],
    ['5€', 3, 160],
    ['a'.repeat(161), 161, 306],
    ['Hi 😀', 5, 70],
  ])('says how full %j is', (text, characters, capacity) => {
    expect(measureText(text)).toMatchObject({ characters, capacity })
  })

  it('agrees with the library on every ASCII character', () => {
    for (let code = 0; code < 128; code++) {
      const text = String.fromCharCode(code)
      const { characterSet, remainingInPart } = split(text)
      const { encoding, capacity, characters } = measureText(text)
      expect([encoding === 'gsm', capacity - characters]).toEqual([
        characterSet === 'GSM',
        remainingInPart,
      ])
    }
  })

  it('cuts a text into whole characters that join up again', () => {
    fc.assert(
      fc.property(texts, (text) => {
        const { parts } = measureText(text)
        expect(parts.join('')).toBe(text)
        expect(parts.filter((part) => /\p{Surrogate}/u.test(part))).toEqual([])
      }),
      { seed: 1 }
    )
  })
})

describe('straightenText', () => {
  it('keeps pasted typography in the cheap alphabet', () => {
    const plain = straightenText('We’re “open”\u00a09–5…\r\nJose\u0301\u200b')
    expect(plain).toBe('We\'re "open" 9-5...\nJosé')
    expect(measureText(plain).encoding).toBe('gsm')
  })

  it('leaves names and emoji alone', () => {
    expect(straightenText('Zoë 👨‍🔧')).toBe('Zoë 👨‍🔧')
  })
})

it('names the characters that make a text costly', () => {
  expect(costlyCharacters('Zoë and Chloë pay 5€ 😀')).toEqual(['ë', '😀'])
})
