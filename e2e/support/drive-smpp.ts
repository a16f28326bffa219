import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { connect, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pipeline } from 'node:stream'
import { listenOnLoopback } from '../../server/src/sandbox/loopback.ts'

const PROGRAM = '/usr/lib/kannel/test/drive_smpp'

// drive_smpp gives up unless something accepts its connection to Kannel's own port, 13001.
const INSIDE_NAMESPACE = `
  const { connect, createServer } = require('node:net')
  const { execFileSync, spawn } = require('node:child_process')
  execFileSync('ip', ['link', 'set', 'lo', 'up'])
  createServer().listen(13001, '127.0.0.1')
  createServer((outside) => {
    require('node:stream').pipeline(outside, connect(2345, '127.0.0.1'), outside, () => {})
  }).listen(process.argv[1])
  const centre = spawn(${JSON.stringify(PROGRAM)}, ['-v', '0', '-m', '1'], { stdio: ['ignore', 1, 1] })
  process.stdin.resume().on('end', () => process.exit(centre.kill('SIGKILL') ? 0 : 1))
`

/**
 * Kannel's test SMS centre. It listens on every interface, so it runs in a network namespace of its
 * own, and is reached from loopback through a socket file.
 */
export async function startDriveSmpp() {
  if (!existsSync(PROGRAM)) throw new Error('This test needs kannel-extras')
  const folder = mkdtempSync(join(tmpdir(), 'drive-smpp-'))
  const socketFile = join(folder, 'smpp')
  const command = ['--map-root-user', '--net', process.execPath, '-e', INSIDE_NAMESPACE, socketFile]
  const child = spawn('unshare', command, { env: { PATH: `${process.env.PATH}:/usr/sbin` } })
  const exited = once(child, 'close')
  let log = ''
  await new Promise<void>((resolve, reject) => {
    const collect = (chunk: Buffer) => (log += chunk).includes('Starting drive_smpp') && resolve()
    child.stdout.on('data', collect)
    child.stderr.on('data', collect)
    void exited.then(() => reject(new Error(`This test needs unshare and ip: ${log}`)), reject)
  })

  const relay = createServer((client) => pipeline(client, connect(socketFile), client, () => {}))
  return {
    url: `smpp://foo:bar@127.0.0.1:${await listenOnLoopback(relay)}?bind=separate`,
    log: () => log,
    async stop() {
      relay.close()
      child.stdin.end()
      await exited
      rmSync(folder, { recursive: true })
    },
  }
}
