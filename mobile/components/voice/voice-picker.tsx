import { DEFAULT_VOICE_ID, type Voice, type VoiceId } from '@crm/core/shapes/models'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Download from 'lucide-react-native/icons/download'
import Play from 'lucide-react-native/icons/play'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import { Pressable, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Field } from '@/components/ui/field'
import { Icon } from '@/components/ui/icon'
import { Loaded } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { cn } from '@/lib/cn'
import { useFetchVoiceMutation, useModelsQuery } from '@/store/api/models'
import { modelStatus } from './model-words'
import { useVoiceSample } from './use-voice-sample'

interface VoicePickerProps {
  value: string | null | undefined
  onChange: (voiceId: VoiceId) => void
  error?: string
}

export function VoicePicker({ value, onChange, error }: VoicePickerProps) {
  const models = useModelsQuery()
  const [fetchVoice] = useFetchVoiceMutation()
  const sample = useVoiceSample()
  const voices = models.data?.voices
  const chosen =
    voices?.find(({ id }) => id === value) ?? voices?.find(({ id }) => id === DEFAULT_VOICE_ID)
  const isStandingIn = chosen && !['ready', 'off'].includes(chosen.status.state)
  const download = (id: VoiceId) => attempt(fetchVoice(id)).then(() => models.refetch())

  function sampleButton({ id, name, status }: Voice) {
    if (status.state === 'absent') {
      return <IconButton icon={Download} label={`Download ${name}`} onPress={() => download(id)} />
    }
    const isPlaying = sample.playing === id
    return (
      <IconButton
        icon={isPlaying ? CircleStop : Play}
        label={isPlaying ? `Stop ${name}` : `Hear ${name}`}
        color="primary"
        loading={status.state === 'downloading'}
        disabled={status.state !== 'ready'}
        onPress={() => (isPlaying ? sample.stop() : sample.play(id))}
      />
    )
  }

  return (
    <Field
      label="Voice"
      error={error}
      hint={isStandingIn ? `Callers hear Basic until ${chosen.name} has arrived.` : undefined}>
      <Loaded query={models}>
        {({ voices }) => (
          <View role="radiogroup" aria-label="Voice" className="gap-2">
            {voices.map((voice) => (
              <View
                key={voice.id}
                className={cn(
                  'flex-row items-center rounded-lg border pr-1',
                  voice === chosen ? 'border-primary bg-primary/10' : 'border-border bg-background'
                )}>
                <VoiceChoice
                  voice={voice}
                  isChosen={voice === chosen}
                  onPress={() => {
                    onChange(voice.id)
                    if (voice.status.state === 'absent') void download(voice.id)
                  }}
                />
                {sampleButton(voice)}
              </View>
            ))}
          </View>
        )}
      </Loaded>
    </Field>
  )
}

function VoiceChoice({
  voice,
  isChosen,
  onPress,
}: {
  voice: Voice
  isChosen: boolean
  onPress: () => void
}) {
  const { label, tone } = modelStatus(voice.status)
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={voice.name}
      onPress={onPress}
      className="min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2 active:opacity-70">
      <Icon as={isChosen ? CircleCheck : Circle} color={isChosen ? 'primary' : undefined} />
      <View className="flex-1">
        <Text variant="label">{voice.name}</Text>
        <Text variant="meta">{voice.description}</Text>
        {voice.status.state !== 'ready' && (
          <Text variant="meta" tone={tone}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  )
}
