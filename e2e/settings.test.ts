import { expect, onTestFinished, test, vi } from 'vitest'
import { PASSWORD, newUser } from '../server/test/support/business.ts'
import { serverForFile } from '../server/test/support/server.ts'
import { browserForFile, fill, screenshot, see, tap } from './support/browser.ts'

const server = serverForFile()
const open = browserForFile()

test('settings show the server’s refusal, guard typed text, and send only what changed', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/more' })
  await see(page, 'Sign out')
  await screenshot(page, 'more')
  await tap(page, 'Phone and transfers')
  await tap(page, 'Add a number')
  await fill(page, { 'Transfer number 1': '555' })
  await tap(page, 'Save')
  await page
    .getByRole('alert')
    .filter({ hasText: /number/ })
    .first()
    .waitFor()
  await screenshot(page, 'settings-phone')
  await tap(page, 'Back')
  await see(page, 'Discard your changes?')
  await screenshot(page, 'confirm')
  await tap(page, 'Keep editing')

  await business.patch(`/businesses/${business.id}`, { greeting: 'Set on another device.' })
  await fill(page, { 'Transfer number 1': '(773) 555-0111' })
  await tap(page, 'Save')
  await see(page, 'Sign out')
  expect((await business.get('/me')).business).toMatchObject({
    transferNumbers: ['+17735550111'],
    greeting: 'Set on another device.',
  })
})

test('an invited member joins, meets "Owner only", and is signed out when deactivated', async () => {
  const business = await server.newBusiness()
  const owner = await open({ ...business, path: '/settings/team' })
  await tap(owner, 'Invite someone')
  const code = await owner.getByTestId('invite-code').innerText()
  await screenshot(owner, 'settings-team')

  const member = await open(await newUser(server.url, { displayName: 'Ana Reyes' }))
  await fill(member, { 'Invite code': code })
  await screenshot(member, 'welcome')
  await tap(member, 'Join the team')
  await see(member, 'Ortega Plumbing')
  await tap(member, 'More tab')
  await tap(member, 'Hours')
  await see(member, 'Ask the business’s owner to change this.')

  await tap(owner, 'Deactivate')
  await see(owner, 'Deactivate Ana Reyes?')
  await tap(owner, 'Deactivate')
  await see(member, 'Every call answered')
  expect(await member.evaluate('localStorage.getItem("session-token")')).toBeNull()
})

test('a wrong password says so, and signing out ends the token', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/more' })
  await tap(page, 'Sign out')
  await fill(page, { 'E-mail': business.email, Password: 'not the password' })
  expect((await business.raw('GET', '/me')).status).toBe(401)
  await tap(page, 'Sign in')
  await see(page, 'Wrong e-mail address or password.')
  await fill(page, { Password: PASSWORD })
  await tap(page, 'Sign in')
  await see(page, 'Ortega Plumbing', 'Calls today')
})

test('a forgotten password is replaced with the mailed code', async () => {
  const business = await server.newBusiness()
  const page = await open({ url: server.url })
  const terminal = vi.spyOn(console, 'log').mockImplementation(() => {})
  onTestFinished(() => terminal.mockRestore())
  await tap(page, 'Forgot your password?')
  await fill(page, { 'E-mail': business.email })
  await tap(page, 'Send the code')
  await fill(page, { Code: 'WRONG', 'New password': 'a new password' })
  await tap(page, 'Save and sign in')
  await see(page, /code is wrong/)
  const printedCode = () =>
    /\w{4}-\w{4}-\w{4}(?=\n)/.exec(terminal.mock.calls.join('\n'))?.[0] ?? ''
  await expect.poll(printedCode).not.toBe('')
  await fill(page, { Code: printedCode() })
  await tap(page, 'Save and sign in')
  await see(page, 'Ortega Plumbing')
})
