import { formatPhone } from '@crm/core/phone'
import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { Card, Well } from '@/components/ui/card'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { messageOf } from '@/lib/api-error'
import { attempt } from '@/lib/attempt'
import { useAccount } from '@/lib/use-account'
import { useMeQuery, useProvisionNumberMutation } from '@/store/api/account'

export function NumberCard() {
  const { phoneNumber, forwardedNumber, country } = useAccount().business
  if (!phoneNumber) return <GetNumberCard />
  const shown = formatPhone(phoneNumber, country)
  return (
    <Card title="Your assistant answers on">
      <View className="-my-2 flex-row items-center justify-between">
        <Text variant="title" selectable>
          {shown}
        </Text>
        <IconButton
          icon={Copy}
          color="primary"
          label="Copy the number"
          onPress={() => attempt(setStringAsync(shown), 'Number copied')}
        />
      </View>
      {forwardedNumber ? (
        <Well>
          <Text variant="label">{`Forward ${formatPhone(forwardedNumber, country)} to it`}</Text>
          <Text tone="muted">{`On that phone, open Call forwarding in the phone’s settings and enter ${shown}. On a landline, or to forward only the calls that you miss, ask your phone company. Then call your old number to try it.`}</Text>
        </Well>
      ) : null}
    </Card>
  )
}

function GetNumberCard() {
  const { isOwner } = useAccount()
  const { refetch } = useMeQuery()
  const [provisionNumber, { isLoading, error }] = useProvisionNumberMutation()
  return (
    <Card title="Get a phone number">
      <Text tone="muted">
        {isOwner
          ? 'Your assistant starts answering as soon as it has one.'
          : 'The assistant starts answering once the owner has done this.'}
      </Text>
      {error && <StatusStrip tone="destructive" text={messageOf(error)} />}
      {isOwner && (
        <Button
          title="Get my number"
          loading={isLoading}
          onPress={() => provisionNumber().then(refetch)}
        />
      )}
    </Card>
  )
}
