import MessageSquare from 'lucide-react-native/icons/message-square'
import { FlatList, View } from 'react-native'
import { SectionHeading } from '@/components/ui/card'
import { itemsOf } from '@/components/ui/paged-list'
import { Spinner } from '@/components/ui/spinner'
import { EmptyState, Loaded } from '@/components/ui/states'
import { useBusinessTime } from '@/lib/use-business-time'
import { useThreadMessagesInfiniteQuery } from '@/store/api/inbox'
import { ThreadMessage } from './thread-message'

export function ThreadMessages({ conversationId }: { conversationId: string }) {
  const query = useThreadMessagesInfiniteQuery({ conversationId })
  const { day } = useBusinessTime()
  const newestFirst = itemsOf(query).filter(({ status }) => status !== 'draft')
  const days = newestFirst.map(({ sentAt, createdAt }) => day(sentAt ?? createdAt))
  if (newestFirst.length === 0) {
    return (
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={MessageSquare}
            title="Nothing here yet"
            message="Write the first message below."
          />
        )}
      </Loaded>
    )
  }
  return (
    <FlatList
      inverted
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View className="gap-2 px-4 pb-3">
          {days[index] !== days[index + 1] && (
            <SectionHeading className="text-center">{days[index] ?? ''}</SectionHeading>
          )}
          <ThreadMessage message={item} />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage()
      }}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
    />
  )
}
