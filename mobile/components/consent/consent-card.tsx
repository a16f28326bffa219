import { Card } from '@/components/ui/card'
import { Loaded } from '@/components/ui/states'
import { useContactConsentQuery } from '@/store/api/consent'
import { ChannelConsentRow } from './channel-consent-row'

/** Each of a contact's addresses: whether it may be written to, and how that came about. */
export function ConsentCard({ contactId }: { contactId: string }) {
  const consent = useContactConsentQuery(contactId)
  if (consent.data?.channels.length === 0) return null
  return (
    <Card title="Consent">
      <Loaded query={consent}>
        {({ channels }) =>
          channels.map((state) => (
            <ChannelConsentRow key={state.channel} contactId={contactId} state={state} />
          ))
        }
      </Loaded>
    </Card>
  )
}
