import { parsePhoneNumberFromString, type PhoneNumberType } from 'libphonenumber-current/max/es6'

export interface NumberKind {
  kind: 'ordinary' | 'special_rate' | 'unknown' | 'withheld'
  country?: string
}

const ORDINARY_TYPES: PhoneNumberType[] = [
  'FIXED_LINE',
  'MOBILE',
  'FIXED_LINE_OR_MOBILE',
  'VOIP',
  'TOLL_FREE',
]

/** Ranges kept for fiction. No numbering plan lists them, and they cost nothing to try. */
const FICTIONAL = [
  { pattern: /^\+1(555\d{7}|\d{3}555\d{4})$/, country: 'US' },
  { pattern: /^\+447700900\d{3}$/, country: 'GB' },
]

/** This brings the full numbering plans, so the app should not import it. */
export function classifyNumber(e164: string): NumberKind {
  if (!e164.startsWith('+')) return { kind: 'withheld' }
  const number = parsePhoneNumberFromString(e164)
  const type = number?.getType()
  if (type) {
    const kind = ORDINARY_TYPES.includes(type) ? 'ordinary' : 'special_rate'
    return { kind, country: number?.country }
  }
  const fictional = FICTIONAL.find(({ pattern }) => pattern.test(e164))
  return fictional ? { kind: 'ordinary', country: fictional.country } : { kind: 'unknown' }
}
