import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { messageOf } from '@/lib/api-error'
import { Icon, type Glyph } from './icon'
import { Text } from './text'
import { TONES, type Tone } from './tone'

const ERROR_SHOWN_MS = 6000

export const toast = {
  success: (text: string) => {
    Toast.show({ type: 'success', text1: text })
  },
  pending: (text: string) => {
    Toast.show({ type: 'pending', text1: text })
  },
  /** Takes a sentence or anything that was thrown. */
  error: (error: unknown) => {
    Toast.show({ type: 'error', text1: messageOf(error), visibilityTime: ERROR_SHOWN_MS })
  },
}

const LOOKS: ToastConfig = {
  success: ({ text1 }) => <Notice icon={CircleCheck} tone="success" text={text1} />,
  pending: ({ text1 }) => <Notice icon={Clock} tone="warning" text={text1} />,
  error: ({ text1 }) => <Notice icon={CircleAlert} tone="destructive" text={text1} />,
}

export function ToastHost() {
  return <Toast config={LOOKS} swipeable={false} topOffset={useSafeAreaInsets().top + 4} />
}

function Notice({ icon, tone, text }: { icon: Glyph; tone: Tone; text?: string }) {
  if (!text) return null
  return (
    <View
      role="alert"
      className="pointer-events-none mx-4 min-h-11 max-w-sm flex-row items-center gap-2 rounded-lg border border-border bg-card px-3.5 py-2.5 shadow-md shadow-black/20">
      <Icon as={icon} color={TONES[tone].role} />
      <Text variant="label" className="shrink">
        {text}
      </Text>
    </View>
  )
}
