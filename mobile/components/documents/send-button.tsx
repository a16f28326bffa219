import { formatPhone } from '@crm/core/phone'
import type { MessageChannel } from '@crm/core/shapes/common'
import Mail from 'lucide-react-native/icons/mail'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Menu } from '@/components/ui/menu'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { useAccount } from '@/lib/use-account'
import {
  useSendDocumentMutation,
  type AnyDocument,
  type DocumentTable,
} from '@/store/api/documents'
import { customerOf } from './document-words'

interface SendButtonProps {
  table: DocumentTable
  document: AnyDocument
  disabled: boolean
}

export function SendButton({ table, document, disabled }: SendButtonProps) {
  const { id, number, contact, sentAt } = document
  const { country } = useAccount().business
  const [open, setOpen] = useState(false)
  const [send, { isLoading }] = useSendDocumentMutation()
  const sendBy = (channel: MessageChannel) => () => {
    setOpen(false)
    void attempt(send({ table, id, channel }), `${number} is on its way`)
  }
  const phone = contact?.phone && formatPhone(contact.phone, country)
  const ways = [
    { title: 'By text', icon: MessageSquare, detail: phone ?? '', onPress: sendBy('sms') },
    { title: 'By e-mail', icon: Mail, detail: contact?.email ?? '', onPress: sendBy('email') },
  ].filter(({ detail }) => detail)
  return (
    <>
      <Button
        title={sentAt ? 'Send again' : 'Send'}
        variant={sentAt ? 'outline' : 'primary'}
        className="grow"
        loading={isLoading}
        disabled={disabled}
        onPress={() => {
          setOpen(true)
        }}
      />
      <Dialog
        open={open}
        title={`Send to ${customerOf(document)}`}
        onClose={() => {
          setOpen(false)
        }}>
        {ways.length > 0 ? (
          <Menu items={ways} />
        ) : (
          <Text>Add a phone number or an e-mail address to the contact first.</Text>
        )}
      </Dialog>
    </>
  )
}
