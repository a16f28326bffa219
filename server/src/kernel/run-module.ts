import { fork, type ChildProcess, type ForkOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import { pathToFileURL } from 'node:url'
import { Worker, type WorkerOptions } from 'node:worker_threads'

export function startThread(module: URL, workerData: unknown, options: WorkerOptions = {}): Worker {
  const entry = isSource(module) ? new URL('./thread-entry.js', import.meta.url) : module
  return new Worker(entry, { argv: [module.href], execArgv: [], workerData, ...options })
}

export function startProcess(module: URL, options: ForkOptions = {}): ChildProcess {
  const loader = () => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href
  const execArgv = isSource(module) ? ['--import', loader()] : []
  return fork(module, { execArgv, serialization: 'advanced', ...options })
}

// Tests and benchmarks run the server from its source.
function isSource(module: URL): boolean {
  return module.pathname.endsWith('.ts')
}
