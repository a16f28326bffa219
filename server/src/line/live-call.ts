import type { TranscriptLine } from '@crm/core/shapes/call'
import { isQuiet } from '../adapters/phone/audio.ts'
import type { CallLeg } from '../adapters/phone/types.ts'
import { outlastOutage } from '../db/outages.ts'
import type { BusinessRow } from '../db/schema/accounts.ts'
import type { CallRow } from '../db/schema/calls.ts'
import { endCall, saveCallProgress, type CallProgress } from '../features/calls/lifecycle.ts'
import type { Runtime } from '../runtime.ts'

const PAUSE_BETWEEN_LINES_MS = 1200

/** A call in progress, and what has happened in it. */
export class LiveCall {
  readonly transcript: TranscriptLine[] = []
  readonly #startedAtMs = Date.now()
  #soundBeganAtMs = 0
  #progress: CallProgress = {}
  #saving: Promise<unknown> = Promise.resolve()

  constructor(
    readonly runtime: Runtime,
    readonly business: BusinessRow,
    readonly row: CallRow,
    /** Null on a typed call. */
    readonly leg: CallLeg | null
  ) {
    let soundAtMs = 0
    leg?.onAudio((frame) => {
      if (isQuiet(frame)) return
      if (Date.now() - soundAtMs > PAUSE_BETWEEN_LINES_MS) this.#soundBeganAtMs = Date.now()
      soundAtMs = Date.now()
    })
  }

  /** When the caller's latest words began, though never before the line that they answer. */
  get talkBeganAtMs(): number {
    const lastLineAtMs = this.#startedAtMs + (this.transcript.at(-1)?.atSec ?? 0) * 1000
    return Math.max(this.#soundBeganAtMs, lastLineAtMs)
  }

  get findings() {
    return this.#progress.findings ?? this.row.findings
  }

  get customerNumber(): string {
    return this.row.direction === 'in' ? this.row.from : this.row.to
  }

  get elapsedMs(): number {
    return Date.now() - this.#startedAtMs
  }

  /** The two parties of a bridged call are transcribed apart, so their lines can come out of order. */
  addLine(speaker: TranscriptLine['speaker'], text: string, atMs = Date.now()): void {
    const atSec = Math.max(0, Math.round((atMs - this.#startedAtMs) / 100) / 10)
    const place = this.transcript.findLastIndex((line) => line.atSec <= atSec) + 1
    this.transcript.splice(place, 0, { speaker, text, atSec })
  }

  update(progress: CallProgress): void {
    this.#progress = { ...this.#progress, ...progress }
  }

  /** Stores what a crash should not lose. A failure is logged, and the call goes on. */
  async save(): Promise<void> {
    const { db, log } = this.runtime
    const { businessId, id } = this.row
    this.#saving = this.#saving
      .then(() => db.inBusiness(businessId, (scope) => saveCallProgress(scope, id, this.#soFar())))
      .catch((err: unknown) => log.error({ err, callId: id }, 'Could not store a call in progress'))
    await this.#saving
  }

  /** Hangs up and fixes the outcome. Recovery leaves a living process's calls alone, so this persists. */
  async end(progress = this.#soFar()): Promise<void> {
    const { businessId, id } = this.row
    this.leg?.hangUp()
    await outlastOutage(() =>
      this.runtime.db.inBusiness(businessId, (scope) => endCall(scope, id, progress))
    )
  }

  #soFar(): CallProgress {
    const durationSec = Math.ceil(this.elapsedMs / 1000)
    return { ...this.#progress, transcript: [...this.transcript], durationSec }
  }
}
