import { RECENT_CAMPAIGN_DAYS, type AudienceCount } from '@crm/core/shapes/campaign'
import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chips } from '@/components/ui/chips'
import { Select } from '@/components/ui/select'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { messageOf } from '@/lib/api-error'
import { useAudienceTagsQuery, type AudienceFilters } from '@/store/api/campaigns'
import { formatCount, people } from './campaign-words'
import { LeftOutDialog } from './left-out-dialog'
import type { Draft } from './use-draft'

const AUDIENCES = [
  { value: 'all', label: 'All' },
  { value: 'leads', label: 'Leads' },
  { value: 'customers', label: 'Customers' },
  { value: 'tag', label: 'Tag…' },
] as const

interface AudienceCardProps {
  draft: Draft
  filters: AudienceFilters
  count: { currentData?: AudienceCount; error?: unknown; refetch: () => unknown }
  isPart: boolean
  tagError?: string
}

export function AudienceCard({ draft, filters, count, isPart, tagError }: AudienceCardProps) {
  const { audience, skipRecent } = draft.values
  const [isExplaining, setIsExplaining] = useState(false)
  const counts = count.currentData
  const leftOut = counts ? leftOutTotal(counts) : 0
  const needsTag = audience.type === 'tag' && !audience.tag
  const action = count.error
    ? { title: 'Try again', onPress: count.refetch }
    : leftOut > 0 || counts?.recent
      ? {
          title: leftOut > 0 ? 'See why' : 'See who',
          onPress: () => {
            setIsExplaining(true)
          },
        }
      : counts?.recipients === 0 &&
        !needsTag && {
          title: 'Import a list',
          onPress: () => {
            router.push('/contacts/import')
          },
        }

  return (
    <Card title="Who gets it" className="pb-1.5">
      {isPart ? (
        <Text tone="muted">One part of a split campaign. Nobody here is in another part.</Text>
      ) : (
        <Chips
          label="Who gets it"
          options={AUDIENCES}
          value={audience.type}
          onChange={(type) => {
            draft.change({ audience: { ...audience, type } })
          }}
        />
      )}
      {audience.type === 'tag' && !isPart && <TagChoice draft={draft} error={tagError} />}
      <View className="-mt-2 min-h-11 flex-row items-center gap-2">
        <Text aria-live="polite" tone={counts ? undefined : 'muted'} className="flex-1">
          {counts ? (
            <>
              <Text className="font-semibold">{people(counts.recipients)}</Text>
              {leftOut > 0 && ` · ${formatCount(leftOut)} left out`}
            </>
          ) : count.error ? (
            messageOf(count.error)
          ) : (
            'Counting…'
          )}
        </Text>
        {action && <Button variant="link" {...action} />}
      </View>
      {(skipRecent === true || (counts && counts.recent > 0)) && (
        <Switch
          label="Skip recent recipients"
          hint={`${people(counts?.recent ?? 0)} had a campaign in the last ${RECENT_CAMPAIGN_DAYS} days`}
          className="-mt-3 pb-2"
          value={skipRecent}
          onChange={(value) => {
            draft.change({ skipRecent: value })
          }}
        />
      )}
      {isExplaining && counts && (
        <LeftOutDialog
          filters={filters}
          count={counts}
          onClose={() => {
            setIsExplaining(false)
          }}
        />
      )}
    </Card>
  )
}

function leftOutTotal({ leftOut }: AudienceCount): number {
  return Object.values(leftOut).reduce((sum, count) => sum + count, 0)
}

function TagChoice({ draft, error }: { draft: Draft; error?: string }) {
  const tags = useAudienceTagsQuery().data?.items
  const chosen = draft.values.audience.tag
  return (
    <Select
      hideLabel
      label="Tag"
      placeholder={chosen ?? 'Choose a tag'}
      hint={
        tags?.length === 0
          ? 'No contact has a tag yet. You can add one as you import a list.'
          : undefined
      }
      error={error}
      value={chosen}
      options={(tags ?? []).map(({ tag, count }) => ({
        value: tag,
        label: `${tag} (${formatCount(count)})`,
      }))}
      onChange={(tag) => {
        draft.change({ audience: { type: 'tag', tag } })
      }}
    />
  )
}
