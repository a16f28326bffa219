import { parsePhone } from '@crm/core/phone'
import { EmailAddress } from '@crm/core/shapes/common'
import { isNoValue } from './table.ts'

export interface TypedNumber {
  typed: string
  isMobile: boolean
}

const SHOWN_LENGTH = 60
const NEVER_A_PERSON = /fax|pager|^f\s*:/i
const MOBILE = /\b(?:mob|cell|iphone|text)|^[mc]\s*:|\([mc]\)/i
const BETWEEN_NUMBERS =
  /:::|[;,|\r\n]|(?<=\d{4})\s*\/(?=(?:\W*\d){9})|\s(?:or|&)\s|(?<=[\d)])\s+(?=\p{L}[\p{L} .]{0,20}:)/u
// Typed where a form insists on a number. Matching by it would make many people one.
const STAND_IN = /(\d)\1{9}$|^\+11234567890$/
const SCIENTIFIC = /^\+?(\d)[.,]?(\d*)e\+?(\d+)$/i

/** Every number in a cell but the faxes. `label` is what a neighbouring column calls them. */
export function numbersIn(cell: string, label: string, isMobileColumn: boolean): TypedNumber[] {
  if (NEVER_A_PERSON.test(label)) return []
  const isOneValue = SCIENTIFIC.test(cell) || /^\d{1,3}(?:,\d{3})+(?:\.0+)?$|^\d+,0+$/.test(cell)
  return (isOneValue ? [cell] : cell.split(BETWEEN_NUMBERS))
    .map((part) => part.trim())
    .filter((part) => !isNoValue(part) && !NEVER_A_PERSON.test(part))
    .map((typed) => ({
      typed,
      isMobile: isMobileColumn || MOBILE.test(label) || MOBILE.test(typed),
    }))
}

export function readNumber(typed: string, country: string): string | null {
  const [, whole = '', decimals = ''] = SCIENTIFIC.exec(typed) ?? []
  if (whole) return hasLostDigits(typed) ? null : parsePhone(whole + decimals, country)
  const digits = typed.replace(/^([\d,]{7,}?)[.,]0{1,2}$/, '$1').replace(/,|^tel:/gi, '')
  const number = parsePhone(digits, country)
  return number && STAND_IN.test(number) ? null : number
}

/** As in 3.12556E+09, which a spreadsheet writes for 3125559876. */
export function hasLostDigits(typed: string): boolean {
  const [, whole, decimals = '', exponent] = SCIENTIFIC.exec(typed) ?? []
  return whole !== undefined && decimals.length !== Number(exponent)
}

export function emailsIn(cell: string): string[] {
  return cell
    .replace(/mailto:/gi, '')
    .replace(/(?<![^<>,;])[^<>,;]*<([^<>]*)>/g, ' $1 ')
    .split(/:::|[;,|()\r\n]|\s\/\s|\s(?<=@\S+\.\S+\s)\s*/)
    .flatMap((part) => EmailAddress.safeParse(part.replace(/\.$/, '')).data ?? [])
}

export function quoted(typed: string): string {
  return `“${typed.length > SHOWN_LENGTH ? `${typed.slice(0, SHOWN_LENGTH)}…` : typed}”`
}
