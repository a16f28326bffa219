import { GoogleCard } from '@/components/calendar/google-card'
import { StripeCard } from '@/components/documents/stripe-card'
import { Screen } from '@/components/ui/screen'
import { useAccount } from '@/lib/use-account'
import { OwnerOnly } from './owner-only'

export function ConnectionsSettings() {
  return (
    <Screen title="Connections">
      {useAccount().isOwner ? <ConnectionCards /> : <OwnerOnly />}
    </Screen>
  )
}

export function ConnectionCards() {
  return (
    <>
      <GoogleCard />
      <StripeCard />
    </>
  )
}
