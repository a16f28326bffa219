import ArrowUp from 'lucide-react-native/icons/arrow-up'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useState } from 'react'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { MicrophoneDenied } from '@/components/voice/microphone-denied'
import { isOffline, messageOf } from '@/lib/api-error'
import { cn } from '@/lib/cn'
import { useIsOnline } from '@/store/hooks'
import { OrbFace } from './orb-face'
import type { Exchange, useOrb } from './use-orb'

const PHASE_WORDS = {
  idle: { status: 'Tap to talk', action: 'Start listening' },
  listening: { status: 'Listening…', action: 'Stop listening' },
  thinking: { status: 'Thinking…', action: 'Stop' },
  speaking: { status: 'Speaking. Tap to ask something else', action: 'Ask something else' },
}
const EXAMPLES = ['Any new leads today?', 'Read my unread messages', 'How many open estimates?']

interface OrbSheetProps {
  orb: ReturnType<typeof useOrb>
  open: boolean
  onClose: () => void
}

export function OrbSheet({ orb, open, onClose }: OrbSheetProps) {
  const { phase, exchanges, trouble } = orb
  const isOnline = useIsOnline()
  const { status, action } = PHASE_WORDS[phase]
  return (
    <Dialog
      open={open}
      onClose={onClose}
      title="Ask about your business"
      footer={<TypedQuestion orb={orb} disabled={!isOnline} />}>
      <View className="items-center gap-4 pb-1 pt-4">
        <OrbFace
          phase={phase}
          size={80}
          label={action}
          disabled={!isOnline && phase === 'idle'}
          onPress={phase === 'idle' || phase === 'speaking' ? orb.listen : orb.stop}
        />
        {isOnline && (
          <Text variant="label" tone="muted" role="status">
            {status}
          </Text>
        )}
      </View>
      {!isOnline && (
        <StatusStrip
          tone="warning"
          icon={WifiOff}
          text="You're offline. The assistant needs a connection to answer."
        />
      )}
      {trouble?.kind === 'microphone_denied' && <MicrophoneDenied purpose="hear your question" />}
      {trouble?.kind === 'failed' && !isOffline(trouble.error) && (
        <StatusStrip tone="destructive" text={messageOf(trouble.error)} />
      )}
      {exchanges.length === 0 &&
        EXAMPLES.map((example) => (
          <Button
            key={example}
            title={example}
            variant="outline"
            disabled={!isOnline}
            onPress={() => orb.ask(example)}
          />
        ))}
      {exchanges.map((exchange, age) => (
        <Caption key={exchanges.length - age} {...exchange} isLatest={age === 0} />
      ))}
    </Dialog>
  )
}

function Caption({ question, answer, isLatest }: Exchange & { isLatest: boolean }) {
  return (
    <View className={cn('gap-1 rounded-lg p-3', isLatest && 'bg-background')}>
      {question ? <Text tone="muted">“{question}”</Text> : null}
      <Text className={cn(isLatest && 'text-base font-medium')}>{answer}</Text>
    </View>
  )
}

function TypedQuestion({ orb, disabled }: Pick<OrbSheetProps, 'orb'> & { disabled: boolean }) {
  const [text, setText] = useState('')
  const canSend = !disabled && text.trim() !== ''
  async function send() {
    if (!canSend) return
    setText('')
    if (!(await orb.ask(text))) setText((typedSince) => typedSince || text)
  }
  return (
    <View className="flex-row items-center gap-2">
      <TextField
        hideLabel
        label="Type a question"
        placeholder="Or type a question"
        className="flex-1"
        maxLength={500}
        returnKeyType="send"
        value={text}
        onChange={setText}
        onFocus={() => {
          if (orb.phase === 'listening') orb.stop()
        }}
        onSubmitEditing={() => void send()}
      />
      <IconButton round icon={ArrowUp} label="Ask" disabled={!canSend} onPress={send} />
    </View>
  )
}
