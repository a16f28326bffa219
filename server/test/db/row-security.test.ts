import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { databaseFault } from '../../src/db/faults.ts'
import { contacts } from '../../src/db/schema/contacts.ts'
import { notes } from '../../src/db/schema/notes.ts'
import { systemQuery } from '../../src/db/system/define.ts'
import { serverForFile } from '../support/server.ts'

const server = serverForFile()
const rowsOf = (query) =>
  server.runtime.db.system(systemQuery(async (tx) => (await tx.execute(query)).rows))
const faultOf = (work: Promise<unknown>) =>
  work.then(
    () => 'none',
    (error) => databaseFault(error)?.message
  )

describe('row security', () => {
  it('guards every table that a business can read, but for the leases', async () => {
    const readable = await rowsOf(sql`
      SELECT relname, relrowsecurity FROM pg_class
      WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
        AND has_table_privilege('crm_tenant', oid, 'SELECT')`)
    expect(readable.length).toBeGreaterThan(15)
    expect(readable.filter((table) => !table.relrowsecurity)).toEqual([
      { relname: 'leases', relrowsecurity: false },
    ])
  })

  it('includes the business in every foreign key between its tables', async () => {
    const keys = await rowsOf(sql`
      SELECT pg_get_constraintdef(k.oid) AS definition FROM pg_constraint k
      JOIN pg_class parent ON parent.oid = k.confrelid WHERE parent.relrowsecurity`)
    expect(keys.length).toBeGreaterThan(15)
    expect(
      keys.filter(({ definition }) => !definition.startsWith('FOREIGN KEY (business_id'))
    ).toEqual([])
  })

  it('lets no query read, change, plant or point at another business’s rows', async () => {
    const [victim, intruder] = [await server.newBusiness(), await server.newBusiness()]
    const contact = await victim.post('/contacts', { firstName: 'Maria' })
    const intrude = (work) => server.runtime.db.inBusiness(intruder.id, ({ tx }) => work(tx))

    expect(await intrude((tx) => tx.select().from(contacts))).toEqual([])
    expect(await intrude((tx) => tx.delete(contacts).returning())).toEqual([])
    expect(await intruder.all('/contacts?search=maria')).toEqual([])
    expect(
      await faultOf(intrude((tx) => tx.insert(contacts).values({ businessId: victim.id })))
    ).toMatch(/row-level security/)
    const note = { contactId: contact.id, authorId: 'x', text: 'x' }
    expect(await faultOf(intrude((tx) => tx.insert(notes).values(note)))).toMatch(/foreign key/)
    expect(await faultOf(intrude((tx) => tx.execute(sql`SELECT * FROM users`)))).toMatch(
      /permission denied/
    )
    expect(await victim.all('/contacts')).toEqual([contact])
  })

  it('neither commits nor runs its after-commit work when a transaction fails', async () => {
    const business = await server.newBusiness()
    const ran: string[] = []
    const swallowing = server.runtime.db.inBusiness(business.id, async (scope) => {
      await scope.tx.insert(contacts).values({ firstName: 'Lost' })
      scope.afterCommit(() => ran.push('after'))
      await scope.tx.execute(sql`SELECT 1 / 0`).catch(() => {})
    })
    await expect(swallowing).rejects.toThrow('rolled the transaction back')
    expect(await business.all('/contacts')).toEqual([])
    expect(ran).toEqual([])
  })
})
