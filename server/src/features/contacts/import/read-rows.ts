import type { MessageChannel } from '@crm/core/shapes/common'
import { Tag, type ContactType } from '@crm/core/shapes/contact'
import type { ColumnField, ImportColumn, ImportedPerson } from '@crm/core/shapes/contact-import'
import { emailsIn, hasLostDigits, numbersIn, quoted, readNumber } from './cell-addresses.ts'
import { channelsRefusedBy } from './cell-consent.ts'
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

const MAX_ADDRESS_LENGTH = 300
const ADDRESS_BOOK_TAG = /^\*|^(?:my ?contacts|starred|imported on .*)$/i

export function rowReader(
  columns: ImportColumn[],
  country: string
): (cells: string[]) => RowReading {
  const places = columns.map((column, at) => ({
    ...column,
    at,
    words: headingWords(column.heading),
  }))
  const placesOf = (...fields: ColumnField[]) =>
    places.filter(({ field }) => fields.includes(field))
  const numberPlaces = placesOf('mobile', 'phone').map((place) => {
    const stem = place.words.replace(/ (?:value|number)$/, '')
    const labelAt = places.findIndex(
      ({ words }) => words === `${stem} label` || words === `${stem} type`
    )
    return { ...place, labelAt }
  })
  const readAddress = addressReader(placesOf('address'))
  const used = places.filter(({ field }) => field !== 'ignore')

  return (cells) => {
    const filled = used.flatMap((place) => {
      const cell = cells[place.at]
      return cell ? [{ field: place.field, heading: place.heading, cell }] : []
    })
    const all = (wanted: ColumnField) =>
      filled.filter(({ field }) => field === wanted).map(({ cell }) => cell)
    const first = (field: ColumnField) => all(field)[0] ?? ''
    const typedNumbers = numberPlaces
      .flatMap(({ at, labelAt, field }) =>
        numbersIn(cells[at] ?? '', cells[labelAt] ?? '', field === 'mobile')
      )
      .sort((a, b) => Number(b.isMobile) - Number(a.isMobile))
      .map(({ typed }) => typed)
    const typedEmails = all('email').filter((cell) => !isNoValue(cell))
    const addresses = {
      sms: typedNumbers.flatMap((typed) => readNumber(typed, country) ?? []),
      email: typedEmails.flatMap(emailsIn),
    }
    const optOuts = filled.flatMap(({ field, heading, cell }) =>
      channelsRefusedBy(field, cell).map((channel) => ({
        channel,
        heading,
        addresses: addresses[channel],
      }))
    )

    const [phone = null] = addresses.sms
    const [email = null] = addresses.email
    const [typedNumber] = typedNumbers
    const [typedEmail] = typedEmails
    if (typedNumber && hasLostDigits(typedNumber)) {
      const problem = `A spreadsheet shortened the number to ${quoted(typedNumber)}. Format that column as text and export it again.`
      return { person: null, optOuts, problem }
    }
    const problem = [
      !phone && typedNumber && `${quoted(typedNumber)} is not a whole phone number.`,
      !email && typedEmail && `${quoted(typedEmail)} is not an e-mail address.`,
    ]
      .filter(Boolean)
      .join(' ')
    if (!phone && !email) {
      return {
        person: null,
        optOuts,
        problem: problem || 'It has no phone number or e-mail address.',
      }
    }
    const person = {
      ...readName({
        firstName: first('firstName'),
        lastName: first('lastName'),
        fullName: first('fullName'),
        company: first('company'),
      }),
      phone,
      email,
      address: readAddress(cells),
      tags: all('tags').flatMap(readTags),
      type: all('type').flatMap((cell) => readType(cell) ?? [])[0] ?? null,
    }
    return { person, optOuts, problem: problem || null }
  }
}

// "Billing City" goes with "Billing Street". A job's address comes before the one for bills.
function addressReader(
  places: { at: number; words: string }[]
): (cells: string[]) => string | null {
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
    const isFilled = (at: number) => !isNoValue(cells[at] ?? '')
    const group = ordered.find((parts) =>
      parts.some(({ at, isStreet }) => isStreet && isFilled(at))
    )
    const lines = group?.flatMap(({ at }) =>
      isFilled(at) ? (cells[at]?.split(/[\r\n]+/) ?? []) : []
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
