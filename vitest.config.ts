import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    // Loading the server's code once for each worker, not each file, is much quicker.
    isolate: false,
    maxWorkers: '100%',
    globalSetup: 'server/test/support/global-setup.ts',
    setupFiles: 'server/test/support/keep-database-code.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
})
