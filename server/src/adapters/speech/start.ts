import { availableParallelism } from 'node:os'
import { DEFAULT_VOICE_ID, VoiceId, type ModelStatus } from '@crm/core/shapes/models'
import { LRUCache } from 'lru-cache'
import PQueue from 'p-queue'
import { Refusal } from '../../kernel/errors.ts'
import type { Log } from '../../kernel/log.ts'
import type { ModelCache, ModelSource } from '../model-cache/cache.ts'
import { superviseModelProcess } from '../model-process/supervise.ts'
import { silence } from '../phone/audio.ts'
import { SAMPLE_RATE_HZ } from '../phone/types.ts'
import type { SpeechJobs } from './engine/main.ts'
import { HEARING_MODEL } from './hearing-model.ts'
import { joinSamples } from './samples.ts'
import { phrasesOf } from './spoken-text.ts'
import type { Speech, SpeechRequest } from './types.ts'
import { loadVoiceDetection } from './voice-detector.ts'
import { VOICES } from './voice-models.ts'

interface SpeechOptions {
  enabled: boolean
  models: ModelCache
  log: Log
}

const PRIORITY = { hearing: 2, voicing: 1, background: 0 }
const PHRASE_CACHE_BYTES = 32 * 2 ** 20
const PAUSE_AFTER_COMMA_MS = 120
const PAUSE_AFTER_SENTENCE_MS = 260
/** Node's thread pool, where the models run, has four threads. */
const JOBS_AT_ONCE = Math.max(2, Math.min(4, availableParallelism()))

export async function startSpeech({ enabled, models, log }: SpeechOptions): Promise<Speech> {
  const engine = superviseModelProcess<SpeechJobs>({
    module: new URL('./engine/main.ts', import.meta.url),
    log,
    jobTimeoutMs: 45_000,
    idle: { afterMs: 30_000, maxResidentBytes: 320 * 2 ** 20 },
    onGone: warmUp,
  })
  const live = new PQueue({ concurrency: JOBS_AT_ONCE })
  // A reply opens with a cached sentence, so it is hearing that callers wait for.
  const voicing = new PQueue({ concurrency: JOBS_AT_ONCE - 1 })
  const background = new PQueue({ concurrency: 1 })
  const phrases = new LRUCache<string, Int16Array>({
    maxSize: PHRASE_CACHE_BYTES,
    sizeCalculation: (samples) => samples.byteLength + 1,
  })
  const voicesInUse = new Set<ModelSource>()

  function statusOf(model: ModelSource | undefined): ModelStatus {
    if (!enabled) return { state: 'off' }
    return model ? models.status(model) : { state: 'ready' }
  }

  function schedule<Result>(lane: keyof typeof PRIORITY, job: () => Promise<Result>) {
    const run = () => live.add(job, { priority: PRIORITY[lane] })
    return lane === 'hearing' ? run() : { voicing, background }[lane].add(run)
  }

  async function loadWhenFetched(model: ModelSource) {
    if (!enabled || !(await models.ensure(model))) return
    const dir = models.dirOf(model)
    const sound = { samples: silence(500), sampleRateHz: SAMPLE_RATE_HZ }
    const trial =
      model === HEARING_MODEL
        ? engine.run('hear', { modelDir: dir, sound }, true)
        : engine.run('say', { voiceDir: dir, text: 'Hello.', sampleRateHz: SAMPLE_RATE_HZ }, true)
    await trial.catch((err: unknown) => log.debug({ err }, `${model.name} was not loaded ahead`))
  }

  function warmUp() {
    for (const model of [HEARING_MODEL, ...voicesInUse]) void loadWhenFetched(model)
  }

  /** Gives the voice's folder, or null while the built-in voice must stand in. */
  function fetchVoice(voiceId: string): string | null {
    const { model } = VOICES[VoiceId.catch(DEFAULT_VOICE_ID).parse(voiceId)]
    if (!model) return null
    if (!voicesInUse.has(model)) void loadWhenFetched(model)
    voicesInUse.add(model)
    return statusOf(model).state === 'ready' ? models.dirOf(model) : null
  }

  async function* sayInPhrases({ text: written, voiceId, sampleRateHz, urgency }: SpeechRequest) {
    if (!enabled) throw new Refusal('unavailable', 'Speech is switched off (SPEECH=off).')
    const voiceDir = fetchVoice(voiceId)
    for (const text of phrasesOf(written)) {
      const key = `${voiceDir}|${sampleRateHz}|${text}`
      const make = async () => {
        const sound =
          phrases.get(key) ??
          withPause(await engine.run('say', { voiceDir, text, sampleRateHz }), text, sampleRateHz)
        phrases.set(key, sound)
        return sound
      }
      yield phrases.get(key) ?? (await schedule(urgency === 'live' ? 'voicing' : urgency, make))
    }
  }

  const createDetector = await loadVoiceDetection()
  warmUp()
  fetchVoice(DEFAULT_VOICE_ID)

  return {
    createDetector,
    fetchVoice,
    sayInPhrases,
    hearingStatus: () => statusOf(HEARING_MODEL),
    voices: () =>
      Object.entries(VOICES).map(([id, { name, description, model }]) => ({
        id: VoiceId.parse(id),
        name,
        description,
        status: statusOf(model),
      })),
    async hear(sound, urgency, signal) {
      const status = statusOf(HEARING_MODEL)
      if (status.state !== 'ready') throw new Refusal('unavailable', whyDeaf(status))
      return schedule(urgency === 'live' ? 'hearing' : urgency, async () =>
        signal?.aborted ? '' : engine.run('hear', { modelDir: models.dirOf(HEARING_MODEL), sound })
      )
    },
    async say(request) {
      const parts: Int16Array[] = []
      for await (const part of sayInPhrases(request)) parts.push(part)
      return joinSamples(parts)
    },
    async voiceAhead(request) {
      const parts = sayInPhrases({ ...request, urgency: 'background' })
      while (!(await parts.next()).done);
    },
    close: () => engine.close(),
  }
}

function withPause(samples: Int16Array, phrase: string, sampleRateHz: number): Int16Array {
  const pauseMs = phrase.endsWith(',') ? PAUSE_AFTER_COMMA_MS : PAUSE_AFTER_SENTENCE_MS
  return joinSamples([samples, new Int16Array((pauseMs * sampleRateHz) / 1000)])
}

function whyDeaf(status: ModelStatus): string {
  if (status.state === 'off') return 'Hearing is switched off (SPEECH=off). Type instead.'
  if (status.state === 'failed')
    return `Hearing could not be downloaded: ${status.reason}. Type instead.`
  return 'Hearing is still downloading. Try again in a minute, or type instead.'
}
