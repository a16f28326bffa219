import { useIsFocused } from 'expo-router'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useRef, useState } from 'react'
import { View } from 'react-native'
import Video, { type VideoRef } from 'react-native-video'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { formatSeconds } from '@/lib/words'
import { serverLink } from '@/store'

const SKIP_SEC = 10

export function RecordingPlayer({ url, durationSec }: { url: string; durationSec: number }) {
  const player = useRef<VideoRef>(null)
  const isFocused = useIsFocused()
  // Each reload of the call signs a new link, which must not restart the playback.
  const [source, setSource] = useState<{ uri: string }>()
  const [state, setState] = useState<'paused' | 'playing' | 'failed'>('paused')
  const [positionSec, setPositionSec] = useState(0)

  const play = () => {
    setSource(source ?? { uri: serverLink(url) })
    setState('playing')
  }
  const seek = (wantedSec: number) => {
    const sec = Math.min(Math.max(wantedSec, 0), durationSec)
    player.current?.seek(sec)
    setPositionSec(sec)
  }
  const stop = (next: typeof state) => {
    setSource(undefined)
    setPositionSec(0)
    setState(next)
  }
  return (
    <Card className="gap-2 pr-1.5">
      <View className="flex-row items-center">
        {state === 'playing' ? (
          <IconButton
            round
            icon={Pause}
            label="Pause the recording"
            onPress={() => {
              setState('paused')
            }}
          />
        ) : (
          <IconButton round icon={Play} label="Play the recording" onPress={play} />
        )}
        <View className="flex-1 gap-1.5 px-3">
          <ProgressBar
            label="Played"
            total={durationSec}
            parts={[{ value: Math.min(positionSec, durationSec), tone: 'primary' }]}
          />
          <Text variant="meta">{`${formatSeconds(positionSec)} of ${formatSeconds(durationSec)}`}</Text>
        </View>
        <IconButton
          icon={RotateCcw}
          label="Back 10 seconds"
          disabled={!source}
          onPress={() => {
            seek(positionSec - SKIP_SEC)
          }}
        />
        <IconButton
          icon={RotateCw}
          label="Forward 10 seconds"
          disabled={!source}
          onPress={() => {
            seek(positionSec + SKIP_SEC)
          }}
        />
      </View>
      {state === 'failed' && (
        <StatusStrip
          tone="destructive"
          className="mr-2"
          text="The recording did not load."
          action={{ title: 'Try again', onPress: play }}
        />
      )}
      {source && (
        <View className="absolute size-0 overflow-hidden">
          <Video
            ref={player}
            source={source}
            paused={state !== 'playing' || !isFocused}
            ignoreSilentSwitch="ignore"
            onProgress={({ currentTime }) => {
              setPositionSec(currentTime)
            }}
            onEnd={() => {
              stop('paused')
            }}
            onError={() => {
              stop('failed')
            }}
          />
        </View>
      )}
    </Card>
  )
}
