import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js'

/** A number as people type it, in E.164, or null when it cannot be one. */
export function parsePhone(typed: string, country: string): string | null {
  const number = parsePhoneNumberFromString(typed, countryCode(country))
  return number?.isPossible() ? number.number : null
}

/** "(312) 555-0142" at home, and with its country code abroad. */
export function formatPhone(e164: string, homeCountry = 'US'): string {
  const number = parsePhoneNumberFromString(e164)
  if (!number) return e164
  const national = number.formatNational()
  return parsePhone(national, homeCountry) === e164 ? national : number.formatInternational()
}

export function countryCode(country: string): CountryCode | undefined {
  return isSupportedCountry(country) ? country : undefined
}

export function countryOfPhone(e164: string): CountryCode | undefined {
  return parsePhoneNumberFromString(e164)?.country
}
