import type { ImportReport } from '@crm/core/shapes/contact-import'
import { blanksFilled } from './blanks.ts'
import type { OptOut, Person, RowReader, RowReading } from './read-rows.ts'
import type { TableRow } from './table.ts'

/** What one row, or all the rows with one number, ask for. */
export interface Entry {
  row: number
  person: Person
  /** Someone else in the file, with a number of their own, has the same e-mail address. */
  sharesEmail?: boolean
  optOuts: OptOut[]
}

/** The people who first appear in a run of rows, and what reading their rows adds to the report. */
export interface Chunk extends Pick<
  ImportReport,
  'rejected' | 'warnings' | 'optedOut' | 'unchanged'
> {
  entries: Entry[]
  rowCount: number
}

/** Later rows with a person's number are read with the first, so that no entry changes afterwards. */
export function* readEntries(rowChunks: TableRow[][], reader: RowReader): Generator<Chunk> {
  const rowsByPhone = groupByPhone(rowChunks.flat(), reader)
  const readEarly = new Set<TableRow>()
  const emailOwners = new Map<string, string>()

  for (const rows of rowChunks) {
    const chunk: Chunk = {
      ...{ entries: [], rowCount: rows.length },
      ...{ rejected: [], warnings: [], optedOut: 0, unchanged: 0 },
    }
    for (const row of rows) {
      if (readEarly.has(row)) continue
      const entry = noteRow(chunk, row.number, reader.read(row.cells))
      if (!entry) continue
      for (const other of rowsByPhone.get(entry.person.phone) ?? []) {
        if (other.number <= row.number) continue
        readEarly.add(other)
        const repeat = noteRow(chunk, other.number, reader.read(other.cells))
        if (repeat) mergeRepeat(chunk, entry, repeat)
      }
      markSharedEmail(entry, emailOwners)
      chunk.entries.push(entry)
    }
    yield chunk
  }
}

function groupByPhone(rows: TableRow[], reader: RowReader): Map<string | null, TableRow[]> {
  const groups = new Map<string | null, TableRow[]>()
  for (const row of rows) {
    const phone = reader.phoneOf(row.cells)
    if (!phone) continue
    const group = groups.get(phone) ?? []
    group.push(row)
    groups.set(phone, group)
  }
  return groups
}

function noteRow(
  chunk: Chunk,
  row: number,
  { person, optOuts, problem }: RowReading
): Entry | null {
  if (problem) chunk[person ? 'warnings' : 'rejected'].push({ row, reason: problem })
  if (optOuts.length > 0) chunk.optedOut += 1
  return person && { row, person, optOuts }
}

function mergeRepeat(chunk: Chunk, first: Entry, { row, person, optOuts }: Entry): void {
  Object.assign(first.person, blanksFilled(first.person, person))
  first.optOuts.push(...optOuts)
  if (person.email && person.email !== first.person.email) {
    const reason = `Row ${first.row} has the same number, so its e-mail address was kept instead.`
    chunk.warnings.push({ row, reason })
  }
  chunk.unchanged += 1
}

// Couples share an address, and offices type one stand-in for everyone who has none.
function markSharedEmail(entry: Entry, owners: Map<string, string>): void {
  const { email, phone, firstName, lastName } = entry.person
  if (!email || !phone) return
  const name = [firstName, lastName].join(' ').toLowerCase()
  if (!owners.has(email)) owners.set(email, name)
  else if (owners.get(email) !== name) entry.sharesEmail = true
}
