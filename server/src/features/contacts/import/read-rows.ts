import type { MessageChannel } from '@crm/core/shapes/common'
import { Tag, type ContactType } from '@crm/core/shapes/contact'
import type { ColumnField, ImportColumn, ImportedPerson } from '@crm/core/shapes/contact-import'
import { withTags } from './blanks.ts'
import { emailsIn, hasLostDigits, numbersIn, quoted, readNumber } from './cell-addresses.ts'
import { channelsRefusedBy, CONSENT_FIELDS } from './cell-consent.ts'
import { readName, shortened } from './cell-names.ts'
import { PART_OF_ADDRESS, headingWords } from './headings.ts'
import { isNoValue } from './table.ts'

export interface Person extends ImportedPerson {
  address: string | null
  tags: string[]
  type: ContactType | null
}

export interface OptOut {
  channel: MessageChannel
  /** Every one in the row, not only the one that is kept. */
  addresses: string[]
  /** The heading of the column that says so. */
  heading: string
}

export interface RowReading {
  /** Null when the row is rejected. Its opt-outs count even then. */
  person: Person | null
  optOuts: OptOut[]
  problem: string | null
}

export interface RowReader {
  read(cells: string[]): RowReading
  /** These two are quick, for what must be known of the whole file before a row is saved. */
  optOutsOf(cells: string[]): OptOut[]
  phoneOf(cells: string[]): string | null
}

type Place = ImportColumn & { at: number; words: string }
type Addresses = Record<MessageChannel, string[]>

const MAX_ADDRESS_LENGTH = 300
const SHIFTED =
  'It has more cells than there are headings, so its opt-out cannot be read. Look for a stray comma.'
const ADDRESS_BOOK_TAG = /^\*|^(?:my ?contacts|starred|imported on .*)$/i

export function rowReader(
  columns: ImportColumn[],
  { country, headingCount = Infinity }: { country: string; headingCount?: number }
): RowReader {
  const places = columns.map((column, at) => ({
    ...column,
    at,
    words: headingWords(column.heading),
  }))
  const placesOf = (...fields: ColumnField[]) =>
    places.filter(({ field }) => fields.includes(field))
  const cellsOf = (field: ColumnField) => {
    const wanted = placesOf(field)
    return (cells: string[]) => wanted.map(({ at }) => cells[at] ?? '').filter(Boolean)
  }
  const [firstNames, lastNames, fullNames] = [
    cellsOf('firstName'),
    cellsOf('lastName'),
    cellsOf('fullName'),
  ]
  const [companies, emails, tags, types] = [
    cellsOf('company'),
    cellsOf('email'),
    cellsOf('tags'),
    cellsOf('type'),
  ]
  const readNumbers = numbersReader(placesOf('mobile', 'phone'), places)
  const readAddress = addressReader(placesOf('address'))
  const consentPlaces = placesOf(...CONSENT_FIELDS)
  const hasOptOutColumn = consentPlaces.some(({ field }) => field !== 'type' && field !== 'tags')
  // What `phoneOf` found, so that `read` need not parse it again.
  const firstNumbers = new Map<string, string>()

  function phoneOf(cells: string[]): string | null {
    for (const typed of readNumbers(cells)) {
      const phone = readNumber(typed, country)
      if (!phone) continue
      firstNumbers.set(typed, phone)
      return phone
    }
    return null
  }

  function addressesOf(cells: string[]): { typed: Addresses; addresses: Addresses } {
    const typed = {
      sms: readNumbers(cells),
      email: emails(cells).filter((cell) => !isNoValue(cell)),
    }
    const sms = typed.sms.flatMap(
      (number) => firstNumbers.get(number) ?? readNumber(number, country) ?? []
    )
    return { typed, addresses: { sms, email: typed.email.flatMap(emailsIn) } }
  }

  function optOutsOf(cells: string[], addresses?: Addresses): OptOut[] {
    return consentPlaces.flatMap(({ field, heading, at }) =>
      channelsRefusedBy(field, cells[at] ?? '').map((channel) => {
        addresses ??= addressesOf(cells).addresses
        return { channel, heading, addresses: addresses[channel] }
      })
    )
  }

  function read(cells: string[]): RowReading {
    const { typed, addresses } = addressesOf(cells)
    const optOuts = optOutsOf(cells, addresses)
    if (hasOptOutColumn && cells.findLastIndex(Boolean) >= headingCount) {
      return { person: null, optOuts, problem: SHIFTED }
    }
    const { isRejected, problem } = judge(typed, addresses)
    if (isRejected) return { person: null, optOuts, problem }
    const { firstName, lastName } = readName({
      firstName: firstNames(cells)[0] ?? '',
      lastName: lastNames(cells)[0] ?? '',
      fullName: fullNames(cells)[0] ?? '',
      company: companies(cells)[0] ?? '',
    })
    const person = {
      firstName,
      lastName,
      phone: addresses.sms[0] ?? null,
      email: addresses.email[0] ?? null,
      address: readAddress(cells),
      tags: withTags([], tags(cells).flatMap(readTags)),
      type: types(cells).map(readType).find(Boolean) ?? null,
    }
    return { person, optOuts, problem }
  }

  return { read, optOutsOf, phoneOf }
}

function judge(typed: Addresses, read: Addresses): { isRejected: boolean; problem: string | null } {
  const [number] = typed.sms
  const [email] = typed.email
  if (number && hasLostDigits(number)) {
    const problem = `A spreadsheet shortened the number to ${quoted(number)}. Format that column as text and export it again.`
    return { isRejected: true, problem }
  }
  const problems = []
  if (number && read.sms.length === 0)
    problems.push(`${quoted(number)} is not a whole phone number.`)
  if (email && read.email.length === 0) problems.push(`${quoted(email)} is not an e-mail address.`)
  const isRejected = read.sms.length + read.email.length === 0
  if (isRejected && problems.length === 0)
    problems.push('It has no phone number or e-mail address.')
  return { isRejected, problem: problems.join(' ') || null }
}

/** Mobiles first. "Phone 1 - Label" says what "Phone 1 - Value" is. */
function numbersReader(numberPlaces: Place[], places: Place[]): (cells: string[]) => string[] {
  const labelled = numberPlaces.map((place) => {
    const stem = place.words.replace(/ (?:value|number)$/, '')
    const labelAt = places.findIndex(
      ({ words }) => words === `${stem} label` || words === `${stem} type`
    )
    return { ...place, labelAt }
  })
  return (cells) =>
    labelled
      .flatMap(({ at, labelAt, field }) =>
        numbersIn(cells[at] ?? '', cells[labelAt] ?? '', field === 'mobile')
      )
      .sort((a, b) => Number(b.isMobile) - Number(a.isMobile))
      .map(({ typed }) => typed)
}

// "Billing City" goes with "Billing Street". A job's address comes before the one for bills.
function addressReader(places: Place[]): (cells: string[]) => string | null {
  const groups = new Map<string, { at: number; isStreet: boolean }[]>()
  for (const { at, words } of places) {
    const [, kind = '', count = ''] =
      /^(service|job|site|ship|home|bill|mail|business|work|other)|^address (\d) \w/.exec(words) ??
      []
    const isStreet = !PART_OF_ADDRESS.test(words)
    groups.set(kind + count, [...(groups.get(kind + count) ?? []), { at, isStreet }])
  }
  const isForJobs = (kind: string) => Number(/^(?:service|job|site|ship|home)/.test(kind))
  const ordered = [...groups]
    .sort(([a], [b]) => isForJobs(b) - isForJobs(a))
    .map(([, group]) => group)
  return (cells) => {
    const group = ordered.find((parts) =>
      parts.some(({ at, isStreet }) => isStreet && isFilled(cells[at]))
    )
    const lines = group?.flatMap(({ at }) =>
      isFilled(cells[at]) ? (cells[at]?.split(/[\r\n]+/) ?? []) : []
    )
    const parts = lines?.map((line) => line.replace(/\s+/g, ' ').replace(/^[, ]+|[, ]+$/g, ''))
    return parts ? shortened(parts.filter(Boolean).join(', '), MAX_ADDRESS_LENGTH) : null
  }
}

function readTags(cell: string): string[] {
  return cell
    .split(/:::|[,;|\r\n]/)
    .map((tag) => tag.replaceAll('"', '').trim())
    .filter((tag) => !isNoValue(tag) && !ADDRESS_BOOK_TAG.test(tag))
    .flatMap((tag) => Tag.safeParse(tag).data ?? [])
}

function readType(cell: string): ContactType | null {
  if (/^(?:lead|prospect)s?$/i.test(cell)) return 'lead'
  return /^(?:customer|client)s?$/i.test(cell) ? 'customer' : null
}

function isFilled(cell = ''): boolean {
  return !isNoValue(cell)
}
