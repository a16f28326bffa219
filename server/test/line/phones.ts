import { expect, vi } from 'vitest'
import { openPhoneLine } from '../../src/adapters/phone/phone-line.ts'
import { parseTrunkUrl } from '../../src/adapters/phone/trunk.ts'
import { createLog } from '../../src/kernel/log.ts'
import { converse } from '../../src/sandbox/carrier-parties.ts'

export const CALLER = '+13125550142'

/** Customers' phones, which reach the server over SIP. */
export async function openPhones(sipAddress: string, speech?) {
  const line = await openPhoneLine({
    log: createLog('silent'),
    host: '127.0.0.1',
    port: 0,
    loopbackOnly: true,
    trunk: parseTrunkUrl(`sip:${sipAddress}`),
  })
  const voice = (text: string) => speech.say({ text })
  const dial = (to: string, from = CALLER, signal?) =>
    line.dial({ from, to, ringMs: 30_000, signal })
  return {
    dial,
    voice,
    close: line.close,
    /** Says a line after each of the assistant's turns, and stays on the call. */
    async call(to: string, lines: string[], from = CALLER) {
      const { leg } = await dial(to, from)
      return { leg, said: converse(leg, voice, lines) }
    },
  }
}

export async function finishedCall(business, direction = 'in') {
  const find = async () =>
    (await business.all('/calls')).find((call) => call.direction === direction)
  await vi.waitUntil(async () => (await find())?.status === 'done', 40_000)
  return find()
}

export async function recordingOf(business, call) {
  const file = Buffer.from(
    await (await fetch(new URL(call.recordingUrl, business.url))).arrayBuffer()
  )
  const dataBytes = file.readUInt32LE(40)
  expect([file.toString('ascii', 8, 12), file.length >= 44 + dataBytes]).toEqual(['WAVE', true])
  return new Int16Array(Uint8Array.from(file.subarray(44, 44 + dataBytes)).buffer)
}

export const linesOf = (call, speaker) =>
  call.transcript.filter((line) => line.speaker === speaker).map(({ text }) => text)

export const pendingCallBacks = async (business) =>
  (await business.all('/follow-ups')).filter(
    ({ channel, status }) => channel === 'call' && status === 'pending'
  )
