import { unzipSync } from 'fflate'
import readWorkbookFile from 'read-excel-file/node'
import { Refusal } from '../../../kernel/errors.ts'
import { scoreLayout } from './layout.ts'
import { tableRow, unreadable, type TableRow } from './table.ts'

const MAX_UNPACKED_MB = 80

/** The first sheet that reads as a list, and the names of any others that do. */
export async function readWorkbook(
  bytes: Uint8Array
): Promise<{ rows: TableRow[]; otherLists: string[] }> {
  const sheets = (await readSheets(bytes)).map(({ sheet, data }) => {
    const rows = data.flatMap((cells, at) => tableRow(at + 1, cells.map(cellText)) ?? [])
    return { name: sheet, rows, score: scoreLayout(rows) }
  })
  const lists = sheets.filter(({ score }) => score >= 1)
  const [chosen, ...others] =
    lists.length > 0 ? lists : sheets.filter(({ rows }) => rows.length > 0).slice(0, 1)
  return { rows: chosen?.rows ?? [], otherLists: others.map(({ name }) => name) }
}

async function readSheets(bytes: Uint8Array) {
  try {
    let unpackedBytes = 0
    unzipSync(bytes, { filter: ({ originalSize }) => (unpackedBytes += originalSize) < 0 })
    if (unpackedBytes > MAX_UNPACKED_MB * 2 ** 20) {
      throw new Refusal(
        'too_large',
        `This workbook unpacks to over ${MAX_UNPACKED_MB} MB. Save the list as CSV.`
      )
    }
    return await readWorkbookFile(Buffer.from(bytes))
  } catch (error) {
    if (error instanceof Refusal) throw error
    throw unreadable(
      'This is not an Excel workbook that can be read. Save the list as CSV or .xlsx.'
    )
  }
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toUTCString()
  return typeof cell === 'string' || typeof cell === 'number' || typeof cell === 'boolean'
    ? String(cell)
    : ''
}
