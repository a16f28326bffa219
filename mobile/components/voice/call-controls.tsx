import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import type { useCallAudio } from '@/lib/use-call-audio'

export function CallControls({ call }: { call: ReturnType<typeof useCallAudio> }) {
  return (
    <View className="flex-row gap-2">
      <Button
        title={call.isMuted ? 'Unmute' : 'Mute'}
        variant="outline"
        icon={call.isMuted ? MicOff : Mic}
        className="flex-1"
        onPress={() => {
          call.setMuted(!call.isMuted)
        }}
      />
      <Button
        title="Hang up"
        variant="destructive"
        icon={PhoneOff}
        className="flex-1"
        onPress={call.hangUp}
      />
    </View>
  )
}
