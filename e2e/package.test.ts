import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { describe, expect, it, onTestFinished } from 'vitest'
import { newBusiness } from '../server/test/support/business.ts'
import { spawnServer } from '../server/test/support/server-process.ts'

const CHECKOUT = join(import.meta.dirname, '..')

function npm(cwd: string, ...args: string[]) {
  const outsideNpm = Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV$)/.test(name))
  return promisify(execFile)('nice', ['npm', ...args], {
    cwd,
    env: Object.fromEntries(outsideNpm),
    maxBuffer: 2 ** 26,
  })
}

const SOURCES = {
  async 'npm pack'(scratch: string) {
    await npm(CHECKOUT, 'pack', '--pack-destination', scratch)
    return join(
      scratch,
      (await readdir(scratch)).find((name) => name.endsWith('.tgz'))
    )
  },
  'a git URL': async () => `git+${pathToFileURL(CHECKOUT)}`,
}

describe('the installed package', () => {
  it.each(Object.keys(SOURCES))(
    'from %s serves the app, takes a call and sends its follow-up',
    async (source) => {
      const scratch = await mkdtemp(join(tmpdir(), 'crm-package-'))
      onTestFinished(() => rm(scratch, { recursive: true, force: true }))
      const project = join(scratch, 'project')
      await mkdir(project)
      await writeFile(join(project, 'package.json'), '{}')
      await npm(project, 'install', '--prefer-offline', await SOURCES[source](scratch))

      const program = join(project, 'node_modules/.bin/ai-voice-crm')
      const server = await spawnServer({ DATA_DIR: join(scratch, 'data'), SPEECH: 'on' }, program)
      onTestFinished(server.kill)
      const [script] = /\/_expo\/[^"]+\.js/.exec(await (await fetch(server.url)).text())
      expect((await fetch(server.url + script)).status).toBe(200)

      const business = await newBusiness(server.url)
      await business.call('+13125550101', 'Can I get an estimate on a new furnace?')
      await expect
        .poll(() => business.deliveries('sms'))
        .toMatchObject([{ to: '+13125550101', body: expect.stringContaining('Ortega Plumbing') }])
      const sample = await business.raw('GET', '/voices/basic/sample')
      expect([sample.status, sample.body.length > 16_000]).toEqual([200, true])
      expect(await server.stop()).toBe(0)
    },
    600_000
  )
})
