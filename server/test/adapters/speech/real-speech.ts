import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'

/** Kept between runs, and holds only what comes from npm. */
export const TEST_MODEL_DIR = fileURLToPath(
  new URL('../../../../node_modules/.cache/test-models', import.meta.url)
)

export async function startEmptyHub() {
  const server = createServer((_, response) => response.writeHead(404).end()).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return { url, close: () => server.close().closeAllConnections() }
}
