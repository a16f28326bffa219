import { CALL_AUDIO_RATE_HZ, CALL_REFUSED } from '@crm/core/shapes/call-audio'
import { openMicrophone } from './device'
import { toPcm } from './pcm'
import { openSpeaker } from './speaker'
import type { Microphone } from './types'

export type CallAudioState =
  | { state: 'idle' | 'connecting' | 'live' | 'ended' | 'denied' }
  | { state: 'failed'; reason: string }

export interface JoinedCall {
  setMuted(isMuted: boolean): void
  hangUp(): void
}

const CLOSED_NORMALLY = 1000
const CONNECT_TIMEOUT_MS = 15_000

/** Joins this device's microphone and speaker to a call's socket. */
export function joinCall(
  connect: () => WebSocket,
  onChange: (next: CallAudioState) => void
): JoinedCall {
  const speaker = openSpeaker()
  let microphone: Microphone | null = null
  let socket: WebSocket | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let stage: 'connecting' | 'live' | 'over' = 'connecting'
  let isMuted = false

  function end(last: CallAudioState) {
    microphone?.close()
    microphone = null
    if (stage === 'over') return
    stage = 'over'
    clearTimeout(timer)
    socket?.close(CLOSED_NORMALLY)
    void speaker.finish()
    onChange(last)
  }

  function send(samples: Float32Array) {
    if (stage === 'live') socket?.send(isMuted ? new Int16Array(samples.length) : toPcm(samples))
  }

  function receive({ data }: { data?: unknown }) {
    if (stage === 'over' || !(data instanceof ArrayBuffer)) return
    if (stage === 'connecting') {
      stage = 'live'
      clearTimeout(timer)
      onChange({ state: 'live' })
    }
    speaker.play(new Int16Array(data))
  }

  async function start() {
    microphone = await openMicrophone(CALL_AUDIO_RATE_HZ, send)
    if (!microphone || stage === 'over') {
      end({ state: 'denied' })
      return
    }
    timer = setTimeout(() => {
      end({ state: 'failed', reason: 'The server did not answer. Try again.' })
    }, CONNECT_TIMEOUT_MS)
    socket = connect()
    socket.addEventListener('message', receive)
    socket.addEventListener('close', ({ code, reason }) => {
      if (code === CLOSED_NORMALLY) end({ state: 'ended' })
      else
        end({
          state: 'failed',
          reason: code === CALL_REFUSED ? reason : 'The connection was lost.',
        })
    })
  }

  onChange({ state: 'connecting' })
  start().catch((error: unknown) => {
    end({ state: 'failed', reason: error instanceof Error ? error.message : String(error) })
  })

  return {
    setMuted(next) {
      isMuted = next
    },
    hangUp() {
      end({ state: 'ended' })
    },
  }
}
