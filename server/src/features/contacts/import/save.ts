import type { ImportQuery, ImportReport } from '@crm/core/shapes/contact-import'
import { eq, lt, or } from 'drizzle-orm'
import type * as z from 'zod'
import { DAY_MS } from '@crm/core/time'
import { optOut } from '../../../consent/ledger.ts'
import { lockConsent } from '../../../consent/lock.ts'
import type { Database } from '../../../db/database.ts'
import { importProgress } from '../../../db/schema/imports.ts'
import type { Scope } from '../../../db/scope.ts'
import { giveWay } from '../../../db/system/give-way.ts'
import type { SignedInMember } from '../../../kernel/route.ts'
import { AddressBook, type Filing } from './address-book.ts'
import type { Chunk } from './entries.ts'
import { batchOptOuts } from './opt-out-batches.ts'
import { optOutWidener } from './opt-out-widener.ts'
import type { OptOut } from './read-rows.ts'
import type { Reading } from './reader.ts'
import { addToReport, sortReport } from './report.ts'

const OTHER_NUMBER =
  'The contact with this e-mail address already has another number, which was kept.'

const SAVE = `
  INSERT INTO contacts (id, type, first_name, last_name, phone, email, address, tags)
  SELECT * FROM json_to_recordset($1) AS person(
    id uuid, type text, "firstName" text, "lastName" text, phone text, email text, address text, tags text[])`

// A call may have taught the contact a name since it was read, so the blanks are checked again.
const FILL = `${SAVE}
  ON CONFLICT (business_id, id) DO UPDATE SET
    first_name = coalesce(nullif(contacts.first_name, ''), excluded.first_name),
    last_name = coalesce(contacts.last_name, excluded.last_name),
    phone = coalesce(contacts.phone, excluded.phone),
    email = coalesce(contacts.email, excluded.email),
    address = coalesce(contacts.address, excluded.address),
    tags = excluded.tags, updated_at = business_now()`

/**
 * The file's opt-outs commit first, so nobody is ever saved without theirs, and an interrupted
 * import is finished by running it again.
 */
export async function saveReading(
  db: Database,
  { businessId, memberId }: SignedInMember,
  { optOutBatches, chunks, rowCount: total, ...reading }: Reading,
  options: z.output<typeof ImportQuery>
): Promise<ImportReport> {
  const { preview, progressId: id } = options
  const report = structuredClone(reading.report)
  let done = 0

  async function commit(work: (scope: Scope) => Promise<void>): Promise<void> {
    await giveWay(db)
    await db.inBusiness(businessId, async (scope) => {
      await work(scope)
      if (id && !preview) await noteProgress(scope, { id, done, total })
    })
  }

  for (const batch of preview ? [] : optOutBatches) {
    await commit((scope) => saveOptOut(scope, memberId, JSON.parse(batch) as OptOut))
  }
  const previewBook = new AddressBook()
  const widenOptOuts = optOutWidener()
  for (const packed of chunks) {
    const chunk = JSON.parse(await packed) as Chunk
    const { entries } = chunk
    addToReport(report, chunk)
    done += chunk.rowCount
    await commit(async (scope) => {
      if (!preview) await lockConsent(scope)
      const book = preview ? previewBook : new AddressBook()
      await book.load(
        scope,
        entries.map(({ person }) => person)
      )
      const filings = entries.map(({ row, person, sharesEmail, optOuts }) => {
        const { contact, outcome } = book.file(person, options, sharesEmail)
        report[outcome] += 1
        if (person.phone && person.phone !== contact.phone)
          report.warnings.push({ row, reason: OTHER_NUMBER })
        return { contact, outcome, optOuts }
      })
      if (preview) return
      await saveContacts(scope, filings)
      for (const batch of batchOptOuts(widenOptOuts(filings))) {
        await saveOptOut(scope, memberId, batch)
      }
    })
  }
  return sortReport(report)
}

async function saveContacts({ tx }: Scope, filings: Filing[]): Promise<void> {
  const changed = filings.filter(({ outcome }) => outcome !== 'unchanged')
  if (changed.length === 0) return
  const isAllNew = changed.every(({ outcome }) => outcome === 'created')
  const contacts = new Set(changed.map(({ contact }) => contact))
  await tx.$client.query(isAllNew ? SAVE : FILL, [JSON.stringify([...contacts])])
}

async function saveOptOut(scope: Scope, memberId: string, { channel, addresses, heading }: OptOut) {
  const words = `Column “${heading}”`
  await optOut(scope, channel, addresses, { source: 'import', memberId, words })
}

async function noteProgress(
  { tx, now }: Scope,
  progress: { id: string; done: number; total: number }
) {
  if (progress.done < progress.total) {
    const target = [importProgress.businessId, importProgress.id]
    await tx.insert(importProgress).values(progress).onConflictDoUpdate({ target, set: progress })
    return
  }
  const isAbandoned = lt(importProgress.createdAt, new Date(now.getTime() - DAY_MS))
  await tx.delete(importProgress).where(or(eq(importProgress.id, progress.id), isAbandoned))
}
