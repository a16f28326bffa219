import { fork, type ChildProcess, type ForkOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import { pathToFileURL } from 'node:url'
import { Worker } from 'node:worker_threads'

const resolve = createRequire(import.meta.url).resolve

export function startThread(module: URL, workerData: unknown): Worker {
  // Node 20 does not pass `--import` loaders on to worker threads.
  const bootstrap = `
    const { register } = require(${JSON.stringify(resolve('tsx/esm/api'))})
    register()
    import(${JSON.stringify(module.href)})`
  return new Worker(bootstrap, { eval: true, workerData, execArgv: [] })
}

export function startProcess(module: URL, options: ForkOptions = {}): ChildProcess {
  return fork(module, {
    execArgv: ['--import', pathToFileURL(resolve('tsx')).href],
    serialization: 'advanced',
    ...options,
  })
}
