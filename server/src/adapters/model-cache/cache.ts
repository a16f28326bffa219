import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import type { ModelStatus } from '@crm/core/shapes/models'

export interface FetchContext {
  /** An empty folder that becomes the model's once the fetch has succeeded. */
  dir: string
  hubUrl: string
  signal: AbortSignal
  onProgress(fraction: number): void
}

export interface ModelSource {
  /** As shown to the operator. */
  name: string
  /** Changes whenever the files would. */
  folder: string
  fetch(context: FetchContext): Promise<void>
}

export interface ModelCache {
  status(source: ModelSource): ModelStatus
  dirOf(source: ModelSource): string
  /** Tries until the model is there, and gives false only if the cache closes first. */
  ensure(source: ModelSource): Promise<boolean>
  close(): Promise<void>
}

interface ModelCacheOptions {
  dir: string
  hubUrl: string
  onChange?: (name: string, status: ModelStatus) => void
  firstRetryMs?: number
}

const STAGING_PREFIX = '.partial-'
const ABANDONED_AFTER_MS = 24 * 60 * 60_000
const LONGEST_RETRY_MS = 60 * 60_000
const PROGRESS_STEP_PERCENT = 10

export function createModelCache(options: ModelCacheOptions): ModelCache {
  const { dir, hubUrl, onChange, firstRetryMs = 30_000 } = options
  const statuses = new Map<string, ModelStatus>()
  const fetches = new Map<string, Promise<boolean>>()
  const closing = new AbortController()
  const { signal } = closing
  const dirOf = (source: ModelSource) => join(dir, source.folder)

  function status(source: ModelSource): ModelStatus {
    if (existsSync(dirOf(source))) return { state: 'ready' }
    return statuses.get(source.folder) ?? { state: 'absent' }
  }

  function report(source: ModelSource, next: ModelStatus) {
    if (JSON.stringify(statuses.get(source.folder)) === JSON.stringify(next)) return
    statuses.set(source.folder, next)
    onChange?.(source.name, next)
  }

  async function fetchOnce(source: ModelSource) {
    await mkdir(dir, { recursive: true })
    await removeAbandoned(dir)
    const staging = await mkdtemp(join(dir, STAGING_PREFIX))
    try {
      await source.fetch({
        dir: staging,
        hubUrl,
        signal,
        onProgress(fraction) {
          const steps = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT)
          report(source, { state: 'downloading', percent: steps * PROGRESS_STEP_PERCENT })
        },
      })
      await publish(staging, dirOf(source))
    } finally {
      await rm(staging, { recursive: true, force: true })
    }
  }

  async function fetchUntilReady(source: ModelSource) {
    report(source, { state: 'downloading', percent: 0 })
    for (let waitMs = firstRetryMs; !existsSync(dirOf(source)); waitMs *= 2) {
      try {
        await fetchOnce(source)
      } catch (error) {
        if (!signal.aborted) report(source, { state: 'failed', reason: reasonOf(error) })
        const resting = sleep(Math.min(waitMs, LONGEST_RETRY_MS), true, { signal, ref: false })
        if (!(await resting.catch(() => false))) return false
      }
    }
    report(source, { state: 'ready' })
    statuses.delete(source.folder)
    return true
  }

  return {
    status,
    dirOf,
    async ensure(source) {
      if (status(source).state === 'ready') return true
      const running =
        fetches.get(source.folder) ??
        fetchUntilReady(source).finally(() => fetches.delete(source.folder))
      fetches.set(source.folder, running)
      return running
    },
    async close() {
      closing.abort()
      await Promise.all(fetches.values())
    },
  }
}

/** The rename is atomic, so a model's folder is whole or missing, whoever else is fetching it. */
async function publish(staging: string, target: string) {
  for (const entry of await readdir(staging, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue
    const file = await open(join(entry.parentPath, entry.name), 'r+')
    await file.sync().finally(() => file.close())
  }
  await rename(staging, target).catch((error: unknown) => {
    if (!existsSync(target)) throw error
  })
}

async function removeAbandoned(dir: string) {
  for (const name of await readdir(dir)) {
    if (!name.startsWith(STAGING_PREFIX)) continue
    const stats = await stat(join(dir, name)).catch(() => null)
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
      await rm(join(dir, name), { recursive: true, force: true })
    }
  }
}

function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  return error.cause ? `${error.message} (${reasonOf(error.cause)})` : error.message
}
