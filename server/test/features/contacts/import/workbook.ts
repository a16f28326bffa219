import escapeXml from 'escape-html'
import { strToU8, zipSync } from 'fflate'

type Rows = (string | number)[][]

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main'
const LINKS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'

/** The least that makes an .xlsx file. */
export function workbook(sheets: Record<string, Rows>): Uint8Array {
  const names = Object.keys(sheets)
  const listed = names.map(
    (name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`
  )
  const links = names.map(
    (_, at) =>
      `<Relationship Id="s${at}" Type="${LINKS}/worksheet" Target="worksheets/s${at}.xml"/>`
  )
  const files = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${LINKS}"><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, at) => [`xl/worksheets/s${at}.xml`, sheetXml(sheets[name])])
    ),
  }
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]))
  )
}

function sheetXml(rows: Rows): string {
  const xml = rows.map((cells, row) => {
    const written = cells.map((value, column) => {
      const place = `r="${String.fromCharCode(65 + column)}${row + 1}"`
      return typeof value === 'number'
        ? `<c ${place}><v>${value}</v></c>`
        : `<c ${place} t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`
    })
    return `<row r="${row + 1}">${written.join('')}</row>`
  })
  return `<worksheet xmlns="${MAIN}"><sheetData>${xml.join('')}</sheetData></worksheet>`
}
