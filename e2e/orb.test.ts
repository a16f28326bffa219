import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Page } from 'playwright-core'
import { afterAll, beforeAll, expect, it, vi } from 'vitest'
import { estimates } from '../server/src/db/schema/documents.ts'
import type { TestBusiness } from '../server/test/support/business.ts'
import { serverForFile } from '../server/test/support/server.ts'
import { browserForFile, fill, screenshot, see, tap } from './support/browser.ts'

const folder = mkdtempSync(join(tmpdir(), 'crm-orb-'))
const microphone = join(folder, 'question.wav')
const server = serverForFile({ SPEECH: 'on' })
const open = browserForFile([
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${microphone}%noloop`,
])

let business: TestBusiness
beforeAll(async () => {
  const { speech } = server.runtime
  await vi.waitFor(() => expect(speech.hearingStatus().state).toBe('ready'), 120_000)
  const text = 'How many estimates are open?'
  const spoken = await speech.say({ text, voiceId: 'basic', sampleRateHz: 16_000, urgency: 'live' })
  const raw = join(folder, 'question.raw')
  writeFileSync(raw, spoken)
  execFileSync('sox', ['-r', '16000', '-e', 'signed', '-b', '16', raw, microphone, 'pad', '2', '2'])

  business = await server.newBusiness()
  const contact = await business.post('/contacts', { firstName: 'Maria', phone: '+17735550188' })
  const sent = [15_000, 42_000, 9900].map((totalCents, index) => ({
    contactId: contact.id,
    number: `EST-000${index + 1}`,
    status: 'sent' as const,
    items: [{ description: 'Repair', qty: 1, unitPriceCents: totalCents }],
    subtotalCents: totalCents,
    taxCents: 0,
    totalCents,
  }))
  await server.runtime.db.inBusiness(business.id, ({ tx }) => tx.insert(estimates).values(sent))
})
afterAll(() => rmSync(folder, { recursive: true }))

// Headless Chromium has no voices, so this stands in for them and keeps what it was given.
async function overhearSpeech(page: Page): Promise<() => Promise<string[]>> {
  await page.evaluate(`window.spoken = []
    speechSynthesis.speak = (utterance) => {
      spoken.push(utterance.text)
      setTimeout(() => utterance.dispatchEvent(new Event('end')), 300)
    }`)
  return () => page.evaluate('window.spoken')
}

it('check 12: asked aloud how many estimates are open, the orb speaks and captions "three"', async () => {
  const page = await open({ ...business, permissions: ['microphone'] })
  const spoken = await overhearSpeech(page)
  await tap(page, 'Ask the assistant')
  await see(page, 'Listening…')
  await see(page, /how many estimates are open/i, 'You have three open estimates, worth $669.')
  await expect.poll(spoken).toContain('You have three open estimates, worth $669.')
  await screenshot(page, 'orb-answer')

  // With no tap, it listens again and hears the recording once more.
  await expect.poll(async () => (await spoken()).length).toBeGreaterThan(1)
})

it('explains a denied microphone and being offline, and takes typing', async () => {
  const page = await open({ ...business, permissions: [] })
  await see(page, 'Calls today')
  await screenshot(page, 'orb-home')
  await tap(page, 'Ask the assistant')
  await see(page, 'The app needs the microphone to hear your question')
  await screenshot(page, 'orb-denied')

  await fill(page, { 'Type a question': 'Any new leads today?' })
  await tap(page, 'Ask')
  await see(page, 'You have one new lead today. Maria.')

  await page.context().setOffline(true)
  await see(page, "You're offline. The assistant needs a connection")
})
