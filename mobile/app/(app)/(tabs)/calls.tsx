import { SegmentedTab } from '@/components/ui/segmented-tab'

export default function CallsTab() {
  return (
    <SegmentedTab
      title="Calls"
      segments={[
        { value: 'calls', label: 'Calls', content: null },
        { value: 'follow-ups', label: 'Follow-ups', content: null },
      ]}
    />
  )
}
