import { expect, test } from 'vitest'
import { addPeople, offersSent, reaches, send } from '../server/test/features/campaigns/support.ts'
import { serverForFile } from '../server/test/support/server.ts'
import { browserForFile, fill, screenshot, see, tap } from './support/browser.ts'

const server = serverForFile()
const open = browserForFile()

const LIST = `Customers 2026
Name,Site contact,E-mail,Notes
Maria Gonzalez,(312) 555-0101,maria@example.com,Boiler
Glen Park,312.555.0102,,
Ruth Adeyemi,,ruth@example.com,
Tom Becker,3.12556E+09,,`

test('check 6: a list is imported, and whoever replied STOP is counted as skipped', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/contacts/import' })
  const chooser = page.waitForEvent('filechooser')
  await tap(page, 'Choose a file')
  await (
    await chooser
  ).setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(LIST) })
  await tap(page, 'Site contact')
  await tap(page, 'Mobile number')
  await see(page, 'A spreadsheet shortened the number')
  await fill(page, { 'Tag (optional)': 'winter' })
  await screenshot(page, 'import-review')
  await tap(page, 'Import 3 contacts')
  await see(page, 'Your list is in')
  await business.text('+13125550102', 'STOP')

  await tap(page, 'Write a campaign')
  await see(page, '1 person · 2 left out')
  await screenshot(page, 'campaign-new')
  await fill(page, { 'Campaign name': 'Winter pipe check', Message: 'Hi' })
  await tap(page, '+ First name')
  await page.keyboard.type(', a freeze is coming. Book a pipe check for $79.')
  await see(page, 'Ortega Plumbing: Hi Maria, a freeze is coming.', '1 text each')
  await tap(page, 'See why')
  await tap(page, 'Opted out')
  await see(page, 'Glen Park')
  await tap(page, 'Close')
  await screenshot(page, 'campaign-editor')
  await tap(page, 'Send to 1')
  await see(page, 'these people agreed')
  await screenshot(page, 'campaign-confirmation')
  await tap(page, 'Confirm and send')

  await page.getByLabel('Skipped: 2').waitFor()
  await page.getByLabel('Opted out: 1').waitFor()
  await page.getByLabel('Delivered: 1').waitFor()
  expect(await offersSent(business, 1)).toMatchObject([{ to: '+13125550101' }])
  await business.text('+13125550101', 'Thursday morning works')
  await see(page, '“Thursday morning works”', 'They opted out of texts.')
  await screenshot(page, 'campaign-results')
})

test('a draft survives leaving at once, and can be scheduled', async () => {
  const business = await server.newBusiness()
  await addPeople(server, business, 3)
  const page = await open({ ...business, path: '/inbox?view=campaigns' })
  await tap(page, 'Write a campaign')
  await tap(page, 'E-mail')
  await tap(page, 'Seasonal check')
  await tap(page, 'Back')
  await tap(page, 'Seasonal check')
  await see(page, 'Hi Pat, it is time')
  await screenshot(page, 'campaign-mail')
  await tap(page, 'Schedule')
  await tap(page, 'Stop at a set time')
  await screenshot(page, 'campaign-schedule')
  await tap(page, 'Confirm and schedule')
  await see(page, 'Goes tomorrow at 10:00 AM')
  await screenshot(page, 'campaign-scheduled')
  await tap(page, 'Jump the clock')
  await page.getByLabel('Sent: 3').waitFor()
})

test('a draft typed offline is listed, outlives the app, and reaches the server', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/inbox?view=campaigns' })
  await see(page, 'No campaigns yet')
  await page.context().setOffline(true)
  await tap(page, 'Write a campaign')
  await fill(page, { 'Campaign name': 'Spring', Message: 'Time to' })
  await see(page, 'Saved on this device')
  await screenshot(page, 'campaign-offline')
  await tap(page, 'Back')
  await see(page, 'Pending')
  await screenshot(page, 'campaigns-offline')
  await tap(page, 'Spring')
  await page.getByLabel('Message', { exact: true }).press('End')
  await page.keyboard.type(' thaw')
  await see(page, 'Time to thaw')
  await page.goto('about:blank')

  await page.context().setOffline(false)
  await page.goto('/')
  await expect
    .poll(() => business.all('/campaigns'))
    .toMatchObject([{ name: 'Spring', body: 'Time to thaw', status: 'draft' }])
})

test('one that is under way shows on Home, and can be paused and cancelled', async () => {
  const business = await server.newBusiness({ now: '2027-01-13T03:00:00Z' })
  await addPeople(server, business, 30)
  const path = await send(business)
  const page = await open(business)
  await tap(page, 'Winter')
  await tap(page, 'Pause')
  await see(page, 'Waiting until you resume')
  await screenshot(page, 'campaign-paused')
  await tap(page, 'Cancel the rest')
  await see(page, '30 people will not get it')
  await tap(page, 'Cancel the rest')
  await reaches(business, path, { status: 'cancelled', skippedCount: 30 })
})

test('a newcomer opens the demo from sign-in and finds a campaign’s results', async () => {
  await server.newBusiness()
  const page = await open({ url: server.url })
  await tap(page, 'Look around a demo business')
  await see(page, 'Ortega Plumbing', 'Follow-ups due')
  await screenshot(page, 'demo-home')
  await page.goto('/inbox?view=campaigns')
  await see(page, 'Water heater flush')
  await screenshot(page, 'demo-campaigns')
  await tap(page, 'Winter pipe check')
  await page.getByLabel('Booked: 1').waitFor()
  await screenshot(page, 'demo-results')
})

test('an audience over 2,000 is split into drafts', async () => {
  const business = await server.newBusiness()
  await addPeople(server, business, 2400)
  const page = await open({ ...business, path: '/campaigns/new' })
  await tap(page, 'Been a while')
  await see(page, '2,400 people is over the limit')
  await screenshot(page, 'campaign-too-large')
  await tap(page, 'Split into 2 campaigns')
  await tap(page, 'Been a while (2 of 2)')
  await see(page, 'Send to 1,200')
})
