import { setImmediate } from 'node:timers/promises'
import { FRAME_MS, FRAME_SAMPLES, type CallLeg } from '../../../src/adapters/phone/types.ts'
import type { Speech } from '../../../src/adapters/speech/types.ts'

/** A leg on which time passes only as the test sends audio. */
export function createSteppedLeg() {
  const hearers = new Set<(frame: Int16Array) => void>()
  const keyListeners = new Set<(key: string) => void>()
  const clips: {
    audio: Int16Array
    sent: number
    settle(result: 'played' | 'interrupted'): void
  }[] = []
  const played: Int16Array[] = []
  let end = (_: 'they_hung_up') => {}
  let isEnded = false
  const listen =
    <T>(set: Set<T>) =>
    (listener: T) => (set.add(listener), () => void set.delete(listener))
  const leg: CallLeg = {
    onAudio: listen(hearers),
    onKey: listen(keyListeners),
    onExchange: () => () => {},
    play: (audio) => new Promise((settle) => clips.push({ audio, sent: 0, settle })),
    stopPlaying: () => clips.splice(0).forEach((clip) => clip.settle('interrupted')),
    get queuedMs() {
      return clips.reduce((sum, clip) => sum + (clip.audio.length - clip.sent) / 8, 0)
    },
    hangUp() {
      isEnded = true
      end('they_hung_up')
      leg.stopPlaying()
    },
    get isEnded() {
      return isEnded
    },
    ended: new Promise((resolve) => (end = resolve)),
  }

  async function send(audio: Int16Array) {
    for (let at = 0; at + FRAME_SAMPLES <= audio.length; at += FRAME_SAMPLES) {
      await setImmediate()
      const [clip] = clips
      if (clip && (clip.sent += FRAME_SAMPLES) >= clip.audio.length) {
        played.push(clip.audio)
        clips.shift()?.settle('played')
      }
      for (const hear of hearers) hear(audio.subarray(at, at + FRAME_SAMPLES))
    }
    await setImmediate()
  }

  const press = (keys: string) => [...keys].forEach((key) => keyListeners.forEach((on) => on(key)))
  return { leg, send, press, played, wait: (ms: number) => send(new Int16Array(ms * 8)) }
}

export const SENTENCE_MS = 1000

/** Speech in which each phrase is a level of its own, so that a test decides what is heard. */
export function createScriptedSpeech() {
  const phrases = ['']
  const encode = (text: string, ms: number) =>
    new Int16Array((ms / FRAME_MS) * FRAME_SAMPLES).fill(phrases.push(text) - 1)
  const decode = (samples: Int16Array) =>
    [...new Set(samples)]
      .map((level) => phrases[level])
      .filter(Boolean)
      .join(' ')
  const speech: Speech = {
    hearingStatus: () => ({ state: 'ready' }),
    voices: () => [],
    fetchVoice() {},
    hear: async ({ samples }) => decode(samples),
    say: async ({ text }) => encode(text, SENTENCE_MS),
    async *sayInPhrases({ text }) {
      yield encode(text, SENTENCE_MS)
    },
    createDetector: () => ({ isVoiced: (frame) => frame[0] !== 0, close() {} }),
    async close() {},
  }
  return { speech, encode, decode }
}
