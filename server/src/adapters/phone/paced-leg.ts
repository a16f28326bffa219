import { isQuiet, SILENT_FRAME } from './audio.ts'
import { FRAME_MS, FRAME_SAMPLES, SAMPLE_RATE_HZ, type CallLeg, type EndReason } from './types.ts'

const GAP_BEFORE_SILENCE_FRAMES = 10
const EASY_BACKLOG_FRAMES = 4
const MAX_BACKLOG_FRAMES = 250
const MAX_CATCH_UP_MS = 1000

export interface LegWire {
  /** Called every 20 ms, with silence when nothing is playing. */
  send(frame: Int16Array): void
  hangUp(): void
}

export interface PacedLeg {
  leg: CallLeg
  /** Audio from the other party, in pieces of any length. */
  receive(audio: Int16Array): void
  press(key: string): void
  end(reason: EndReason): void
}

interface Clip {
  audio: Int16Array
  sentSamples: number
  settle(result: 'played' | 'interrupted'): void
}

/** The part of a call leg that is the same over RTP and over a socket. Starts sending at once. */
export function createPacedLeg(wire: LegWire): PacedLeg {
  const audio = createListeners<[Int16Array]>()
  const keys = createListeners<[string]>()
  const exchanges = createListeners<[Int16Array, Int16Array]>()
  const clips: Clip[] = []
  const backlog: Int16Array[] = []
  let partial = new Int16Array(FRAME_SAMPLES)
  let partialSamples = 0
  let framesSinceAudio = 0
  let isEnded = false
  let announceEnd: (reason: EndReason) => void
  const ended = new Promise<EndReason>((resolve) => (announceEnd = resolve))
  const stopTicking = everyFrame(tick)

  function tick(isCatchingUp: boolean): void {
    const sent = takeFrame(clips)
    wire.send(sent)
    exchanges.emit(backlog.shift() ?? SILENT_FRAME, sent)
    // A stall of our own is no sign that the other party has gone quiet.
    if (isCatchingUp && framesSinceAudio < GAP_BEFORE_SILENCE_FRAMES) return
    // Late packets are waited for, since silence put inside a word would garble it.
    framesSinceAudio += 1
    if (framesSinceAudio < GAP_BEFORE_SILENCE_FRAMES) return
    const owed = framesSinceAudio === GAP_BEFORE_SILENCE_FRAMES ? framesSinceAudio : 1
    for (let count = 0; count < owed; count++) audio.emit(SILENT_FRAME)
  }

  function hear(frame: Int16Array): void {
    framesSinceAudio = 0
    const room = isQuiet(frame) ? EASY_BACKLOG_FRAMES : MAX_BACKLOG_FRAMES
    if (backlog.length < room) backlog.push(frame)
    audio.emit(frame)
  }

  function receive(samples: Int16Array): void {
    for (let offset = 0; offset < samples.length && !isEnded;) {
      const piece = samples.subarray(offset, offset + FRAME_SAMPLES - partialSamples)
      partial.set(piece, partialSamples)
      offset += piece.length
      partialSamples = (partialSamples + piece.length) % FRAME_SAMPLES
      if (partialSamples > 0) return
      hear(partial)
      partial = new Int16Array(FRAME_SAMPLES)
    }
  }

  function stopPlaying(): void {
    for (const clip of clips.splice(0)) clip.settle('interrupted')
  }

  function end(reason: EndReason): void {
    if (isEnded) return
    isEnded = true
    stopTicking()
    for (const heard of backlog.splice(0)) exchanges.emit(heard, SILENT_FRAME)
    announceEnd(reason)
    stopPlaying()
  }

  const leg: CallLeg = {
    onAudio: audio.add,
    onKey: keys.add,
    onExchange: exchanges.add,
    play: (samples) =>
      new Promise((settle) => {
        if (isEnded) settle('interrupted')
        else clips.push({ audio: samples, sentSamples: 0, settle })
      }),
    stopPlaying,
    get queuedMs() {
      const samples = clips.reduce((sum, clip) => sum + clip.audio.length - clip.sentSamples, 0)
      return (samples * 1000) / SAMPLE_RATE_HZ
    },
    hangUp() {
      if (isEnded) return
      end('we_hung_up')
      wire.hangUp()
    },
    get isEnded() {
      return isEnded
    },
    ended,
  }
  return { leg, receive, press: keys.emit, end }
}

function takeFrame(clips: Clip[]): Int16Array {
  if (clips.length === 0) return SILENT_FRAME
  const frame = new Int16Array(FRAME_SAMPLES)
  let filled = 0
  for (let clip = clips[0]; clip && filled < FRAME_SAMPLES; clip = clips[0]) {
    const piece = clip.audio.subarray(clip.sentSamples, clip.sentSamples + FRAME_SAMPLES - filled)
    frame.set(piece, filled)
    filled += piece.length
    clip.sentSamples += piece.length
    if (clip.sentSamples === clip.audio.length) clips.shift()?.settle('played')
  }
  return frame
}

/** Counts from a fixed start, because an interval timer drifts by a few percent. */
function everyFrame(tick: (isCatchingUp: boolean) => void): () => void {
  let dueAt = performance.now()
  let isStopped = false
  let timer = setTimeout(run)

  function run(): void {
    dueAt = Math.max(dueAt, performance.now() - MAX_CATCH_UP_MS)
    for (let ticks = 0; !isStopped && dueAt <= performance.now() + 1; dueAt += FRAME_MS) {
      tick(ticks++ > 0)
    }
    // The immediate lets packets that waited out a stall be read before they are missed.
    if (!isStopped) timer = setTimeout(() => setImmediate(run), dueAt - performance.now())
  }

  return () => {
    isStopped = true
    clearTimeout(timer)
  }
}

function createListeners<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>()
  return {
    add(listener: (...args: Args) => void): () => void {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit(...args: Args): void {
      for (const listener of listeners) listener(...args)
    },
  }
}
