import { measureText, straightenText } from '@crm/core/sms-segments'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import { Platform, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useIsOnline } from '@/store/hooks'
import type { Reply } from './use-reply'

const CHARACTERS_PER_LINE = 32
const MAX_LINES = 7

export function Composer({ reply }: { reply: Reply }) {
  const { text, subject, aiDrafted, hasOwnWords, isWriting, isSending } = reply
  const isOnline = useIsOnline()
  const segments = subject === undefined ? measureText(straightenText(text)).segments : 0
  return (
    <>
      {!isOnline && (
        <StatusStrip
          tone="warning"
          icon={WifiOff}
          text="You're offline. Send this when you reconnect."
        />
      )}
      <View className="-my-2 flex-row items-center gap-2">
        {aiDrafted && <Badge label="Draft" tone="warning" />}
        <Text variant="meta" className="flex-1">
          {aiDrafted && authorOf(reply)}
        </Text>
        <Button
          variant="link"
          icon={aiDrafted ? RefreshCw : Sparkles}
          title={aiDrafted ? 'Regenerate' : 'Draft a reply'}
          loading={isWriting}
          disabled={isSending}
          onPress={reply.redraft}
        />
        {aiDrafted && !hasOwnWords && (
          <IconButton
            icon={X}
            label="Clear the draft"
            size={18}
            color="muted-foreground"
            onPress={() => reply.type('')}
          />
        )}
      </View>
      {subject !== undefined && (
        <TextField
          label="Subject"
          hideLabel
          placeholder="Subject"
          inputClassName="bg-card"
          value={subject}
          onChange={reply.setSubject}
        />
      )}
      <View className="flex-row items-end gap-2">
        <TextField
          label="Message"
          hideLabel
          multiline
          numberOfLines={Platform.OS === 'web' ? linesOf(text) : undefined}
          placeholder={isWriting ? 'Writing a draft…' : 'Write a message'}
          className="flex-1"
          inputClassName="max-h-48 bg-card"
          readOnly={isSending}
          value={text}
          error={reply.error}
          hint={segments > 1 ? `Goes as ${segments} texts` : undefined}
          onChange={reply.type}
        />
        <IconButton
          round
          icon={ArrowUp}
          label="Send"
          loading={isSending}
          disabled={!text.trim()}
          onPress={reply.send}
        />
      </View>
    </>
  )
}

function authorOf({ hasOwnWords, draftSource }: Reply): string {
  if (hasOwnWords) return 'Edited by you'
  return draftSource === 'model' ? 'Worded by the AI model' : 'Standard wording'
}

// A phone's field grows with its text, and a browser's does not.
function linesOf(text: string): number {
  const lines = text.split('\n').map(({ length }) => Math.ceil(length / CHARACTERS_PER_LINE) || 1)
  return Math.min(
    lines.reduce((sum, count) => sum + count),
    MAX_LINES
  )
}
