import axe from 'axe-core'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'
import { apiClient, type Api } from '../server/test/support/api.ts'
import { PASSWORD } from '../server/test/support/business.ts'
import { serverForFile } from '../server/test/support/server.ts'
import { browserForFile, fill, see, tap } from './support/browser.ts'

const APP_DIR = path.join(import.meta.dirname, '../mobile/app')
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const OTHER_VIEWS = ['/calls?view=follow-ups', '/inbox?view=campaigns', '/contacts?view=pipeline']
const NOT_LOADED = /This is not here|This did not load/

const server = serverForFile()
const open = browserForFile()

test('every screen passes the WCAG AA rules of axe-core, light and dark', async () => {
  await server.newBusiness()
  const { token } = await apiClient(server.url).post('/sandbox/demo')
  const demo = apiClient(server.url, token)
  const page = await open({ url: server.url, token, path: '/more' })
  await see(page, 'Sign out')
  await page.evaluate(axe.source)

  const faults: string[] = []
  const checked: string[] = []
  async function check(route: string) {
    checked.push(route)
    faults.push(...(await faultsOn(page)).map((fault) => `${route} ${fault}`))
  }

  for (const route of [...routesIn('(app)'), ...OTHER_VIEWS, '/nowhere']) {
    await goTo(page, await addressOf(route, demo))
    await check(route)
  }

  await goTo(page, '/more')
  await tap(page, 'Sign out')
  await see(page, 'Look around a demo business')
  await check('/sign-in')
  for (const route of ['/reset-password', '/sign-up']) {
    await goTo(page, route)
    await check(route)
  }
  await fill(page, { 'Your name': 'Ana Reyes', 'E-mail': 'ana@example.com', Password: PASSWORD })
  await tap(page, 'Create my account')
  await page.waitForURL('/welcome')
  await check('/welcome')
  await goTo(page, '/onboarding')
  await check('/onboarding')

  expect(faults).toEqual([])
  expect(checked).toEqual(expect.arrayContaining(routesIn('(account)')))
})

function routesIn(group: string): string[] {
  return readdirSync(path.join(APP_DIR, group), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`)
    .sort()
}

async function addressOf(route: string, api: Api): Promise<string> {
  if (!route.includes('[id]')) return route.replace('[rule]', 'wants_quote')
  const { items } = await api.get(route.slice(0, route.indexOf('/[id]')))
  return route.replace('[id]', items[0].id)
}

/** Navigates as the browser's own buttons do, without loading the app again. */
async function goTo(page: Page, address: string): Promise<void> {
  const outline = () => page.locator('body').ariaSnapshot()
  const before = await outline()
  await page.evaluate(
    `history.pushState(null, '', '${address}'); dispatchEvent(new PopStateEvent('popstate'))`
  )
  await expect.poll(outline, { message: address, interval: 20 }).not.toBe(before)
}

async function faultsOn(page: Page): Promise<string[]> {
  const spinners = page.getByRole('progressbar', { name: 'Loading' })
  await expect.poll(() => spinners.count(), { interval: 20 }).toBe(0)
  expect(await page.getByText(NOT_LOADED).count(), page.url()).toBe(0)
  return [
    ...(await runAxe(page, 'dark', ['color-contrast'])),
    ...(await runAxe(page, 'light', WCAG_AA)),
  ]
}

async function runAxe(page: Page, colorScheme: 'light' | 'dark', runOnly: string[]) {
  await page.emulateMedia({ colorScheme })
  const options = JSON.stringify({ runOnly, resultTypes: ['violations'], iframes: false })
  // Colours that are props follow the scheme a moment after those in the style sheet.
  const isRepainted = () =>
    page.evaluate(`
    getComputedStyle(document.body).backgroundColor ===
      getComputedStyle(document.querySelector('.bg-background')).backgroundColor`)
  await expect.poll(isRepainted, { interval: 20 }).toBe(true)
  const violations: axe.Result[] = await page.evaluate(
    `axe.run(${options}).then((result) => result.violations)`
  )
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `(${colorScheme}) ${id}: ${node.failureSummary} ${node.html}`)
  )
}
