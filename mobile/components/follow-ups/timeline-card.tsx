import type { FollowUpDetail } from '@crm/core/shapes/follow-up'
import { View } from 'react-native'
import { ClockJump } from '@/components/sandbox/clock-jump'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { TONES } from '@/components/ui/tone'
import { cn } from '@/lib/cn'
import { useBusinessTime } from '@/lib/use-business-time'
import { capitalize, dotted } from '@/lib/words'
import { nextStep } from './follow-up-words'

export function TimelineCard({ followUp }: { followUp: FollowUpDetail }) {
  const time = useBusinessTime()
  const { status, steps, note, runsAt } = followUp
  const next = status === 'pending' ? nextStep(followUp, time) : null
  const past = steps.filter(({ text }) => text !== next?.text)
  const ending = TONES[status === 'failed' ? 'destructive' : 'muted'].fill
  return (
    <Card title={next ? 'Why, and when' : 'What happened'}>
      {past.map(({ at, text, detail }, index) => (
        <Step
          key={index}
          text={text.replace(/\.$/, '')}
          detail={dotted(detail?.replace(/\.$/, ''), capitalize(time.when(at)))}
          dot={!next && status !== 'done' && note?.startsWith(text) ? ending : TONES.success.fill}
        />
      ))}
      {next && <Step {...next} dot="border-2 border-warning" />}
      {next && <ClockJump to={runsAt} />}
    </Card>
  )
}

function Step({ text, detail, dot }: { text: string; detail?: string | null; dot: string }) {
  return (
    <View className="flex-row gap-3">
      <View className={cn('mt-1.5 size-2.5 rounded-full', dot)} />
      <View className="flex-1">
        <Text>{text}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
    </View>
  )
}
