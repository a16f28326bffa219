import { parsePhone } from '@crm/core/phone'
import { invalidField } from '../../kernel/errors.ts'

type Cleared = null | undefined

/** E.164 for a number that someone typed. Null (cleared) and undefined (unchanged) pass through. */
export function readPhone(typed: string, country: string, field: string): string
export function readPhone(typed: string | Cleared, country: string, field: string): string | Cleared
export function readPhone(typed: string | Cleared, country: string, field: string) {
  if (typeof typed !== 'string') return typed
  const phone = parsePhone(typed, country)
  if (!phone) throw invalidField(field, 'Enter a full phone number, with its area code.')
  return phone
}
