import { formatMoney } from '@crm/core/money'
import { router, useLocalSearchParams } from 'expo-router'
import FileText from 'lucide-react-native/icons/file-text'
import { View } from 'react-native'
import { AddButton } from '@/components/ui/add-button'
import { itemsOf, PagedList } from '@/components/ui/paged-list'
import { RowCard } from '@/components/ui/row-card'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useBusinessTime } from '@/lib/use-business-time'
import { useDocumentsInfiniteQuery, type DocumentTable } from '@/store/api/documents'
import { usePendingItems } from '@/store/use-edits'
import { badgeOf, customerOf, NOUNS, timingOf } from './document-words'

const VIEWS = [
  { value: 'estimates', label: 'Estimates' },
  { value: 'invoices', label: 'Invoices' },
] as const

const WHEN_EMPTY = {
  estimates: 'Price a job, and send it as a link that the customer can accept.',
  invoices: 'Convert an estimate in one tap, or write an invoice from scratch.',
}

export function DocumentsScreen() {
  const table = useLocalSearchParams().view === 'invoices' ? 'invoices' : 'estimates'
  return (
    <Screen
      title="Estimates and invoices"
      scroll={false}
      aside={<AddButton label={`New ${NOUNS[table]}`} href={`/${table}/new`} />}>
      <View className="px-4 pb-3">
        <SegmentedControl
          label="Estimates and invoices"
          options={VIEWS}
          value={table}
          onChange={(view) => {
            router.setParams({ view })
          }}
        />
      </View>
      <DocumentList key={table} table={table} />
    </Screen>
  )
}

function DocumentList({ table }: { table: DocumentTable }) {
  const { when } = useBusinessTime()
  const query = useDocumentsInfiniteQuery({ table })
  const documents = usePendingItems('estimates', itemsOf(query), () => table === 'estimates')
  const open = (path: string) => () => {
    router.push(`/${table}/${path}`)
  }
  return (
    <PagedList
      query={query}
      items={documents}
      renderItem={(document) => (
        <RowCard
          title={customerOf(document)}
          body={`${formatMoney(document.totalCents)} · ${document.items[0]?.description ?? ''}`}
          meta={`${document.number} · ${timingOf(document, when)}`}
          badge={badgeOf(document)}
          onPress={open(document.id)}
        />
      )}
      empty={{
        icon: FileText,
        title: `No ${table} yet`,
        message: WHEN_EMPTY[table],
        action: { title: `Write an ${NOUNS[table]}`, onPress: open('new') },
      }}
    />
  )
}
