import { MESSAGE_CHANNELS } from '@crm/core/shapes/common'
import type { ImportQuery, ImportReport } from '@crm/core/shapes/contact-import'
import { eq, lt, or } from 'drizzle-orm'
import type { z } from 'zod'
import { DAY_MS } from '@crm/core/time'
import { optOut } from '../../../consent/ledger.ts'
import { lockConsent } from '../../../consent/lock.ts'
import type { Database } from '../../../db/database.ts'
import { importProgress } from '../../../db/schema/imports.ts'
import type { Scope } from '../../../db/scope.ts'
import type { SignedInMember } from '../../../kernel/route.ts'
import { AddressBook, type KnownContact } from './address-book.ts'
import type { Entry } from './read-file.ts'
import type { PackedReading } from './reader-thread.ts'

const OPT_OUTS_PER_CALL = 1000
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

/** Each chunk commits with its opt-outs, so an interrupted import is finished by running it again. */
export async function saveReading(
  db: Database,
  { businessId, memberId }: SignedInMember,
  { chunks, total, report }: PackedReading,
  options: z.output<typeof ImportQuery>
): Promise<ImportReport> {
  const { preview, progressId: id } = options
  const previewBook = new AddressBook()
  let done = 0
  for (const chunk of chunks) {
    const entries = JSON.parse(chunk) as Entry[]
    done += entries.length
    await db.inBusiness(businessId, async (scope) => {
      if (!preview) await lockConsent(scope)
      const book = preview ? previewBook : new AddressBook()
      await book.load(
        scope,
        entries.flatMap(({ person }) => person ?? [])
      )
      const filings = entries.map(({ row, person, sharesEmail }) => {
        if (!person) return null
        const filing = book.file(person, { ...options, sharesEmail })
        report[filing.outcome] += 1
        if (person.phone && person.phone !== filing.contact.phone)
          report.warnings.push({ row, reason: OTHER_NUMBER })
        return filing
      })
      if (preview) return

      const changed = new Set(
        filings.flatMap((filing) =>
          filing && filing.outcome !== 'unchanged' ? filing.contact : []
        )
      )
      const isAllNew = !filings.some((filing) => filing?.outcome === 'updated')
      if (changed.size > 0)
        await scope.tx.$client.query(isAllNew ? SAVE : FILL, [JSON.stringify([...changed])])
      await saveOptOuts(
        scope,
        memberId,
        entries,
        filings.map((filing) => filing?.contact)
      )
      if (id) await noteProgress(scope, { id, done, total })
    })
  }
  report.warnings.sort((a, b) => a.row - b.row)
  return report
}

async function saveOptOuts(
  scope: Scope,
  memberId: string,
  entries: Entry[],
  contacts: (KnownContact | undefined)[]
): Promise<void> {
  for (const channel of MESSAGE_CHANNELS) {
    const byHeading = new Map<string, Set<string>>()
    for (const [at, { optOuts }] of entries.entries()) {
      const stored = contacts[at]?.[channel === 'sms' ? 'phone' : 'email']
      for (const { heading, addresses } of optOuts.filter((one) => one.channel === channel)) {
        const listed = byHeading.get(heading) ?? new Set()
        for (const address of stored ? [stored, ...addresses] : addresses) listed.add(address)
        byHeading.set(heading, listed)
      }
    }
    for (const [heading, listed] of byHeading) {
      const evidence = { source: 'import', memberId, words: `Column “${heading}”` } as const
      for (const left = [...listed]; left.length > 0;) {
        await optOut(scope, channel, left.splice(0, OPT_OUTS_PER_CALL), evidence)
      }
    }
  }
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
