import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { tmpdir } from 'node:os'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { TEST_SETTINGS } from './test-settings.ts'

const FROM_SOURCE = fileURLToPath(new URL('../../../bin/ai-voice-crm.js', import.meta.url))

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>

/** The server as its own process. Rejects with what it printed if it exits before it is ready. */
export async function spawnServer(env: Record<string, string>, program = FROM_SOURCE) {
  const child = spawnCommand(['serve'], env, program)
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

/** Runs `ai-voice-crm` to its end. */
export async function runCommand(args: string[], env: Record<string, string>) {
  const child = spawnCommand(args, env)
  const [[code], ...printed] = await Promise.all([
    once(child, 'close'),
    text(child.stdout),
    text(child.stderr),
  ])
  return { code: code as number, output: printed.join('') }
}

export function spawnCommand(args: string[], env: Record<string, string>, program = FROM_SOURCE) {
  return spawn(process.execPath, [program, ...args], {
    cwd: tmpdir(),
    env: { ...process.env, DATABASE_URL: '', ...TEST_SETTINGS, ...env },
  })
}
