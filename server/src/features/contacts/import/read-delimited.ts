import { MAX_IMPORT_ROWS } from '@crm/core/shapes/contact-import'
import { CsvError, parse } from 'csv-parse/sync'
import { scoreLayout } from './layout.ts'
import { MAX_ROWS_ABOVE, tableRow, tooManyRows, unreadable, type TableRow } from './table.ts'

const SEPARATORS = [',', ';', '\t', '|']
const SAMPLE_LENGTH = 32_000

export function readDelimited(text: string): TableRow[] {
  const sample = text.slice(0, SAMPLE_LENGTH)
  const scores = SEPARATORS.map((separator) => scoreLayout(readRows(sample, separator, true)))
  return readRows(text, SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',', false)
}

function readRows(text: string, delimiter: string, isSample: boolean): TableRow[] {
  const rows: TableRow[] = []
  let number = 0
  let searchedTo = 0

  // A stray quotation mark is closed by the next one, rows later, and the parser then keeps it.
  function hasSwallowedRows(cell: string): boolean {
    if (!cell.startsWith('"') || !/[\r\n]/.test(cell)) return false
    searchedTo = text.indexOf(`"${cell.replaceAll('"', '""')}"`, searchedTo)
    return searchedTo < 0
  }

  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      to_line: isSample ? MAX_ROWS_ABOVE * 2 : -1,
      on_record(cells: string[]) {
        if (!isSample && cells.some(hasSwallowedRows)) throw openQuote(number + 1)
        const row = tableRow(++number, cells)
        if (row && rows.push(row) > MAX_IMPORT_ROWS + MAX_ROWS_ABOVE) throw tooManyRows()
        return null
      },
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    if (!isSample) throw openQuote(number + 1)
  }
  return rows
}

function openQuote(row: number): Error {
  return unreadable(`Row ${row} opens a quotation mark that never closes.`)
}
