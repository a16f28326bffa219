import { once } from 'node:events'
import { tmpdir } from 'node:os'
import { startProcess } from '../../src/kernel/run-module.ts'
import { TEST_SETTINGS } from './test-settings.ts'

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>

/** The server as its own process. Rejects with what it printed if it exits before it is ready. */
export async function spawnServer(env: Record<string, string>) {
  const child = startProcess(new URL('../../src/main.ts', import.meta.url), {
    cwd: tmpdir(),
    env: { ...process.env, DATABASE_URL: '', ...TEST_SETTINGS, ...env },
    silent: true,
  })
  const exited = once(child, 'close')
  let output = ''
  const [, url, sipAddress] = await new Promise<string[]>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk
      const ready = /ready at (\S+)\nCalls are answered at (\S+)\n/.exec(output)
      if (ready) resolve(ready)
    }
    child.stdout?.on('data', collect)
    child.stderr?.on('data', collect)
    void exited.then(() => reject(new Error(output)))
  })

  async function end(signal: NodeJS.Signals) {
    child.kill(signal)
    return (await exited)[0] as number | null
  }
  return {
    url: url as string,
    sipAddress: sipAddress as string,
    pid: child.pid as number,
    output: () => output,
    /** Answers with the exit code. */
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  }
}
