import type { JobReply, JobRequest } from './protocol.ts'

/** The child's half of a model process. It lives exactly as long as its parent wants it. */
export function serveJobs(jobs: Record<string, (input: never) => Promise<unknown>>): void {
  async function answer({ id, job, input }: JobRequest) {
    const result = await Promise.resolve(jobs[job]?.(input as never)).then(
      (output) => ({ output }),
      (error: unknown) => ({ error: error instanceof Error ? error.message : String(error) })
    )
    process.send?.({ id, residentBytes: process.memoryUsage.rss(), ...result } satisfies JobReply)
  }

  process.on('message', (request: JobRequest) => void answer(request))
  // A plain exit would wait for the native work in flight.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'))
  // Ctrl-C reaches the whole group, and the parent may still have calls to finish.
  process.on('SIGINT', () => {})
}
