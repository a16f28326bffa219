import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pipeline } from 'node:stream'
import { createServer } from 'node:tls'
import { onTestFinished } from 'vitest'
import { listenOnLoopback } from '../../server/src/sandbox/loopback.ts'

/** TLS in front of a loopback port, with a certificate of its own, until the test ends. */
export async function startTlsFront(port: number) {
  const folder = mkdtempSync(join(tmpdir(), 'tls-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const [key, cert] = [join(folder, 'key.pem'), join(folder, 'cert.pem')]
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=front -addext subjectAltName=IP:127.0.0.1'
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], {
    stdio: 'ignore',
  })
  const server = createServer({ key: readFileSync(key), cert: readFileSync(cert) }, (socket) =>
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => {})
  )
  onTestFinished(() => void server.close())
  return { server, cert, address: `127.0.0.1:${await listenOnLoopback(server)}` }
}
