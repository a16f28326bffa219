import type { StripeConnection } from '@crm/core/shapes/document'
import { Badge, type Status } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Loaded } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { openInBrowser } from '@/lib/open-in-browser'
import { useAccount } from '@/lib/use-account'
import { useConnectStripeMutation, useStripeConnectionQuery } from '@/store/api/documents'

const STATES: Record<StripeConnection['status'], Status & { text: string; action?: string }> = {
  not_set_up: {
    label: 'Not set up',
    text: 'Whoever runs this server has to add its Stripe keys first.',
  },
  not_connected: {
    label: 'Not connected',
    text: 'Let customers pay your invoices online. The money goes to your own Stripe account.',
    action: 'Connect Stripe',
  },
  unfinished: {
    label: 'Unfinished',
    tone: 'warning',
    text: 'Stripe needs more details, or time to check them.',
    action: 'Finish setting up',
  },
  connected: {
    label: 'Connected',
    tone: 'success',
    text: 'Each invoice that you send carries a payment link.',
  },
}

export function StripeCard() {
  const { isOwner } = useAccount()
  const connection = useStripeConnectionQuery(undefined, { refetchOnMountOrArgChange: true })
  const [connect, { isLoading }] = useConnectStripeMutation()
  const state = connection.data && STATES[connection.data.status]
  // Stripe does not support its sign-in inside a web view.
  const beginOnboarding = async () => {
    await openInBrowser((await connect().unwrap()).url)
  }
  return (
    <Card title="Stripe" aside={state && <Badge {...state} />}>
      <Loaded query={connection}>{() => <Text tone="muted">{state?.text}</Text>}</Loaded>
      {isOwner && state?.action && (
        <Button
          title={state.action}
          variant="outline"
          loading={isLoading}
          onPress={() => attempt(beginOnboarding())}
        />
      )}
    </Card>
  )
}
