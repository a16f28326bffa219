import type { VoiceId } from '@crm/core/shapes/models'
import { useEffect, useRef, useState } from 'react'
import { toast } from '@/components/ui/toast'
import { openSpeaker, type Speaker } from '@/lib/call-audio/speaker'
import { fetchVoiceSample } from '@/store/api/models'

export function useVoiceSample() {
  const [playing, setPlaying] = useState<VoiceId | null>(null)
  const current = useRef<Speaker | null>(null)
  useEffect(() => () => current.current?.close(), [])

  function stop() {
    current.current?.close()
    setPlaying(null)
  }

  async function play(id: VoiceId) {
    stop()
    const speaker = openSpeaker()
    current.current = speaker
    setPlaying(id)
    await fetchVoiceSample(id).then(speaker.play, toast.error)
    await speaker.finish()
    if (current.current === speaker) setPlaying(null)
  }

  return { playing, play, stop }
}
