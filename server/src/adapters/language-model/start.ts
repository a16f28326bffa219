import { join, resolve } from 'node:path'
import type { ModelStatus } from '@crm/core/shapes/models'
import type { Log } from '../../kernel/log.ts'
import type { ModelCache, ModelSource } from '../model-cache/cache.ts'
import { superviseModelProcess } from '../model-process/supervise.ts'
import type { Complete } from './chat.ts'
import { createCheckedWriter } from './checked-writer.ts'
import { createClosest } from './closest.ts'
import type { LanguageJobs } from './engine/main.ts'
import { MODEL_FILE, understandingModel, writingModel } from './published-models.ts'
import { completeRemotely } from './remote.ts'
import { LLAMA_RUNTIME } from './runtime.ts'
import type { LanguageModel } from './types.ts'

interface LanguageModelOptions {
  /** Whether embedded models are fetched and run. A server at `url` is used either way. */
  enabled: boolean
  url?: string
  /** The name that the server at `url` knows, or else a GGUF file to run in place of the default. */
  model?: string
  apiKey?: string
  models: ModelCache
  log: Log
}

const ENGINE = new URL('./engine/main.ts', import.meta.url)
const REMOTE_REQUESTS_AT_ONCE = 4

export function startLanguageModel(options: LanguageModelOptions): LanguageModel {
  const { enabled, url, model, apiKey, models, log } = options
  const understanding = understandingModel(log)
  const writing = url || model ? null : writingModel(log)
  const closing = new AbortController()
  let lastFailure: string | null = null

  const reader = superviseModelProcess<LanguageJobs>({ module: ENGINE, log, jobTimeoutMs: 30_000 })
  const writer = superviseModelProcess<LanguageJobs>({
    module: ENGINE,
    log,
    jobTimeoutMs: 5 * 60_000,
    idle: { afterMs: 60_000, maxResidentBytes: 0 },
    isLowPriority: true,
  })

  function statusOf(source: ModelSource | null): ModelStatus {
    if (!enabled) return { state: 'off' }
    const runtime = models.status(LLAMA_RUNTIME)
    if (runtime.state === 'downloading' && source) return { state: 'downloading', percent: 0 }
    return runtime.state === 'ready' && source ? models.status(source) : runtime
  }

  function filesOf(source: ModelSource | null) {
    const modelPath = source ? join(models.dirOf(source), MODEL_FILE) : resolve(model ?? '')
    return { runtimeDir: models.dirOf(LLAMA_RUNTIME), modelPath }
  }

  const canWrite = () => url !== undefined || statusOf(writing).state === 'ready'
  const complete: Complete = url
    ? completeRemotely({ url, model, apiKey }, closing.signal)
    : (chat) => writer.run('chat', { files: filesOf(writing), chat })

  const write = createCheckedWriter(
    (chat) => {
      const answer = complete(chat)
      answer.then(
        () => (lastFailure = null),
        (error: Error) => (lastFailure = error.message)
      )
      return answer
    },
    url ? REMOTE_REQUESTS_AT_ONCE : 1,
    log
  )
  const embed = (text: string) => reader.run('embed', { files: filesOf(understanding), text })
  const closest = createClosest(embed, log)

  // The small model first, so that a slow link is not shared with gigabytes.
  async function fetchModels() {
    if (!(await models.ensure(LLAMA_RUNTIME))) return
    if (!(await models.ensure(understanding))) return
    await embed('Hello').catch((err: unknown) =>
      log.debug({ err }, 'Understanding was not loaded ahead')
    )
    if (writing) await models.ensure(writing)
  }
  if (enabled) void fetchModels()

  return {
    understandingStatus: () => statusOf(understanding),
    writingStatus() {
      if (lastFailure) return { state: 'failed', reason: lastFailure }
      return url ? { state: 'ready' } : statusOf(writing)
    },
    closest: async (request) =>
      statusOf(understanding).state === 'ready' ? closest(request) : null,
    write: async (task) => (canWrite() ? write(task) : null),
    async close() {
      closing.abort()
      await Promise.all([reader.close(), writer.close()])
    },
  }
}
