import { MICROPHONE_CALL_PATH } from '@crm/core/shapes/call-audio'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import Mic from 'lucide-react-native/icons/mic'
import { useState } from 'react'
import { callStatus } from '@/components/calls/call-words'
import { Transcript } from '@/components/calls/transcript'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { useCallAudio } from '@/lib/use-call-audio'
import { useCallsInfiniteQuery } from '@/store/api/calls'
import { useModelsQuery } from '@/store/api/models'
import { useIsOnline } from '@/store/hooks'
import { CallControls } from './call-controls'
import { MicrophoneDenied } from './microphone-denied'
import { whyNotHearing } from './model-words'

const CAPTION_LINES = 4

export function MicrophoneCallCard({ from }: { from: string }) {
  const audio = useCallAudio()
  const hearing = useModelsQuery().data?.hearing
  const [id, setId] = useState<string | null>(null)
  const calls = useCallsInfiniteQuery({}, { skip: id === null })
  const call = calls.data?.pages[0]?.items.find(({ telephonyCallId }) => telephonyCallId === id)
  const obstacle = useIsOnline() ? hearing && whyNotHearing(hearing) : "You're offline"

  function start() {
    const next = randomUUID()
    setId(next)
    audio.start(`${MICROPHONE_CALL_PATH}?id=${next}&from=${encodeURIComponent(from)}`)
  }

  return (
    <Card title="Call by microphone" aside={call && <Badge {...callStatus(call)} />}>
      {call ? (
        <Transcript lines={call.transcript.slice(-CAPTION_LINES)} />
      ) : (
        <Text tone="muted">Talk to your assistant as a customer would. Headphones work best.</Text>
      )}
      {audio.state === 'denied' && <MicrophoneDenied purpose="place this call" />}
      {audio.state === 'failed' && <StatusStrip tone="destructive" text={audio.reason} />}
      {audio.state === 'live' ? (
        <CallControls call={audio} />
      ) : (
        <>
          {obstacle && <StatusStrip tone="warning" text={obstacle} />}
          {call && (
            <Button
              title="Open the call"
              variant="outline"
              onPress={() => {
                router.push(`/calls/${call.id}`)
              }}
            />
          )}
          <Button
            title={call ? 'Call again' : 'Start talking'}
            variant="outline"
            icon={Mic}
            loading={audio.state === 'connecting'}
            disabled={Boolean(obstacle)}
            onPress={start}
          />
        </>
      )}
    </Card>
  )
}
