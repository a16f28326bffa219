import { formatMoneyBriefly } from '@crm/core/money'
import { router } from 'expo-router'
import Handshake from 'lucide-react-native/icons/handshake'
import { itemsOf } from '@/components/ui/paged-list'
import { RowCard } from '@/components/ui/row-card'
import { useDealsInfiniteQuery } from '@/store/api/deals'
import { PENDING_BADGE, usePendingItems } from '@/store/use-edits'
import { STAGE_STATUS } from './stages'

export function ContactDeals({ contactId }: { contactId: string }) {
  const query = useDealsInfiniteQuery({ contactId })
  const deals = usePendingItems('deals', itemsOf(query), (deal) => deal.contactId === contactId)
  return deals.map(({ id, title, valueCents, stage, pending }) => (
    <RowCard
      key={id}
      icon={Handshake}
      title={title}
      body={formatMoneyBriefly(valueCents)}
      badge={pending ? PENDING_BADGE : STAGE_STATUS[stage]}
      onPress={() => {
        router.push(`/deals/${id}`)
      }}
    />
  ))
}
