import { FRAME_MS } from '../../adapters/phone/types.ts'
import type { CallerChannel } from '../caller-channel.ts'
import { startExchange, type Exchange } from './exchange.ts'
import { startPlayback, type VoiceLine } from './playback.ts'
import { createUtteranceFinder } from './utterance.ts'

export interface VoiceChannel extends CallerChannel {
  close(): void
}

/** What a caller says while the assistant is thinking is kept for the next turn, up to this. */
const BACKLOG_FRAMES = 1500 / FRAME_MS

export function createVoiceChannel(line: VoiceLine): VoiceChannel {
  const { leg, speech, log } = line
  const finder = createUtteranceFinder({ speech, log, urgency: 'live' })
  const backlog: Int16Array[] = []
  let exchange: Exchange | null = null

  const stopHearing = leg.onAudio((frame) => {
    if (exchange) exchange.hear(frame)
    else if (backlog.push(frame) > BACKLOG_FRAMES) backlog.shift()
  })
  const stopKeys = leg.onKey((key) => exchange?.press(key))

  return {
    async ask(turn) {
      if (leg.isEnded) return { kind: 'hung_up' }
      const current = (exchange = startExchange(line, finder, turn))
      for (const frame of backlog.splice(0)) current.hear(frame)
      // People leave a message and hang up in one breath, so their last words still count.
      const input = await Promise.race([current.answer, leg.ended.then(() => null)])
      exchange = null
      return input ?? (await current.abandon()) ?? { kind: 'hung_up' }
    },
    async tell(turn) {
      await Promise.race([startPlayback(line, turn.say).done, leg.ended])
      backlog.length = 0
    },
    close() {
      stopHearing()
      stopKeys()
      finder.close()
    },
  }
}
