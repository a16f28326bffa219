import type { Page, PageQuery } from '@crm/core/shapes/common'
import { stringify, type Options } from 'csv-stringify'
import { pipeline } from 'node:stream/promises'
import type { RawReply } from './route.ts'

interface CsvFile<Item> {
  fileName: string
  headings: string[]
  readPage(query: PageQuery): Promise<Page<Item>>
  cellsOf(item: Item): (string | boolean | null)[]
}

const ROWS_PER_READ = 500

const SPREADSHEET_SAFE: Options = {
  bom: true,
  record_delimiter: 'windows',
  escape_formulas: true,
  // Where a spreadsheet splits at semicolons, what follows one could otherwise become a formula.
  quoted_match: /[;\t\r\n]/,
  cast: { boolean: (value) => (value ? 'yes' : 'no') },
}

/** Streams a list page by page, as UTF-8 that Excel reads. No cell can be taken for a formula. */
export function csvReply<Item>(file: CsvFile<Item>): RawReply {
  async function* rows() {
    yield file.headings
    let cursor: string | undefined
    do {
      const page = await file.readPage({ cursor, limit: ROWS_PER_READ })
      yield* page.items.map((item) => file.cellsOf(item))
      cursor = page.nextCursor ?? undefined
    } while (cursor)
  }
  return (response) =>
    pipeline(rows, stringify(SPREADSHEET_SAFE), response.attachment(file.fileName))
}
