import { MAX_IMPORT_ROWS } from '@crm/core/shapes/contact-import'
import { Refusal } from '../../../kernel/errors.ts'

/** A row that has something in it. */
export interface TableRow {
  /** As a spreadsheet counts them, from 1. */
  number: number
  cells: string[]
}

export const MAX_COLUMNS = 500
/** How far down the headings are looked for. */
export const MAX_ROWS_ABOVE = 50

const MAX_CELL_LENGTH = 2000
const INVISIBLE =
  /[\0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\p{Surrogate}/gu
// Spreadsheets keep digits as text by writing ="0123" or '0123, and defuse formulas the same way.
const TEXT_GUARD = /^=?"(.*)"$|^'(?=[=+\-@(\d])/s
const NO_VALUE =
  /^(?:[-–—?.x]*|#?n\/?a|n\.a\.|none|null|nil|nan|unknown|tbd|no (?:phone|e-?mail))$/i

export function tableRow(number: number, cells: readonly string[]): TableRow | null {
  const cleaned = cells.slice(0, MAX_COLUMNS).map((cell) => cell && cleanCell(cell))
  return cleaned.some(Boolean) ? { number, cells: cleaned } : null
}

/** What people type for "nothing here". */
export function isNoValue(cell: string): boolean {
  return NO_VALUE.test(cell)
}

export function tooManyRows(): Refusal {
  const limit = MAX_IMPORT_ROWS.toLocaleString('en-US')
  return new Refusal('too_large', `This file has over ${limit} rows. Split it into smaller files.`)
}

export function unreadable(message: string): Refusal {
  return new Refusal('invalid', message, { code: 'unreadable_file' })
}

function cleanCell(cell: string): string {
  const visible = cell.slice(0, MAX_CELL_LENGTH).replace(INVISIBLE, '').trim()
  return visible.replace(TEXT_GUARD, '$1').trim().normalize('NFC')
}
