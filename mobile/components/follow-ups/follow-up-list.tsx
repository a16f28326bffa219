import { router } from 'expo-router'
import Reply from 'lucide-react-native/icons/reply'
import { useState, type ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { itemsOf, PagedList, type PagedQuery } from '@/components/ui/paged-list'
import { useBusinessTime } from '@/lib/use-business-time'
import { useFollowUpsInfiniteQuery, useTasksInfiniteQuery } from '@/store/api/follow-ups'
import { FollowUpRow } from './follow-up-row'
import { TaskRow } from './task-row'

const FIRST_TASKS = 10
const FIRST_COMING_UP = 5
const MORE_AT_A_TIME = 25

interface Row {
  id: string
  heading: string
  element: ReactElement
}

export function FollowUpList() {
  const { day } = useBusinessTime()
  const tasks = useTasksInfiniteQuery({})
  const comingUp = useFollowUpsInfiniteQuery({ view: 'coming_up' })
  const ended = useFollowUpsInfiniteQuery({ view: 'ended' })
  const queries = [tasks, comingUp, ended]
  const rows: Row[] = [
    ...useSection('Needs you', tasks, FIRST_TASKS, (task, index) => (
      <TaskRow task={task} isFirst={index === 0} />
    )),
    ...useSection('Coming up', comingUp, FIRST_COMING_UP, (followUp) => (
      <FollowUpRow followUp={followUp} />
    )),
    ...itemsOf(ended).map((followUp) => ({
      id: `ended ${followUp.id}`,
      heading: day(followUp.runsAt),
      element: <FollowUpRow followUp={followUp} />,
    })),
  ]
  const query: PagedQuery<{ id: string }> = {
    ...ended,
    data: queries.every(({ data }) => data) ? ended.data : undefined,
    error: queries.find(({ error }) => error)?.error,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  }
  return (
    <PagedList
      query={query}
      items={rows}
      headingOf={({ heading }) => heading}
      renderItem={({ element }) => element}
      empty={{
        icon: Reply,
        title: 'Nothing to follow up',
        message: 'After each call, the text, e-mail or call-back that follows it appears here.',
        action: {
          title: 'Schedule a follow-up',
          onPress: () => {
            router.push('/follow-ups/new')
          },
        },
      }}
    />
  )
}

/** Starts short, so that a month of reminders does not bury what happened today. */
function useSection<Item extends { id: string }>(
  heading: string,
  query: PagedQuery<Item>,
  firstCount: number,
  render: (item: Item, index: number) => ReactElement
): Row[] {
  const [count, setCount] = useState(firstCount)
  const items = itemsOf(query)
  const rows = items
    .slice(0, count)
    .map((item, index) => ({ id: item.id, heading, element: render(item, index) }))
  if (items.length <= count && !query.hasNextPage) return rows
  const showMore = () => {
    setCount(count + MORE_AT_A_TIME)
    if (items.length < count + MORE_AT_A_TIME && query.hasNextPage) query.fetchNextPage()
  }
  const element = (
    <Button variant="link" title="Show more" aria-label={`${heading}: more`} onPress={showMore} />
  )
  return [...rows, { id: heading, heading, element }]
}
