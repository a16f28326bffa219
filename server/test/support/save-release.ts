import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { brotliCompressSync, constants } from 'node:zlib'
import { create } from 'tar'
import { fillBusiness } from './filled-business.ts'
import { RELEASES_FOLDER, STORED_LISTS } from './releases.ts'
import { startTestServer } from './server.ts'
import { newStorage } from './storage.ts'

const { version } = JSON.parse(
  await readFile(new URL('../../../package.json', import.meta.url), 'utf8')
)
const storage = await newStorage(null)
const server = await startTestServer(storage.env)
const business = await server.newBusiness()
await fillBusiness(business)
const lists = {}
for (const list of STORED_LISTS) lists[list] = await business.all(`/${list}`)
await server.stop()

await writeFile(
  join(storage.env.DATA_DIR, 'expected.json'),
  JSON.stringify({ email: business.email, lists, savedAtMs: Date.now() })
)
const archive = await buffer(create({ cwd: storage.env.DATA_DIR, portable: true }, ['.']))
// The window is wide enough to see that the database's three catalogues are nearly the same.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 }
await mkdir(RELEASES_FOLDER, { recursive: true })
await writeFile(join(RELEASES_FOLDER, `${version}.tar.br`), brotliCompressSync(archive, { params }))
await storage.remove()
