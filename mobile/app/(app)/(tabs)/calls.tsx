import { CallList } from '@/components/calls/call-list'
import { FollowUpList } from '@/components/follow-ups/follow-up-list'
import { FollowUpTools } from '@/components/follow-ups/follow-up-tools'
import { SegmentedTab } from '@/components/ui/segmented-tab'

export default function CallsTab() {
  return (
    <SegmentedTab
      title="Calls"
      segments={[
        { value: 'calls', label: 'Calls', content: <CallList /> },
        {
          value: 'follow-ups',
          label: 'Follow-ups',
          content: <FollowUpList />,
          aside: <FollowUpTools />,
        },
      ]}
    />
  )
}
