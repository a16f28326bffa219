import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { serverForFile } from '../server/test/support/server.ts'

const server = serverForFile()

async function importSample(source: string) {
  const folder = process.env.PUBLIC_SAMPLES_DIR
  if (!folder) throw new Error('These tests need PUBLIC_SAMPLES_DIR, the folder of public samples.')
  const business = await server.newBusiness()
  const file = readFileSync(join(folder, 'vcard', `John_Doe_${source}.vcf`))
  const report = await business.post('/contacts/import', file)
  return { ...report, contacts: await business.all('/contacts') }
}

test.each([
  ['GMAIL', 'john.doe@ibm.com'],
  ['IPHONE', 'john.doe@ibm.com'],
  ['MS_OUTLOOK', 'john.doe@ibm.cm'],
])('the %s vCard is one contact', async (source, email) => {
  expect(await importSample(source)).toMatchObject({
    rejected: [],
    contacts: [{ firstName: 'John', lastName: 'Doe', phone: '+19055551234', email }],
  })
})

test('Android’s vCards keep everyone who can be reached and report the rest', async () => {
  expect(await importSample('ANDROID')).toMatchObject({
    rejected: [{ row: 3 }, { row: 4 }],
    contacts: [
      { firstName: 'Ñ Ñ Ñ', lastName: 'Ñ Ñ', email: 'bob@company.com' },
      { lastName: 'ÑÑÑÑ', email: 'henry@company.com' },
      { email: 'jane.doe@company.com' },
      { email: 'john.doe@company.com' },
    ],
  })
})
