import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { serverForFile } from '../server/test/support/server.ts'
import { browserForFile, screenshot, see, tap } from './support/browser.ts'
import { untilReady } from './support/models.ts'

const folder = mkdtempSync(join(tmpdir(), 'microphone-'))
const recording = join(folder, 'caller.wav')
const server = serverForFile({ SPEECH: 'on' })
const open = browserForFile([
  '--use-fake-device-for-media-stream',
  '--deny-permission-prompts',
  `--use-file-for-fake-audio-capture=${recording}`,
])

beforeAll(async () => {
  const { speech } = server.runtime
  await untilReady(() => speech.hearingStatus())
  speech.fetchVoice('john')
  await untilReady(() => speech.voices()[1].status)
  const text = 'I need a quote for a new kitchen sink.'
  const input = await speech.say({ text, voiceId: 'john', sampleRateHz: 48_000, urgency: 'live' })
  const raw = ['-t', 'raw', '-r', '48000', '-e', 'signed', '-b', '16', '-c', '1', '-']
  // Chromium plays the file in a loop, so a line that comes too early is said again.
  execFileSync('sox', [...raw, recording, 'pad', '8', '0'], { input })
})
afterAll(() => rmSync(folder, { recursive: true }))

test('a call by microphone is heard, answered aloud and logged', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/sandbox', permissions: ['microphone'] })
  await page.evaluate(`{
    const start = AudioBufferSourceNode.prototype.start
    window.playedSec = 0
    AudioBufferSourceNode.prototype.start = function (at) {
      playedSec += this.buffer.duration
      start.call(this, at)
    }
  }`)
  await tap(page, 'Start talking')
  await see(page, 'May I have your name?')
  await tap(page, 'Mute')
  await see(page, 'Unmute')
  await screenshot(page, 'microphone-call')
  await tap(page, 'Hang up')
  await see(page, 'Call again')

  expect(await page.evaluate('playedSec')).toBeGreaterThan(3)
  await expect
    .poll(() => business.all('/calls'))
    .toMatchObject([{ status: 'done', outcome: 'wants_quote', recordingUrl: expect.any(String) }])
})

test('a denied microphone is explained, and no call is placed', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/sandbox' })
  await tap(page, 'Start talking')
  await see(page, 'The app needs the microphone')
  expect(await business.all('/calls')).toEqual([])
})

test('a voice can be heard before it is chosen', async () => {
  const business = await server.newBusiness()
  const page = await open({ ...business, path: '/settings/assistant' })
  const sample = page.waitForResponse('**/api/voices/john/sample')
  await tap(page, 'Hear John')
  const samples = new Int16Array(Uint8Array.from(await (await sample).body()).buffer)
  expect(await server.runtime.speech.hear({ samples, sampleRateHz: 8000 }, 'live')).toMatch(
    /take a message/i
  )
  await tap(page, 'John')
  await screenshot(page, 'voice-picker')
  await tap(page, 'Save')
  await expect.poll(async () => (await business.get('/me')).business.voiceId).toBe('john')
})
