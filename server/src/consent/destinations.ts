import { classifyNumber, type NumberKind } from '@crm/core/number-kind'
import { LRUCache } from 'lru-cache'

// Classifying is most of the gate's work, and a campaign that waits for morning meets it twice.
const kinds = new LRUCache<string, NumberKind>({ max: 10_000, memoMethod: classifyNumber })

/** Why a number may not be dialled or texted, or null. Null `countries` allows any country. */
export function destinationProblem(number: string, countries: string[] | null): string | null {
  const { kind, country } = kinds.memo(number)
  if (kind === 'withheld') return 'Their number was withheld.'
  if (kind === 'special_rate') return 'This is a premium-rate or special number.'
  if (!countries) return null
  if (kind === 'unknown') return 'This does not look like a working number.'
  if (country && countries.includes(country)) return null
  return 'This number is in another country, so nothing goes to it automatically.'
}
