import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { connect, createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, vi } from 'vitest'
import { isQuiet } from '../../server/src/adapters/phone/audio.ts'
import { FRAME_SAMPLES, SAMPLE_RATE_HZ } from '../../server/src/adapters/phone/types.ts'

const WAIT_MS = 60_000
const WAV_HEADER_BYTES = 44
const TURN_OVER_SAMPLES = SAMPLE_RATE_HZ * 1.5
// baresip hangs up at the end of its source file.
const TRAILING_SILENCE_SECONDS = 150

export interface SoftphoneOptions {
  /** It calls from the first, and rings for all of them. */
  numbers: string[]
  codec?: 'PCMU' | 'PCMA'
}

export type Softphone = Awaited<ReturnType<typeof startSoftphone>>

/** A real softphone with files in place of a sound card. */
export async function startSoftphone({ numbers, codec = 'PCMU' }: SoftphoneOptions) {
  const folder = mkdtempSync(join(tmpdir(), 'baresip-'))
  const controlPort = await freePort()
  const quiet = writeSource(folder, 'quiet', new Int16Array(FRAME_SAMPLES))
  const account = (number: string) => `<sip:${number}@127.0.0.1>;regint=0;audio_codecs=${codec}`
  writeFileSync(join(folder, 'accounts'), numbers.map(account).join('\n') + '\n')
  writeFileSync(join(folder, 'config'), configuration({ folder, controlPort, quiet }))

  const child = spawn('baresip', ['-4', '-f', folder], { stdio: 'ignore' })
  await once(child, 'spawn').catch(() => {
    throw new Error('These tests need baresip on the PATH')
  })
  const control = await vi.waitFor(
    async () => {
      const socket = connect(controlPort, '127.0.0.1')
      await once(socket, 'connect')
      return socket
    },
    { timeout: 20_000 }
  )
  const events: { type: string; accountaor: string; peeruri: string }[] = []
  let unread = ''
  let replies = ''
  control.on('error', () => {})
  control.setEncoding('latin1').on('data', (chunk: string) => {
    unread += chunk
    for (let head; (head = /^(\d+):/.exec(unread));) {
      const end = head[0].length + Number(head[1])
      if (unread.length <= end) return
      const message = JSON.parse(unread.slice(head[0].length, end))
      unread = unread.slice(end + 1)
      if (message.event) events.push(message)
      else replies += message.data
    }
  })

  function command(name: string, params = ''): void {
    const json = JSON.stringify({ command: name, params })
    control.write(`${json.length}:${json},`)
  }

  async function next(type: string) {
    await vi.waitFor(() => expect(events.map((event) => event.type)).toContain(type), WAIT_MS)
    const [event] = events.splice(
      events.findIndex((candidate) => candidate.type === type),
      1
    )
    return event
  }

  /** One direction of the latest call so far. */
  function sound(direction: 'dec' | 'enc'): Int16Array {
    const file = readdirSync(folder).findLast((name) => name.endsWith(`-${direction}.wav`))
    const bytes = file ? readFileSync(join(folder, file)).subarray(WAV_HEADER_BYTES) : Buffer.of()
    return new Int16Array(Uint8Array.from(bytes).buffer, 0, bytes.length >> 1)
  }

  command('sipstat')
  const sipPort = await vi.waitUntil(() => /127.0.0.1:(\d+) \(UDP/.exec(replies)?.[1], WAIT_MS)

  let heardUpTo = 0
  let sources = 0
  return {
    url: `sip:127.0.0.1:${sipPort}`,
    heard: () => sound('dec'),
    sent: () => sound('enc'),
    async dial(number: string, address: string) {
      heardUpTo = 0
      command('dial', `sip:${number}@${address}`)
      await next('CALL_ESTABLISHED')
    },
    async rings() {
      const event = await next('CALL_INCOMING')
      return { from: userOf(event?.peeruri), to: userOf(event?.accountaor) }
    },
    async pickUp() {
      heardUpTo = 0
      command('accept')
      await next('CALL_ESTABLISHED')
    },
    /** Waits until the other side has spoken and gone quiet, and returns what it said. */
    async hearOut(): Promise<Int16Array> {
      const turn = () => sound('dec').subarray(heardUpTo)
      const isOver = () => {
        const audio = turn()
        const isClosed = events.some((event) => event.type === 'CALL_CLOSED')
        const hasSpoken = !isQuiet(audio.subarray(0, -TURN_OVER_SAMPLES))
        return isClosed || (hasSpoken && isQuiet(audio.subarray(-TURN_OVER_SAMPLES)))
      }
      await vi.waitUntil(isOver, WAIT_MS)
      const audio = turn()
      heardUpTo += audio.length
      return audio
    },
    /** Starts to play 8 kHz audio into the call. */
    speak: (audio: Int16Array) =>
      command('ausrc', `aufile,${writeSource(folder, `line-${++sources}`, audio)}`),
    press: (keys: string) => command('sndcode', keys),
    async hangUp() {
      command('hangup')
      await next('CALL_CLOSED')
    },
    callEnded: () => next('CALL_CLOSED'),
    async stop() {
      control.destroy()
      const exited = once(child, 'exit')
      if (child.kill('SIGKILL')) await exited
      rmSync(folder, { recursive: true, force: true })
    },
  }
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

function writeSource(folder: string, name: string, audio: Int16Array): string {
  const path = join(folder, `${name}.wav`)
  const raw = ['-t', 'raw', '-r', `${SAMPLE_RATE_HZ}`, '-e', 'signed', '-b', '16', '-c', '1', '-']
  execFileSync('sox', [...raw, path, 'pad', '0', `${TRAILING_SILENCE_SECONDS}`], { input: audio })
  return path
}

function userOf(uri = ''): string | undefined {
  return /sip:([^@]+)@/.exec(uri)?.[1]
}

function configuration(at: {
  folder: string

  controlPort: number
  quiet: string
}) {
  return `
sip_listen 127.0.0.1:0
net_interface 127.0.0.1
ctrl_tcp_listen 127.0.0.1:${at.controlPort}
audio_source aufile,${at.quiet}
audio_player aubridge,nil
audio_alert aubridge,nil
snd_path ${at.folder}
module_path /usr/lib/baresip/modules
module g711.so
module aufile.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
module_app debug_cmd.so
module_app ctrl_tcp.so
`
}
