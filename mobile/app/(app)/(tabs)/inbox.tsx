import { CampaignList, NewCampaignButton } from '@/components/campaigns/campaign-list'
import { SegmentedTab } from '@/components/ui/segmented-tab'

export default function InboxTab() {
  return (
    <SegmentedTab
      title="Inbox"
      segments={[
        { value: 'conversations', label: 'Conversations', content: null },
        {
          value: 'campaigns',
          label: 'Campaigns',
          content: <CampaignList />,
          aside: <NewCampaignButton />,
        },
      ]}
    />
  )
}
