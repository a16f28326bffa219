import { useEffect, useRef, useState } from 'react'
import { openSocket } from '@/store/socket'
import { joinCall, type CallAudioState, type JoinedCall } from './call-audio/join-call'

/** A call on this device, over one of the server's audio sockets. Unmounting hangs up. */
export function useCallAudio() {
  const [status, setStatus] = useState<CallAudioState>({ state: 'idle' })
  const [isMuted, setIsMuted] = useState(false)
  const call = useRef<JoinedCall | null>(null)
  useEffect(() => () => call.current?.hangUp(), [])

  return {
    ...status,
    isMuted,
    /** Call it straight from a tap. */
    start: (path: string) => {
      call.current?.hangUp()
      setIsMuted(false)
      call.current = joinCall(() => openSocket(path), setStatus)
    },
    hangUp: () => call.current?.hangUp(),
    setMuted: (next: boolean) => {
      call.current?.setMuted(next)
      setIsMuted(next)
    },
  }
}
