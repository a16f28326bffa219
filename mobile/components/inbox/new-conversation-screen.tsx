import type { Contact } from '@crm/core/shapes/contact'
import { NewConversation } from '@crm/core/shapes/conversation'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import Mail from 'lucide-react-native/icons/mail'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { useEffect, useState } from 'react'
import { ContactField } from '@/components/contacts/contact-field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { LoadedScreen } from '@/components/ui/states'
import { StatusStrip } from '@/components/ui/status-strip'
import { useOpenConversationMutation } from '@/store/api/inbox'

/** With a contact and a channel in its address, it goes straight to their conversation. */
export function NewConversationScreen() {
  const wanted = NewConversation.safeParse(useLocalSearchParams()).data
  return wanted ? <Opening {...wanted} /> : <ChooseContact />
}

function ChooseContact() {
  const [contact, setContact] = useState<Contact>()
  return (
    <Screen title="New message">
      <Card>
        <ContactField label="To" value={contact} onChange={setContact} />
        {contact?.phone && (
          <Button
            title="Write a text"
            icon={MessageSquare}

            onPress={() => router.setParams({ contactId: contact.id, channel: 'sms' })}
          />
        )}
        {contact?.email && (
          <Button
            title="Write an e-mail"
            variant="outline"
            icon={Mail}

            onPress={() => router.setParams({ contactId: contact.id, channel: 'email' })}
          />
        )}
        {contact && !contact.phone && !contact.email && (
          <StatusStrip
            tone="warning"
            text="They have no phone number or e-mail address."
            action={{
              title: 'Add one',
              onPress: () => router.replace(`/contacts/${contact.id}/edit`),
            }}
          />
        )}
      </Card>
      <Button
        variant="link"
        title="Add a new contact"
        onPress={() => router.replace('/contacts/new')}
      />
    </Screen>
  )
}

function Opening({ contactId, channel }: NewConversation) {
  const [open, { data, error, isLoading }] = useOpenConversationMutation()
  useEffect(() => {
    void open({ contactId, channel })
  }, [open, contactId, channel])
  const query = { data, error, isFetching: isLoading, refetch: () => open({ contactId, channel }) }
  return (
    <LoadedScreen title="New message" query={query}>
      {({ id }) => <Redirect href={`/conversations/${id}`} />}
    </LoadedScreen>
  )
}
