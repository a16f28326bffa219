import { afterAll, beforeAll } from 'vitest'
import { insertUser } from '../../src/db/system/sign-in.ts'
import { hashPassword } from '../../src/features/accounts/passwords.ts'
import { issueToken } from '../../src/features/accounts/sign-ins.ts'
import { readSettings } from '../../src/kernel/settings.ts'
import type { OutsideWorld } from '../../src/sandbox/outside-world.ts'
import { startServer, type RunningServer } from '../../src/start.ts'
import { newBusiness, PASSWORD } from './business.ts'
import { newStorage } from './storage.ts'
import { TEST_SETTINGS } from './test-settings.ts'

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

// Hashing is slow on purpose, and nearly every test needs an owner.
let sharedHash: Promise<string> | undefined

/** The whole server in this process, on a new database unless `env` has a DATA_DIR. */
export async function startTestServer(env: Record<string, string> = {}) {
  const storage = env.DATA_DIR ? undefined : await newStorage()
  const running = await startServer(readSettings({ ...TEST_SETTINGS, ...storage?.env, ...env }))
  const { db } = running.runtime

  async function signUpQuickly({ email, displayName }) {
    const passwordHash = await (sharedHash ??= hashPassword(PASSWORD))
    const user = await db.system(
      insertUser({ email, displayName, passwordHash, mayCreateBusiness: true })
    )
    return issueToken(db, user.id)
  }

  return {
    ...(running as RunningServer & { world: OutsideWorld }),
    newBusiness: (details?: Record<string, unknown>) =>
      newBusiness(running.url, details, details?.code ? undefined : signUpQuickly),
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
