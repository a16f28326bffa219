import {
  LEFT_OUT_CAUSES,
  RECENT_CAMPAIGN_DAYS,
  type AudienceCount,
  type LeftOutCause,
} from '@crm/core/shapes/campaign'
import { router } from 'expo-router'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Menu } from '@/components/ui/menu'
import { itemsOf } from '@/components/ui/paged-list'
import { Loaded } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useAccount } from '@/lib/use-account'
import { useLeftOutInfiniteQuery, type AudienceFilters } from '@/store/api/campaigns'
import { formatAddress, labelOf, people } from './campaign-words'

interface LeftOutDialogProps {
  filters: AudienceFilters
  count: AudienceCount
  onClose: () => void
}

export function LeftOutDialog({ filters, count, onClose }: LeftOutDialogProps) {
  const [opened, setOpened] = useState<LeftOutCause>()
  const titles = titlesFor(filters.channel === 'sms' ? 'number' : 'e-mail address')
  const sizes = { ...count.leftOut, recent_campaign: count.recent }
  if (opened) {
    const back = (
      <Button
        title="Back"
        variant="outline"
        onPress={() => {
          setOpened(undefined)
        }}
      />
    )
    return (
      <Dialog open title={titles[opened]} onClose={onClose} footer={back}>
        <LeftOutPeople filters={filters} cause={opened} onLeave={onClose} />
      </Dialog>
    )
  }
  const items = LEFT_OUT_CAUSES.filter((cause) => sizes[cause] > 0).map((cause) => ({
    title: titles[cause],
    detail:
      people(sizes[cause]) +
      (cause === 'recent_campaign' && !filters.skipRecent ? ', not left out' : ''),
    onPress: () => {
      setOpened(cause)
    },
  }))
  return (
    <Dialog open title="Who is left out" onClose={onClose}>
      <Menu items={items} />
      <Text variant="meta">Anyone who opts out before their turn is left out too.</Text>
    </Dialog>
  )
}

function LeftOutPeople(props: {
  filters: AudienceFilters
  cause: LeftOutCause
  onLeave: () => void
}) {
  const { country } = useAccount().business
  const query = useLeftOutInfiniteQuery({ ...props.filters, cause: props.cause })
  const items = itemsOf(query).map((person) => ({
    key: person.id,
    title: labelOf(person),
    detail: person.firstName && person.address ? formatAddress(person.address, country) : undefined,
    onPress: () => {
      props.onLeave()
      router.push(`/contacts/${person.id}`)
    },
  }))
  return (
    <Loaded query={query}>
      {() => (
        <>
          <Menu items={items} />
          {query.hasNextPage && (
            <Button
              title="Show more"
              variant="link"
              loading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </Loaded>
  )
}

function titlesFor(address: string): Record<LeftOutCause, string> {
  return {
    no_address: `No ${address} on file`,
    opted_out: 'Opted out',
    dead_address: `Their ${address} does not work`,
    spam_caller: 'Only ever a spam caller',
    shared_address: `Shared ${address}, counted once`,
    recent_campaign: `Had a campaign in the last ${RECENT_CAMPAIGN_DAYS} days`,
  }
}
