import { CampaignList } from '@/components/campaigns/campaign-list'
import { ConversationList } from '@/components/inbox/conversation-list'
import { AddButton } from '@/components/ui/add-button'
import { SegmentedTab } from '@/components/ui/segmented-tab'

export default function InboxTab() {
  return (
    <SegmentedTab
      title="Inbox"
      segments={[
        {
          value: 'conversations',
          label: 'Conversations',
          content: <ConversationList />,
          aside: <AddButton label="New message" href="/conversations/new" />,
        },
        {
          value: 'campaigns',
          label: 'Campaigns',
          content: <CampaignList />,
          aside: <AddButton label="New campaign" href="/campaigns/new" />,
        },
      ]}
    />
  )
}
