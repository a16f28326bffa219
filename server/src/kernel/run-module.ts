import { fork, type ChildProcess, type ForkOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import { pathToFileURL } from 'node:url'
import { Worker, type WorkerOptions } from 'node:worker_threads'

export function startThread(module: URL, workerData: unknown, options: WorkerOptions = {}): Worker {
  const entry = new URL('./thread-entry.js', import.meta.url)
  return new Worker(entry, { argv: [module.href], execArgv: [], workerData, ...options })
}

export function startProcess(module: URL, options: ForkOptions = {}): ChildProcess {
  const loader = pathToFileURL(createRequire(import.meta.url).resolve('tsx'))
  return fork(module, {
    execArgv: ['--import', loader.href],
    serialization: 'advanced',
    ...options,
  })
}
