import type { Call } from '@crm/core/shapes/call'
import { CallOutcome } from '@crm/core/shapes/findings'
import { router, useLocalSearchParams } from 'expo-router'
import Phone from 'lucide-react-native/icons/phone'
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming'
import PhoneMissed from 'lucide-react-native/icons/phone-missed'
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Chips } from '@/components/ui/chips'
import { PagedList } from '@/components/ui/paged-list'
import { RowCard } from '@/components/ui/row-card'
import { Text } from '@/components/ui/text'
import { useBusinessTime } from '@/lib/use-business-time'
import { dotted, formatSeconds } from '@/lib/words'
import { useCallsInfiniteQuery } from '@/store/api/calls'
import { callerOf, callStatus, handlerOf } from './call-words'
import { useTestCall } from './use-test-call'

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'booked', label: 'Booked' },
  { value: 'wants_quote', label: 'Quotes' },
  { value: 'missed', label: 'Missed' },
]

export function CallList() {
  const outcome = CallOutcome.safeParse(useLocalSearchParams().outcome).data
  const calls = useCallsInfiniteQuery({ outcome })
  const { day } = useBusinessTime()
  const testCall = useTestCall()
  return (
    <PagedList
      query={calls}
      header={
        <Chips
          label="Show"
          options={FILTERS}
          value={outcome ?? 'all'}
          onChange={(next) => {
            router.setParams({ outcome: next })
          }}
        />
      }
      headingOf={(call) => day(call.startedAt)}
      renderItem={(call) => <CallRow call={call} />}
      empty={
        outcome
          ? { icon: Phone, title: 'None of these', message: 'No call has ended this way.' }
          : {
              icon: Phone,
              title: 'No calls yet',
              message: 'Each call appears here with its recording and summary.',
              action: testCall,
            }
      }
    />
  )
}

function CallRow({ call }: { call: Call }) {
  const { time } = useBusinessTime()
  const incomingIcon =
    call.outcome === 'missed' && call.status !== 'live' ? PhoneMissed : PhoneIncoming
  return (
    <RowCard
      icon={call.direction === 'in' ? incomingIcon : PhoneOutgoing}
      title={callerOf(call)}
      badge={callStatus(call)}
      body={call.status === 'processing' ? 'Writing the summary…' : call.summary}
      meta={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
          <Text variant="meta">
            {dotted(
              call.direction === 'in' ? 'Incoming' : 'Outgoing',
              time(call.startedAt),
              call.durationSec > 0 && formatSeconds(call.durationSec)
            )}
          </Text>
          <Badge label={handlerOf(call)} />
          {call.urgent && <Badge label="Urgent" tone="destructive" />}
          {call.status === 'failed' && <Badge label="No summary" tone="warning" />}
        </View>
      }
      onPress={() => {
        router.push(`/calls/${call.id}`)
      }}
    />
  )
}
