import { MINUTE_MS } from '@crm/core/time'
import { randomUUID } from 'expo-crypto'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { Screen } from '@/components/ui/screen'
import { Loaded } from '@/components/ui/states'
import { useCampaignQuery } from '@/store/api/campaigns'
import { CampaignEditor } from './campaign-editor'
import { CampaignResults } from './campaign-results'
import { ScheduledCampaign } from './scheduled-campaign'

export function CampaignScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useCampaignQuery(id, { pollingInterval: MINUTE_MS })
  const campaign = query.currentData
  if (!campaign) {
    return (
      <Screen title="Campaign">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    )
  }
  if (campaign.startedAt) return <CampaignResults campaign={campaign} />
  if (campaign.status === 'scheduled' || campaign.status === 'cancelled') {
    return <ScheduledCampaign campaign={campaign} />
  }
  return <CampaignEditor key={id} id={id} campaign={campaign} />
}

export function NewCampaignScreen() {
  const [id] = useState(randomUUID)
  return (
    <CampaignEditor
      id={id}
      onSent={() => {
        router.replace(`/campaigns/${id}`)
      }}
    />
  )
}
