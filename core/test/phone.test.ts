import fc from 'fast-check'
import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-current'
import examples from 'libphonenumber-current/mobile/examples'
import { expect, it } from 'vitest'
import { countryOfPhone, formatPhone, parsePhone } from '../src/phone.ts'

it.each([
  ['(312) 555-0142', 'US', '+13125550142'],
  ['1 416 555 0142 x12', 'US', '+14165550142'],
  ['416.555.0142', 'CA', '+14165550142'],
  ['011 44 20 7946 0000', 'CA', '+442079460000'],
  ['07797 712345', 'JE', '+447797712345'],
  ['464-1234', 'AG', '+12684641234'],
  ['+1 312 555 0142', 'no such country', '+13125550142'],
])('%j in %s is %s', (typed, country, e164) => expect(parsePhone(typed, country)).toBe(e164))

it.each([
  ['555-0142', 'US'],
  ['310-0142', 'US'],
  ['555-0142', 'CA'],
  ['312 555 0142', 'no such country'],
])('%j in %s is not a whole number', (typed, country) => {
  expect(parsePhone(typed, country)).toBeNull()
})

it('reads any working number as the library does with every country’s plan', () => {
  const country = fc.constantFrom(...getCountries())
  const ending = fc.stringMatching(/^\d{1,5}$/)
  const property = fc.property(country, country, ending, (own, abroad, digits) => {
    const example = getExampleNumber(own, examples).number
    const number = parsePhoneNumberFromString(example.slice(0, -digits.length) + digits)
    fc.pre(number?.isValid())
    for (const home of [own, abroad]) {
      const national = number.formatNational()
      const whole = parsePhoneNumberFromString(national, home)
      if (whole?.isValid()) expect(parsePhone(national, home)).toBe(whole.number)
      expect(parsePhone(number.formatInternational(), home)).toBe(number.number)
      expect(parsePhone(formatPhone(number.number, home), home)).toBe(number.number)
    }
  })
  fc.assert(property, { seed: 11, numRuns: 3000 })
})

it('tells apart the countries that share a calling code', () => {
  const numbers = ['+13125550142', '+14165550142', '+18765550142']
  expect(numbers.map(countryOfPhone)).toEqual(['US', 'CA', 'JM'])
})
