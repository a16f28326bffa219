import { stringify } from 'csv-stringify'
import { pipeline } from 'node:stream/promises'
import type { RawReply } from './route.ts'

export type CsvRow = (string | null)[]

/** UTF-8 with the mark that Excel needs. No cell can be read as a formula. */
export function csvReply(
  fileName: string,
  columns: string[],
  rows: AsyncIterable<CsvRow>
): RawReply {
  const format = {
    header: true,
    columns,
    bom: true,
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
  }
  return (response) =>
    pipeline(
      rows,
      stringify({ ...format, record_delimiter: 'windows' }),
      response.attachment(fileName)
    )
}
