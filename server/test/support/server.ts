import { afterAll, beforeAll } from 'vitest'
import { readSettings } from '../../src/kernel/settings.ts'
import type { OutsideWorld } from '../../src/sandbox/outside-world.ts'
import { startServer, type RunningServer } from '../../src/start.ts'
import { newBusiness } from './business.ts'
import { newStorage } from './storage.ts'
import { TEST_SETTINGS } from './test-settings.ts'

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** The whole server in this process, on a new database unless `env` has a DATA_DIR. */
export async function startTestServer(env: Record<string, string> = {}) {
  const storage = env.DATA_DIR ? undefined : await newStorage()
  const running = await startServer(readSettings({ ...TEST_SETTINGS, ...storage?.env, ...env }))
  return {
    ...(running as RunningServer & { world: OutsideWorld }),
    newBusiness: (details?: Record<string, unknown>) => newBusiness(running.url, details),
    async stop() {
      await running.stop()
      await storage?.remove()
    },
  }
}

/** One server for the file's tests. Its fields are filled once they begin. */
export function serverForFile(env: Record<string, string> = {}): TestServer {
  const server = {} as TestServer
  beforeAll(async () => void Object.assign(server, await startTestServer(env)))
  afterAll(() => server.stop?.())
  return server
}
