import { existsSync } from 'node:fs'
import path from 'node:path'
import { chromium, type Browser, type Locator, type Page } from 'playwright-core'
import { afterAll, expect, onTestFinished } from 'vitest'

const PHONE_SCREEN = { width: 390, height: 844 }
const SCREENSHOT_DIR = path.join(import.meta.dirname, '../screenshots')
const WAIT_MS = 20_000
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
]

interface Visit {
  /** The server's address, such as http://127.0.0.1:8080. */
  url: string
  /** Leave out to arrive signed out. */
  token?: string
  path?: string
  permissions?: string[]
}

/** Call at the top of a test file. Each page fails its test if it throws, and closes with it. */
export function browserForFile(flags: string[] = []): (visit: Visit) => Promise<Page> {
  let launched: Promise<Browser> | undefined
  afterAll(async () => (await launched)?.close())

  return async ({ url, token, path: startPath = '/', permissions }) => {
    launched ??= chromium.launch({
      executablePath: findChromium(),
      args: [...QUIET_FLAGS, ...flags],
    })
    const localStorage = token ? [{ name: 'session-token', value: token }] : []
    const context = await (
      await launched
    ).newContext({
      baseURL: url,
      viewport: PHONE_SCREEN,
      deviceScaleFactor: 1.5,
      hasTouch: true,
      permissions,
      storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    })
    context.setDefaultTimeout(WAIT_MS)
    const page = await context.newPage()
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
    onTestFinished(async ({ task }) => {
      if (task.result?.state === 'fail' && !page.isClosed()) await screenshot(page, 'last-failure')
      await context.close()
      expect(errors).toEqual([])
    })
    await page.goto(startPath)
    return page
  }
}

/** Screens underneath stay in the document, so this looks only at what can be seen. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first()
}

export async function see(page: Page, ...texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts) await shown(page, text).waitFor()
}

/** Presses the button, tab, chip or switch whose name has this text; the topmost, if several. */
export async function tap(page: Page, name: string | RegExp): Promise<void> {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const
  const named = (exact: boolean) =>
    roles.map((role) => page.getByRole(role, { name, exact })).reduce((all, next) => all.or(next))
  await named(false).first().waitFor()
  const exact = named(true)
  await ((await exact.count()) > 0 ? exact : named(false)).last().click()
}

export async function fill(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text)
  }
}

/** Writes e2e/screenshots/NAME-light.png and NAME-dark.png, except in CI, where nobody looks. */
export async function screenshot(page: Page, name: string): Promise<void> {
  if (process.env.CI) return
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.evaluate(
      'new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))'
    )
    await page.screenshot({
      path: path.join(SCREENSHOT_DIR, `${name}-${colorScheme}.png`),
      animations: 'disabled',
    })
  }
}

function findChromium(): string {
  const found = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file))
  if (!found) throw new Error('These tests need Chromium on PATH (Debian: apt install chromium).')
  return found
}
