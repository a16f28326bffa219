import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { Pressable, View } from 'react-native'
import { Icon, type Glyph } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { TONES, type Tone } from '@/components/ui/tone'
import { cn } from '@/lib/cn'
import { useBusinessTime } from '@/lib/use-business-time'
import { counted, dotted } from '@/lib/words'
import { useIsSandbox } from '@/store/api/account'
import { refetchAll } from '@/store/api/base'
import { useAppDispatch, useAppSelector, useIsOnline } from '@/store/hooks'
import { selectOwnEdits, selectWaitingEdits } from '@/store/select-edits'

/** What is true of the whole app right now, above every screen. */
export function StandingStrips() {
  const isSandbox = useIsSandbox()
  const online = useIsOnline()
  const dispatch = useAppDispatch()
  const isStale = useAppSelector((state) => state.session.staleUrls.length > 0)
  const { now, time } = useBusinessTime()
  const waitingCount = useAppSelector(selectWaitingEdits).length
  const refusedCount = useAppSelector(selectOwnEdits).length - waitingCount
  return (
    <>
      {isSandbox && (
        <Strip
          icon={FlaskConical}
          tone="muted"
          text={dotted('Sandbox: nothing leaves this machine', time(now))}
        />
      )}
      {!online && (
        <Strip
          icon={WifiOff}
          tone="warning"
          text={dotted(
            "You're offline",
            waitingCount > 0
              ? `${counted(waitingCount, 'change')} waiting`
              : 'showing what is saved here'
          )}
        />
      )}
      {online && isStale && (
        <TapStrip
          tone="warning"
          text="The server did not answer, so this may be old. Tap to try again."
          onPress={() => {
            refetchAll(dispatch)
          }}
        />
      )}
      {refusedCount > 0 && (
        <TapStrip
          tone="destructive"
          text={`${counted(refusedCount, 'change')} could not be saved. Tap to review.`}
          onPress={() => {
            router.navigate('/unsent')
          }}
        />
      )}
    </>
  )
}

function TapStrip({ tone, text, onPress }: { tone: Tone; text: string; onPress: () => void }) {
  return (
    <Pressable role="button" className="active:opacity-70" onPress={onPress}>
      <Strip icon={CircleAlert} tone={tone} className="min-h-11" text={text} />
    </Pressable>
  )
}

function Strip({
  icon,
  tone,
  text,
  className,
}: {
  icon: Glyph
  tone: Tone
  text: string
  className?: string
}) {
  return (
    <View
      className={cn(
        'flex-row items-center justify-center gap-1.5 px-1 py-1',
        TONES[tone].tint,
        className
      )}>
      <Icon as={icon} color={TONES[tone].role} size={13} />
      <Text variant="meta" tone={tone} className="shrink font-medium">
        {text}
      </Text>
    </View>
  )
}
