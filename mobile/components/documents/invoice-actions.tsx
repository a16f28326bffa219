import type { Invoice } from '@crm/core/shapes/document'
import { setStringAsync } from 'expo-clipboard'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { StatusStrip } from '@/components/ui/status-strip'
import { attempt } from '@/lib/attempt'
import { useInvoiceActionMutation } from '@/store/api/documents'

export function MissingLinkStrip({ invoice: { id, paymentLinkProblem } }: { invoice: Invoice }) {
  const [act, { isLoading }] = useInvoiceActionMutation()
  const onPress = () => attempt(act({ id, action: 'payment-link' }), 'The payment link is ready')
  if (isLoading) return <StatusStrip text="Asking Stripe for the payment link…" />
  return (
    <StatusStrip
      tone="warning"
      text={`No payment link yet. ${paymentLinkProblem ?? ''}`}
      action={{ title: 'Try again', onPress }}
    />
  )
}

/** It asks the server, since a link saved on this device may since have been replaced. */
export function CopyLinkButton({ id }: { id: string }) {
  const [act, { isLoading }] = useInvoiceActionMutation()
  const copy = async () => {
    const { paymentLinkUrl } = await act({ id, action: 'payment-link' }).unwrap()
    if (!paymentLinkUrl || !(await setStringAsync(paymentLinkUrl))) {
      throw new Error('The link could not be copied.')
    }
  }
  return (
    <Button
      title="Copy payment link"
      className="grow"
      loading={isLoading}
      onPress={() => attempt(copy(), 'Payment link copied')}
    />
  )
}

export function VoidButton({ invoice: { id, number } }: { invoice: Invoice }) {
  const [act, { isLoading }] = useInvoiceActionMutation()
  const ask = async () => {
    const question = {
      title: `Void ${number}?`,
      message: 'It can no longer be paid or edited. This cannot be undone.',
      confirmLabel: 'Void',
      destructive: true,
    }
    if (await confirm(question)) await attempt(act({ id, action: 'void' }))
  }
  return <Button title="Void the invoice" variant="destructive" loading={isLoading} onPress={ask} />
}
