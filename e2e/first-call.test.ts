import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { formatPhone } from '../core/src/phone.ts'
import { calls } from '../server/src/db/schema/calls.ts'
import { notes } from '../server/src/db/schema/notes.ts'
import { apiClient } from '../server/test/support/api.ts'
import { PASSWORD } from '../server/test/support/business.ts'
import { serverForFile } from '../server/test/support/server.ts'
import { browserForFile, fill, screenshot, see, tap } from './support/browser.ts'

const server = serverForFile()
const open = browserForFile()

test('check 1: a new user finishes onboarding, and Home shows the number and empty tiles', async () => {
  const email = `${randomUUID()}@example.com`
  const page = await open({ url: server.url })
  await see(page, 'Every call answered')
  await screenshot(page, 'sign-in')
  await tap(page, 'Create an account')
  await fill(page, { 'Your name': 'Luis Ortega', 'E-mail': email, Password: PASSWORD })
  await tap(page, 'Create my account')
  await tap(page, 'Set up my business')

  await tap(page, 'Next')
  await see(page, 'Enter the business name.')
  await fill(page, { 'Business name': 'Ortega Plumbing' })
  await tap(page, 'Time zone')
  await tap(page, 'Central (Chicago)')
  await tap(page, 'Next')
  await tap(page, 'Sat')
  await fill(page, { 'Saturday closes': '07:00' })
  await tap(page, 'Next')
  await see(page, 'Closing time must be after opening time.')
  await fill(page, { 'Saturday closes': '12:00' })
  await screenshot(page, 'onboarding-hours')
  await tap(page, 'Next')
  await tap(page, 'Add a service')
  await fill(page, { 'Service 2': 'Drain cleaning' })
  await tap(page, 'Next')
  await fill(page, { Personality: 'Warm and brief.' })
  await tap(page, 'Next')
  await fill(page, { 'Your current number (optional)': '773.555.0100' })
  await tap(page, 'Get my number')
  await see(page, 'Forward (773) 555-0100 to it')
  await tap(page, 'Go to Home')

  const { token } = await apiClient(server.url).post('/auth/sign-in', { email, password: PASSWORD })
  const { business } = await apiClient(server.url, token).get('/me')
  expect(business).toMatchObject({
    timezone: 'America/Chicago',
    personality: 'Warm and brief.',
    hours: expect.arrayContaining([{ day: 6, open: '08:00', close: '12:00' }]),
    services: [{ name: 'Service visit' }, { name: 'Drain cleaning' }],
  })
  await see(
    page,
    `Answering ${formatPhone(business.phoneNumber)}`,
    'Sandbox: nothing leaves this machine'
  )
  for (const tile of [
    'Calls today: 0.',
    'Missed calls: 0.',
    'Follow-ups due: 0.',
    'Open deals: $0.',
  ]) {
    await page.getByRole('button', { name: tile }).waitFor()
  }
  await screenshot(page, 'home-empty')
})

test('check 2: an unknown caller’s question makes a lead with a transcript, summary and note', async () => {
  const business = await server.newBusiness()
  const page = await open(business)
  await tap(page, 'Test call')
  await tap(page, 'Ask')
  await screenshot(page, 'sandbox')
  await tap(page, 'Place the call')
  await tap(page, 'Open the call')

  await expect.poll(async () => (await business.all('/calls'))[0].status).toBe('done')
  const [{ summary }] = await business.all('/calls')
  await see(
    page,
    '(312) 555-0188',
    'Ruth Adeyemi',
    /· Lead$/,
    'Are you open on Saturdays?',
    /^Assistant · Today at/
  )
  await expect
    .poll(() => page.getByText(summary, { exact: true }).filter({ visible: true }).count())
    .toBe(2)
  expect(await business.all('/contacts')).toMatchObject([{ type: 'lead', phone: '+13125550188' }])
  await screenshot(page, 'call')
})

test('check 3: a caller who asks for a taken time is offered another, with no overlap', async () => {
  const business = await server.newBusiness()
  const { id: contactId } = await business.post('/contacts', { firstName: 'Maria' })
  const taken = await business.post('/appointments', {
    contactId,
    service: 'Leak repair',
    start: '2027-01-13T16:00:00Z',
    durationMin: 60,
  })
  const page = await open({ ...business, path: '/sandbox' })
  const says = [
    'Can someone come tomorrow at 10:30 for drain cleaning?',
    'Yes',
    'Tom Becker',
    '9 Alder Court',
    'Yes',
  ]
  await fill(page, { 'What the customer says': says.join('\n') })
  await tap(page, 'Place the call')
  await see(page, /^Booked$/, /11(:00)? AM/)
  await screenshot(page, 'sandbox-call')

  const booked = (await business.all('/appointments')).filter(({ id }) => id !== taken.id)
  expect(booked).toMatchObject([{ start: '2027-01-13T17:00:00.000Z', bookedVia: 'call' }])
  await tap(page, 'See messages')
  await see(page, /Ortega Plumbing.*Wed.*11:00 AM/)
  await screenshot(page, 'sandbox-messages')
  await tap(page, 'Back')
  await see(page, 'Tom Becker · 9 Alder Court', 'Tomorrow at 11:00 AM')
  await screenshot(page, 'home')
})

test('a call appears in the open list by itself, and the missed tile filters to it', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/calls' })
  await see(page, 'No calls yet')
  await business.call('+13125550171', 'How much would it be to replace a toilet?', 'Priya Nair')
  await business.call('+13125550172')
  await see(page, 'Priya Nair', 'Wants a quote', '(312) 555-0172')
  await screenshot(page, 'calls')

  await tap(page, 'Home tab')
  await tap(page, 'Missed calls: 1.')
  await see(page, '(312) 555-0172')
  await page.getByRole('button', { name: 'Priya Nair' }).waitFor({ state: 'hidden' })
})

test('a test call at night explains the wait, and the jump brings the text', async () => {
  const business = await server.newBusiness({ now: '2027-01-13T09:00:00Z' })
  const page = await open({ ...business, path: '/sandbox' })
  await tap(page, 'Place the call')
  await see(page, 'The follow-up is held for quiet hours.')
  await screenshot(page, 'sandbox-night')
  expect(await business.deliveries('sms')).toEqual([])

  await tap(page, 'Jump the clock to today at 8:00 AM')
  await see(page, 'nothing leaves this machine · 8:00 AM')
  await tap(page, 'See messages')
  await tap(page, 'Reply')
  await tap(page, 'STOP')
  await tap(page, 'Send')
  await expect
    .poll(() => business.all('/contacts'))
    .toMatchObject([{ firstName: 'Priya', optedOutSms: true }])
})

test('a failed summary offers Retry, and the call’s note can be edited', async () => {
  const business = await server.newBusiness()
  const { id } = await business.call('+13125550171', 'Are you open on Saturdays?')
  await expect.poll(async () => (await business.get(`/calls/${id}`)).status).toBe('done')
  await server.runtime.db.inBusiness(business.id, async ({ tx }) => {
    await tx.delete(notes)
    await tx.update(calls).set({ status: 'failed', summary: null })
  })
  const page = await open({ ...business, path: `/calls/${id}` })
  await tap(page, 'Retry')
  await see(page, 'Written from rules')

  await tap(page, 'Edit this note')
  await fill(page, { Note: 'Prefers weekends.' })
  await tap(page, 'Save note')
  await expect.poll(() => business.all('/notes')).toMatchObject([{ text: 'Prefers weekends.' }])
})
