import { expect, onTestFinished, test } from 'vitest'
import { newBusiness } from '../../../support/business.ts'
import { spawnServer } from '../../../support/server-process.ts'
import { newStorage } from '../../../support/storage.ts'
import { workbook } from './workbook.ts'

// The build bundles the reader, so only the compiled server runs what users get.
test('the compiled server reads each format, and says why it refuses a workbook', async () => {
  const storage = await newStorage()
  const server = await spawnServer(storage.env)
  onTestFinished(() => server.kill().then(storage.remove))
  const business = await newBusiness(server.url)

  const sheet = workbook({
    Customers: [
      ['Name', 'Mobile'],
      ['Al', 3125550101],
    ],
  })
  const files = [
    sheet,
    'BEGIN:VCARD\nFN;ENCODING=QUOTED-PRINTABLE:Ren=C3=A9\nTEL:3125550102\nEND:VCARD',
    Buffer.from('\ufeffName\tPhone\nZoë\t3125550103', 'utf16le'),
  ]
  for (const file of files) await business.post('/contacts/import', file)
  expect(await business.all('/contacts')).toMatchObject([
    { firstName: 'Al', phone: '+13125550101' },
    { firstName: 'René', phone: '+13125550102' },
    { firstName: 'Zoë', phone: '+13125550103' },
  ])

  expect(await business.raw('POST', '/contacts/import', sheet.slice(0, 100))).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('not an Excel workbook') } },
  })
})
