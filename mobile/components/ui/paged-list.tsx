import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { messageOf } from '@/lib/api-error'
import { ListCell } from './list-cell'
import { SectionHeading } from './card'
import { Spinner } from './spinner'
import { EmptyState, Loaded, type EmptyStateProps } from './states'
import { StatusStrip } from './status-strip'

export interface PagedQuery<Item> {
  data?: { pages: readonly { items: readonly Item[] }[] }
  error?: unknown
  originalArgs?: unknown
  isFetching: boolean
  isFetchingNextPage: boolean
  hasNextPage: boolean
  fetchNextPage: () => unknown
  refetch: () => unknown
}

interface PagedListProps<Answered, Item> {
  query: PagedQuery<Answered>
  /** Replaces the query's own items, as when pending edits are laid over them. */
  items?: readonly Item[]
  renderItem: (item: Item) => ReactElement
  /** A heading appears wherever this changes from one item to the next. */
  headingOf?: (item: Item) => string
  header?: ReactElement
  empty: EmptyStateProps | ReactElement
}

export function itemsOf<Item>(query: Pick<PagedQuery<Item>, 'data'>): Item[] {
  return query.data?.pages.flatMap((page) => page.items) ?? []
}

export function PagedList<Answered extends { id: string }, Item extends Answered = Answered>({
  query,
  items = itemsOf(query) as Item[],
  renderItem,
  headingOf,
  header,
  empty,
}: PagedListProps<Answered, Item>) {
  const [refreshing, setRefreshing] = useState(false)
  const refresh = async () => {
    setRefreshing(true)
    await query.refetch()
    setRefreshing(false)
  }
  const list = useRef<FlashListRef<{ item: Item; heading?: string }>>(null)
  // A new search or filter starts at the top. A header holds its own filters, so that list stays put.
  const filters = header ? undefined : JSON.stringify(query.originalArgs)
  useEffect(() => {
    list.current?.scrollToTop()
  }, [filters])
  const headings = headingOf ? items.map(headingOf) : []
  const rows = items.map((item, index) => ({
    item,
    heading: headings[index] === headings[index - 1] ? undefined : headings[index],
  }))
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={rows}
      keyExtractor={(row) => row.item.id}
      renderItem={({ item: { item, heading } }) => (
        <View className="gap-2 px-4 pb-2">
          {heading ? <SectionHeading>{heading}</SectionHeading> : null}
          {renderItem(item)}
        </View>
      )}
      // New rows arrive at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      onEndReachedThreshold={1}
      onEndReached={() => {
        // A failure changes the footer, which reaches the end again: only "Try again" repeats it.
        if (query.hasNextPage && !query.isFetchingNextPage && !query.error) query.fetchNextPage()
      }}
      ListHeaderComponent={header && <View className="gap-3 px-4 pb-3">{header}</View>}
      ListEmptyComponent={
        <Loaded query={query}>{() => ('icon' in empty ? <EmptyState {...empty} /> : empty)}</Loaded>
      }
      ListFooterComponent={
        <View className="px-4 pb-6 pt-2">
          {query.isFetchingNextPage && <Spinner />}
          {items.length > 0 && query.error !== undefined && !query.isFetching && (
            <StatusStrip
              tone="warning"
              text={messageOf(query.error)}
              action={{
                title: 'Try again',
                onPress: query.hasNextPage ? query.fetchNextPage : query.refetch,
              }}
            />
          )}
        </View>
      }
    />
  )
}
