import type { TranscriptLine } from '@crm/core/shapes/call'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { dotted, formatSeconds } from '@/lib/words'

const SPEAKERS = { caller: 'Caller', assistant: 'Assistant', member: 'Your team' }

export function Transcript({
  lines,
  timed = false,
}: {
  lines: readonly TranscriptLine[]
  timed?: boolean
}) {
  return lines.map(({ speaker, text, atSec }, index) => {
    const isCaller = speaker === 'caller'
    return (
      <View
        key={index}
        className={cn(
          'max-w-[88%] gap-1',
          isCaller ? 'items-start self-start' : 'items-end self-end'
        )}>
        <Text variant="meta">{dotted(SPEAKERS[speaker], timed && formatSeconds(atSec))}</Text>
        <View
          className={cn(
            'max-w-full rounded-lg px-3 py-2',
            isCaller ? 'bg-muted' : 'bg-primary/10'
          )}>
          <Text selectable>{text}</Text>
        </View>
      </View>
    )
  })
}
