import { classifyNumber } from '@crm/core/number-kind'

/** Why a number may not be dialled or texted, or null. Null `countries` allows any country. */
export function destinationProblem(number: string, countries: string[] | null): string | null {
  const { kind, country } = classifyNumber(number)
  if (kind === 'withheld') return 'Their number was withheld.'
  if (kind === 'special_rate') return 'This is a premium-rate or special number.'
  if (!countries) return null
  if (kind === 'unknown') return 'This does not look like a working number.'
  if (country && countries.includes(country)) return null
  return 'This number is in another country, so nothing goes to it automatically.'
}
