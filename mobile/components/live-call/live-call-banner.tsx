import Phone from 'lucide-react-native/icons/phone'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { CallControls } from '@/components/voice/call-controls'
import { MicrophoneDenied } from '@/components/voice/microphone-denied'
import { useLiveCall } from './use-live-call'

export function LiveCallBanner() {
  const { audio, transfer, isOnCall, hasFailed, accept, decline, dismiss } = useLiveCall()
  if (!transfer && !hasFailed) return null
  const isLive = isOnCall && audio.state === 'live'

  return (
    <View role="alert" className="items-center border-b border-primary bg-card">
      <View className="w-full max-w-[640px] gap-2 px-4 py-3">
        {transfer ? (
          <>
            <View className="flex-row items-center gap-2">
              <Text variant="heading" numberOfLines={1} className="flex-1">
                {transfer.caller}
              </Text>
              {transfer.urgent && <Badge label="Urgent" tone="destructive" />}
              <Badge
                label={isLive ? 'On the line' : 'Waiting'}
                tone={isLive ? 'success' : 'primary'}
              />
            </View>
            <Text tone="muted" numberOfLines={2}>
              {transfer.summary}
            </Text>
            {isLive ? (
              <CallControls call={audio} />
            ) : (
              <View className="flex-row gap-2">
                <Button
                  title="Decline"
                  variant="outline"
                  icon={PhoneOff}
                  className="flex-1"
                  disabled={isOnCall}
                  onPress={() => decline(transfer)}
                />
                <Button
                  title="Accept"
                  icon={Phone}
                  className="flex-1"
                  loading={isOnCall}
                  onPress={() => {
                    accept(transfer)
                  }}
                />
              </View>
            )}
          </>
        ) : null}
        {hasFailed && audio.state === 'denied' && <MicrophoneDenied purpose="take calls" />}
        {hasFailed && audio.state === 'failed' && (
          <StatusStrip tone="destructive" text={audio.reason} />
        )}
        {hasFailed && !transfer && <Button title="Close" variant="outline" onPress={dismiss} />}
      </View>
    </View>
  )
}
