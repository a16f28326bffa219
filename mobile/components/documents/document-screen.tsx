import { formatMoney } from '@crm/core/money'
import { awaitsPayment, isClosed } from '@crm/core/shapes/document'
import { lineCents } from '@crm/core/totals'
import { router, useLocalSearchParams } from 'expo-router'
import Eye from 'lucide-react-native/icons/eye'
import Pencil from 'lucide-react-native/icons/pencil'
import User from 'lucide-react-native/icons/user'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Menu } from '@/components/ui/menu'
import { Screen } from '@/components/ui/screen'
import { LoadedScreen } from '@/components/ui/states'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { useBusinessTime } from '@/lib/use-business-time'
import { capitalize } from '@/lib/words'
import {
  useConvertEstimateMutation,
  useDocument,
  type AnyDocument,
  type DocumentTable,
} from '@/store/api/documents'
import type { Pending } from '@/store/use-edits'
import { AmountRow } from './amount-row'
import { badgeOf, customerOf, NOUNS, timingOf } from './document-words'
import { CopyLinkButton, MissingLinkStrip, VoidButton } from './invoice-actions'
import { SendButton } from './send-button'

interface DetailProps {
  table: DocumentTable
  document: Pending<AnyDocument>
}

export function DocumentScreen({ table }: { table: DocumentTable }) {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <LoadedScreen title={capitalize(NOUNS[table])} query={useDocument({ table, id })}>
      {(document) => <Detail table={table} document={document} />}
    </LoadedScreen>
  )
}

function Detail({ table, document }: DetailProps) {
  const { id, number, pending } = document
  const invoice = 'dueDate' in document ? document : undefined
  const isOpen = !isClosed(document)
  const footer = (isOpen || !invoice) && (
    <View className="flex-row flex-wrap gap-2">
      {isOpen && <SendButton table={table} document={document} disabled={pending} />}
      {invoice ? (
        invoice.paymentLinkUrl && <CopyLinkButton id={id} />
      ) : (
        <ConvertButton {...document} />
      )}
    </View>
  )
  return (
    <Screen title={number} aside={<Badge {...badgeOf(document)} />} footer={footer}>
      {pending && (
        <StatusStrip
          tone="warning"
          text="Saved on this device. It can be sent once you reconnect."
        />
      )}
      {invoice && awaitsPayment(invoice) && !invoice.paymentLinkUrl && (
        <MissingLinkStrip invoice={invoice} />
      )}
      <Summary document={document} />
      <Links table={table} document={document} />
      {invoice && isOpen && <VoidButton invoice={invoice} />}
    </Screen>
  )
}

function Summary({ document }: { document: AnyDocument }) {
  const { when } = useBusinessTime()
  return (
    <Card>
      <View>
        <Text variant="heading">{customerOf(document)}</Text>
        <Text tone="muted">{timingOf(document, when)}</Text>
      </View>
      <View className="gap-2 border-y border-border py-3">
        {document.items.map((item, index) => (
          <AmountRow
            key={index}
            label={item.description}
            detail={`${item.qty} × ${formatMoney(item.unitPriceCents)}`}
            cents={lineCents(item)}
          />
        ))}
      </View>
      <View className="gap-1">
        <AmountRow label="Subtotal" cents={document.subtotalCents} />
        <AmountRow label={`Tax (${document.taxRatePct}%)`} cents={document.taxCents} />
        <AmountRow label="Total" cents={document.totalCents} variant="heading" />
      </View>
      {document.notes ? <Text tone="muted">{document.notes}</Text> : null}
    </Card>
  )
}

function Links({ table, document }: DetailProps) {
  const { id, contactId, pending } = document
  const open = (path: string) => () => {
    router.push(path)
  }
  const items = [
    !isClosed(document) && { icon: Pencil, title: 'Edit', onPress: open(`/${table}/${id}/edit`) },
    !pending && { icon: Eye, title: 'Preview and PDF', onPress: open(`/${table}/${id}/preview`) },
    contactId !== null && {
      icon: User,
      title: 'Open the contact',
      onPress: open(`/contacts/${contactId}`),
    },
  ]
  return <Menu items={items.filter((item) => item !== false)} />
}

function ConvertButton({ id, status, sentAt, pending }: Pending<AnyDocument>) {
  const [convert, { isLoading }] = useConvertEstimateMutation()
  const onPress = async () => {
    const invoice = await attempt(convert(id))
    if (invoice) router.push(`/invoices/${invoice.id}`)
  }
  return (
    <Button
      title="Convert to invoice"
      variant={sentAt ? 'primary' : 'outline'}
      className="grow"
      loading={isLoading}
      disabled={pending || status === 'converted'}
      onPress={onPress}
    />
  )
}
