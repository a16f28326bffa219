import type { MessageChannel } from '@crm/core/shapes/common'
import type { Contact } from '@crm/core/shapes/contact'
import { openURL } from 'expo-linking'
import { router } from 'expo-router'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import FilePlus from 'lucide-react-native/icons/file-plus'
import Handshake from 'lucide-react-native/icons/handshake'
import Inbox from 'lucide-react-native/icons/inbox'
import Mail from 'lucide-react-native/icons/mail'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'
import Reply from 'lucide-react-native/icons/reply'
import Smartphone from 'lucide-react-native/icons/smartphone'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import { useState } from 'react'
import { View } from 'react-native'
import { useCallNow } from '@/components/follow-ups/use-call-now'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { Menu } from '@/components/ui/menu'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'

export function ReachActions({ contact }: { contact: Contact }) {
  const { id, phone, email } = contact
  const [channel, setChannel] = useState<MessageChannel>()
  const callNow = useCallNow()
  const choose = (act: () => unknown) => () => {
    setChannel(undefined)
    act()
  }
  const ownApp = channel === 'sms' ? `sms:${phone ?? ''}` : `mailto:${email ?? ''}`
  return (
    <View className="flex-row gap-2">
      <Button
        title="Call"
        icon={Phone}
        className="flex-1 px-2"
        disabled={!phone}
        onPress={() => callNow(contact)}
      />
      <Button
        title="Text"
        icon={MessageSquare}
        variant="outline"
        className="flex-1 px-2"
        disabled={!phone}
        onPress={() => {
          setChannel('sms')
        }}
      />
      <Button
        title="E-mail"
        icon={Mail}
        variant="outline"
        className="flex-1 px-2"
        disabled={!email}
        onPress={() => {
          setChannel('email')
        }}
      />
      {channel && (
        <Dialog
          open
          title={channel === 'sms' ? 'Send a text' : 'Send an e-mail'}
          onClose={() => {
            setChannel(undefined)
          }}>
          <Menu
            items={[
              {
                icon: Inbox,
                title: 'From the business',
                detail: 'Kept in the inbox, where the team sees replies',
                onPress: choose(() => {
                  router.push(`/conversations/new?contactId=${id}&channel=${channel}`)
                }),
              },
              {
                icon: Smartphone,
                title: 'From this device',
                detail: 'Opens your own app, and is not kept here',
                onPress: choose(() => attempt(openURL(ownApp))),
              },
            ]}
          />
        </Dialog>
      )}
    </View>
  )
}

export function AddActions({ contactId, onAddNote }: { contactId: string; onAddNote: () => void }) {
  const open = (list: string) => () => {
    router.push(`/${list}/new?contactId=${contactId}`)
  }
  const actions = [
    { icon: StickyNote, title: 'Note', label: 'Add a note', onPress: onAddNote },
    { icon: Handshake, title: 'Deal', label: 'Add a deal', onPress: open('deals') },
    { icon: Reply, title: 'Follow-up', label: 'Schedule a follow-up', onPress: open('follow-ups') },
    {
      icon: CalendarPlus,
      title: 'Book',
      label: 'Book an appointment',
      onPress: open('appointments'),
    },
    { icon: FilePlus, title: 'Estimate', label: 'Write an estimate', onPress: open('estimates') },
  ]
  return (
    <Card className="flex-row gap-0 overflow-hidden p-0">
      {actions.map(({ icon, title, label, onPress }) => (
        <Card
          key={title}
          aria-label={label}
          onPress={onPress}
          className="flex-1 items-center gap-1 rounded-none border-0 px-0 py-3">
          <Icon as={icon} color="primary" />
          <Text variant="meta" className="text-center font-medium text-foreground">
            {title}
          </Text>
        </Card>
      ))}
    </Card>
  )
}
