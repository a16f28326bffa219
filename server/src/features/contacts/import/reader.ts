import { once } from 'node:events'
import { isDeepStrictEqual } from 'node:util'
import type { Worker } from 'node:worker_threads'
import PQueue from 'p-queue'
import { Refusal } from '../../../kernel/errors.ts'
import { startThread } from '../../../kernel/run-module.ts'
import type { FileToRead } from './read-file.ts'
import type { PackedReading, ThreadAnswer } from './reader-thread.ts'

const MAX_WAITING_FILES = 8
const MAX_HEAP_MB = 256
const MAX_YOUNG_HEAP_MB = 24
const READ_WITHIN_MS = 60_000
// A preview is soon followed by another, or by the import of what it has already read.
const KEPT_WARM_MS = 60_000

/** Reads files one at a time on another thread, so that calls and requests never wait for one. */
export function createFileReader(): (file: FileToRead) => Promise<PackedReading> {
  const queue = new PQueue({ concurrency: 1 })
  let thread: Worker | undefined
  let cooling: NodeJS.Timeout | undefined
  let latest: { file: FileToRead; reading: PackedReading } | undefined

  function endThread(): void {
    void thread?.terminate()
    thread = undefined
    latest = undefined
  }

  async function ask(file: FileToRead): Promise<ThreadAnswer> {
    clearTimeout(cooling)
    thread ??= startThread(new URL('./reader-thread.ts', import.meta.url), null, {
      resourceLimits: {
        maxOldGenerationSizeMb: MAX_HEAP_MB,
        maxYoungGenerationSizeMb: MAX_YOUNG_HEAP_MB,
      },
    })
    thread.postMessage(file)
    try {
      const signal = AbortSignal.timeout(READ_WITHIN_MS)
      const [answer] = (await once(thread, 'message', { signal })) as [ThreadAnswer]
      thread.unref()
      cooling = setTimeout(endThread, KEPT_WARM_MS).unref()
      return answer
    } catch (error) {
      endThread()
      const { code } = error as NodeJS.ErrnoException
      if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error
      throw new Refusal(
        'too_large',
        'This file holds too much to read. Split it, or save it as CSV with fewer columns.'
      )
    }
  }

  return async (file) => {
    if (latest && readsTheSame(file, latest.file, latest.reading)) return latest.reading
    if (queue.size >= MAX_WAITING_FILES) {
      throw new Refusal('rate_limited', 'Other files are being read. Try again in a minute.')
    }
    const answer = await queue.add(() => ask(file))
    if ('refusal' in answer)
      throw new Refusal(answer.refusal.kind, answer.refusal.message, answer.refusal)
    latest = { file, reading: answer }
    return answer
  }
}

function readsTheSame(file: FileToRead, earlier: FileToRead, { report }: PackedReading): boolean {
  const used = report.columns.map(({ field }) => field)
  const hasSameColumns = file.columns ? isDeepStrictEqual(file.columns, used) : !earlier.columns
  return (
    hasSameColumns &&
    file.country === earlier.country &&
    Buffer.compare(file.bytes, earlier.bytes) === 0
  )
}
