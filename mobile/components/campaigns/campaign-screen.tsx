import { Tag } from '@crm/core/shapes/contact'
import { MINUTE_MS } from '@crm/core/time'
import { randomUUID } from 'expo-crypto'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { Screen } from '@/components/ui/screen'
import { Loaded } from '@/components/ui/states'
import { useCampaignQuery } from '@/store/api/campaigns'
import { useAppSelector } from '@/store/hooks'
import { selectKeptDraft } from '@/store/select-edits'
import { CampaignEditor } from './campaign-editor'
import { CampaignResults } from './campaign-results'
import { ScheduledCampaign } from './scheduled-campaign'

export function CampaignScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <OneCampaign key={id} id={id} />
}

export function NewCampaignScreen() {
  const [id] = useState(randomUUID)
  const { tag } = useLocalSearchParams<{ tag?: string }>()
  return (
    <CampaignEditor
      id={id}
      tag={Tag.safeParse(tag).data}
      onSent={() => {
        router.replace(`/campaigns/${id}`)
      }}
    />
  )
}

function OneCampaign({ id }: { id: string }) {
  const [wasKept] = useState(useAppSelector((state) => selectKeptDraft(state, id) !== undefined))
  const query = useCampaignQuery(id, { pollingInterval: MINUTE_MS })
  const campaign = query.currentData
  if (!campaign && !wasKept) {
    return (
      <Screen title="Campaign">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    )
  }
  if (campaign?.startedAt) return <CampaignResults campaign={campaign} />
  if (campaign?.status === 'scheduled' || campaign?.status === 'cancelled') {
    return <ScheduledCampaign campaign={campaign} />
  }
  return <CampaignEditor id={id} campaign={campaign} />
}
