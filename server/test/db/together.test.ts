import { setTimeout as sleep } from 'node:timers/promises'
import { expect, it } from 'vitest'
import { contacts } from '../../src/db/schema/contacts.ts'
import { together } from '../../src/db/together.ts'
import { serverForFile } from '../support/server.ts'

const server = serverForFile()

it('gives each statement its own answer, and recovers when an early one fails', async () => {
  const { id } = await server.newBusiness()
  const divide = (divisor) =>
    server.runtime.db.inBusiness(id, async ({ tx: { $client } }) => {
      const answers = await together(
        $client.query('SELECT 6 / $1::int AS n', [divisor]),
        $client.query({ name: 'first_prepared_after_a_failure', text: 'SELECT 7 AS n' })
      )
      return answers.map(({ rows }) => rows[0].n)
    })
  await expect(divide(0)).rejects.toThrow('division by zero')
  expect(await divide(2)).toEqual([3, 7])
})

it('runs a query builder once', async () => {
  const business = await server.newBusiness()
  await server.runtime.db.inBusiness(business.id, ({ tx }) =>
    together(tx.insert(contacts).values({ firstName: 'Maria' }))
  )
  expect(await business.all('/contacts')).toHaveLength(1)
})

it('lets nothing run on after the transaction has failed', async () => {
  const business = await server.newBusiness()
  const failing = server.runtime.db.inBusiness(business.id, ({ tx: { $client } }) =>
    together(
      Promise.reject(new Error('Early')),
      sleep(20).then(async () => seen.push(...(await $client.query('SELECT current_user')).rows))
    )
  )
  const seen = []
  await expect(failing).rejects.toThrow('Early')
  expect(seen).toEqual([{ current_user: 'crm_tenant' }])
})
