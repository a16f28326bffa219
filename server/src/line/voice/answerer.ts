import { FRAME_MS, SAMPLE_RATE_HZ, type CallLeg } from '../../adapters/phone/types.ts'
import type { Speech } from '../../adapters/speech/types.ts'

export type Answerer = 'person' | 'machine' | 'hung_up'

const SILENT_PERSON_MS = 2500
const PAUSE_AFTER_HELLO_MS = 800
/** People say a few words and wait. Only a recording talks on for this long. */
const LONGEST_HELLO_MS = 2400
const PAUSE_AFTER_GREETING_MS = 2000
const PAUSE_AFTER_BEEP_MS = 300
const LONGEST_GREETING_MS = 45_000
const SHORTEST_BEEP_MS = 160
const SHORTEST_WORD_MS = 100
const QUIETEST_BEEP_ENERGY = 300 ** 2
const LARGEST_TONE_RESIDUE = 0.006
/** A hum is nearly a sine wave too, but lower than 400 Hz. */
const LOWEST_BEEP_MULTIPLE = 2 * Math.cos((2 * Math.PI * 400) / SAMPLE_RATE_HZ)

/** Resolves when it is our turn: after a person's hello, or after a machine's greeting and beep. */
export async function detectAnswerer(line: { leg: CallLeg; speech: Speech }): Promise<Answerer> {
  const detector = line.speech.createDetector()
  const judge = createJudge()
  let stopHearing = () => {}
  const verdict = new Promise<Answerer>((resolve) => {
    stopHearing = line.leg.onAudio((frame) => {
      const answerer = judge(detector.isVoiced(frame), isPureTone(frame))
      if (answerer) resolve(answerer)
    })
  })
  const answerer = await Promise.race([verdict, line.leg.ended.then(() => 'hung_up' as const)])
  stopHearing()
  detector.close()
  return answerer
}

function createJudge() {
  let elapsedMs = 0
  let voicedMs = 0
  let talkMs = 0
  let pauseMs = 0
  let toneMs = 0
  let hasBeeped = false

  return (isVoiced: boolean, isTone: boolean): Answerer | null => {
    elapsedMs += FRAME_MS
    toneMs = isTone ? toneMs + FRAME_MS : 0
    hasBeeped ||= toneMs >= SHORTEST_BEEP_MS
    if (isVoiced) {
      talkMs += (voicedMs >= SHORTEST_WORD_MS ? pauseMs : 0) + FRAME_MS
      voicedMs += FRAME_MS
    }
    pauseMs = isVoiced || isTone ? 0 : pauseMs + FRAME_MS

    if (elapsedMs >= LONGEST_GREETING_MS) return 'machine'
    if (hasBeeped) return pauseMs >= PAUSE_AFTER_BEEP_MS ? 'machine' : null
    if (talkMs > LONGEST_HELLO_MS) return pauseMs >= PAUSE_AFTER_GREETING_MS ? 'machine' : null
    const waitMs = voicedMs >= SHORTEST_WORD_MS ? PAUSE_AFTER_HELLO_MS : SILENT_PERSON_MS
    return pauseMs >= waitMs ? 'person' : null
  }
}

/** In a sine wave, each sample's two neighbours add up to a fixed multiple of it. */
function isPureTone(frame: Int16Array): boolean {
  let energy = 0
  let product = 0
  let neighbourEnergy = 0
  for (let at = 1; at < frame.length - 1; at++) {
    const sample = frame[at] ?? 0
    const neighbours = (frame[at - 1] ?? 0) + (frame[at + 1] ?? 0)
    energy += sample * sample
    product += sample * neighbours
    neighbourEnergy += neighbours * neighbours
  }
  if (energy < QUIETEST_BEEP_ENERGY * frame.length) return false
  const multiple = product / energy
  const residue = (neighbourEnergy - multiple * product) / energy
  return multiple < LOWEST_BEEP_MULTIPLE && residue < LARGEST_TONE_RESIDUE
}
