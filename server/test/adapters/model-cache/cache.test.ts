import { createHash, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdir, mkdtemp, readdir, readFile, rm, utimes } from 'node:fs/promises'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { ModelStatus } from '@crm/core/shapes/models'
import { expect, onTestFinished, test } from 'vitest'
import { createModelCache, type ModelSource } from '../../../src/adapters/model-cache/cache.ts'
import { fetchFromHub } from '../../../src/adapters/model-cache/hub.ts'

const WEIGHTS = randomBytes(400_000)
const sha256 = createHash('sha256').update(WEIGHTS).digest('hex')
const files = [{ path: 'w.bin', saveAs: 'w.bin', bytes: WEIGHTS.length, sha256 }]
const MODEL: ModelSource = {
  name: 'Test',
  folder: 'test-1',
  fetch: (context) => fetchFromHub({ repository: 'maker/test', revision: 'r1', files }, context),
}

async function setUp(hub: RequestListener) {
  const server = createServer(hub).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const dir = await mkdtemp(join(tmpdir(), 'models-'))
  const hubUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const seen: ModelStatus[] = []
  onTestFinished(async () => {
    server.close().closeAllConnections()
    await rm(dir, { recursive: true })
  })
  const open = (firstRetryMs = 5) =>
    createModelCache({ dir, hubUrl, firstRetryMs, onChange: (_, status) => seen.push(status) })
  return { dir, seen, open, saved: () => readFile(join(dir, 'test-1', 'w.bin')) }
}

test('reports a failure, tries again, and then never fetches again', async () => {
  let requests = 0
  const { open, seen, saved } = await setUp((_, response) =>
    ++requests === 1 ? response.writeHead(503).end() : response.end(WEIGHTS)
  )
  const cache = open()
  expect(cache.status(MODEL)).toEqual({ state: 'absent' })
  expect(await cache.ensure(MODEL)).toBe(true)
  expect(seen).toContainEqual({ state: 'failed', reason: expect.stringContaining('answered 503') })
  expect(seen.slice(-2)).toEqual([{ state: 'downloading', percent: 100 }, { state: 'ready' }])
  expect(WEIGHTS.equals(await saved())).toBe(true)
  await open().ensure(MODEL)
  expect(requests).toBe(2)
})

test('keeps nothing that fails its checksum', async () => {
  const { open, dir } = await setUp((_, response) => response.end(randomBytes(WEIGHTS.length)))
  const cache = open(60_000)
  const ensuring = cache.ensure(MODEL)
  await expect
    .poll(() => cache.status(MODEL))
    .toEqual({ state: 'failed', reason: 'w.bin does not match its pinned checksum' })
  await cache.close()
  expect(await ensuring).toBe(false)
  expect(await readdir(dir)).toEqual([])
})

test('picks up where a dropped connection left off', async () => {
  const ranges: (string | undefined)[] = []
  const { open, seen, saved } = await setUp((request, response) => {
    ranges.push(request.headers.range)
    const from = Number(/\d+/.exec(request.headers.range ?? '0'))
    if (from > 0) return void response.writeHead(206).end(WEIGHTS.subarray(from))
    response
      .writeHead(200, { 'content-length': WEIGHTS.length })
      .write(WEIGHTS.subarray(0, 300_000))
    const hasBegun = () => seen.some((status) => 'percent' in status && status.percent >= 70)
    void expect
      .poll(hasBegun)
      .toBe(true)
      .then(() => response.destroy())
  })
  await open().ensure(MODEL)
  expect(ranges).toEqual([undefined, expect.stringMatching(/^bytes=\d+-$/)])
  expect(WEIGHTS.equals(await saved())).toBe(true)
})

test('several servers can fetch into one folder, and clear what a crash left', async () => {
  const { open, dir, saved } = await setUp((_, response) => response.end(WEIGHTS))
  await mkdir(join(dir, '.partial-old'))
  await utimes(join(dir, '.partial-old'), 0, 0)
  expect(await Promise.all([1, 2, 3].map(() => open().ensure(MODEL)))).toEqual([true, true, true])
  expect(await readdir(dir)).toEqual(['test-1'])
  expect(WEIGHTS.equals(await saved())).toBe(true)
})
