import { existsSync, writeFileSync } from 'node:fs'
import { serveJobs } from '../../../src/adapters/model-process/serve.ts'

export type TrialJobs = typeof jobs

const jobs = {
  pid: async (_: null) => process.pid,
  fail: async (message: string) => Promise.reject(new Error(message)),
  die: async (_: null) => process.kill(process.pid, 'SIGKILL'),
  async dieOnce(marker: string) {
    if (existsSync(marker)) return 'survived'
    writeFileSync(marker, '')
    return process.kill(process.pid, 'SIGKILL')
  },
}

serveJobs(jobs)
