import { openSettings } from 'expo-linking'
import MicOff from 'lucide-react-native/icons/mic-off'
import { Platform } from 'react-native'
import { StatusStrip } from '@/components/ui/status-strip'

/** `purpose` follows "to", such as "hear you". */
export function MicrophoneDenied({ purpose }: { purpose: string }) {
  const isWeb = Platform.OS === 'web'
  const remedy = isWeb
    ? 'Allow it in your browser’s settings for this site.'
    : 'Allow it in Settings.'
  return (
    <StatusStrip
      tone="warning"
      icon={MicOff}
      text={`The app needs the microphone to ${purpose}. ${remedy}`}
      action={isWeb ? undefined : { title: 'Settings', onPress: openSettings }}
    />
  )
}
