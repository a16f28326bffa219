import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import type { Option } from './field'
import { TabScreen } from './screen'
import { SegmentedControl } from './segmented-control'

interface Segment extends Option<string> {
  content: ReactNode
  aside?: ReactNode
}

/** A tab whose segment is the route's `view` parameter, so that a link can open either. */
export function SegmentedTab({
  title,
  segments,
}: {
  title: string
  segments: readonly [Segment, ...Segment[]]
}) {
  const router = useRouter()
  const { view } = useLocalSearchParams<{ view?: string }>()
  const current = segments.find(({ value }) => value === view) ?? segments[0]
  return (
    <TabScreen
      title={title}
      aside={current.aside}
      scroll={false}
      toolbar={
        <SegmentedControl
          label={title}
          options={segments}
          value={current.value}
          onChange={(next) => {
            router.setParams({ view: next })
          }}
        />
      }>
      {current.content}
    </TabScreen>
  )
}
