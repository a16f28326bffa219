import { View } from 'react-native'
import { Well } from '@/components/ui/card'
import { Text } from '@/components/ui/text'

interface MessagePreviewProps {
  /** With a subject it looks like an e-mail, and without one like a text. */
  subject?: string | null
  body: string
  footer?: string
}

export function MessagePreview({ subject, body, footer }: MessagePreviewProps) {
  if (!subject) {
    return (
      <View className="max-w-[88%] self-start rounded-lg bg-muted p-3">
        <Text>{body}</Text>
      </View>
    )
  }
  return (
    <Well>
      <Text className="font-semibold">{subject}</Text>
      <Text>{body}</Text>
      {footer ? (
        <Text variant="meta" className="pt-2">
          {footer}
        </Text>
      ) : null}
    </Well>
  )
}
