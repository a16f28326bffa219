import { ContactList, ContactTools } from '@/components/contacts/contact-list'
import { Pipeline } from '@/components/shell/deferred'
import { AddButton } from '@/components/ui/add-button'
import { SegmentedTab } from '@/components/ui/segmented-tab'

export default function ContactsTab() {
  return (
    <SegmentedTab
      title="Contacts"
      segments={[
        {
          value: 'contacts',
          label: 'Contacts',
          content: <ContactList />,
          aside: <ContactTools />,
        },
        {
          value: 'pipeline',
          label: 'Pipeline',
          content: <Pipeline />,
          aside: <AddButton label="New deal" href="/deals/new" />,
        },
      ]}
    />
  )
}
