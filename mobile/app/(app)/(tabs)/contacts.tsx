import { SegmentedTab } from '@/components/ui/segmented-tab'

export default function ContactsTab() {
  return (
    <SegmentedTab
      title="Contacts"
      segments={[
        { value: 'contacts', label: 'Contacts', content: null },
        { value: 'pipeline', label: 'Pipeline', content: null },
      ]}
    />
  )
}
