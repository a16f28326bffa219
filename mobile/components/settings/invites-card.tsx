import { formatDay } from '@crm/core/time'
import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { Card, Well } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { attempt } from '@/lib/attempt'
import { useBusinessTime } from '@/lib/use-business-time'
import { serverLink } from '@/store'
import {
  useCreateInviteMutation,
  useInvitesQuery,
  useWithdrawInviteMutation,
} from '@/store/api/team'

export function InvitesCard() {
  const { timezone } = useBusinessTime()
  const invites = useInvitesQuery().data?.items ?? []
  const [createInvite, { data: created, isLoading }] = useCreateInviteMutation()
  const [withdrawInvite] = useWithdrawInviteMutation()
  const copy = (code: string) =>
    attempt(
      setStringAsync(`Create an account at ${serverLink('/')} with the invite code ${code}`),
      'Invite copied'
    )
  return (
    <Card title="Invites">
      <Text tone="muted">
        Each code lets one person join. They enter it when they create their account.
      </Text>
      {created && invites.some(({ id }) => id === created.id) && (
        <Well className="flex-row items-center py-2 pr-1">
          <View className="flex-1">
            <Text variant="heading" selectable testID="invite-code">
              {created.code}
            </Text>
            <Text variant="meta">Pass it on now: it is shown only once.</Text>
          </View>
          <IconButton
            icon={Copy}
            color="primary"
            label="Copy the invite"
            onPress={() => copy(created.code)}
          />
        </Well>
      )}
      {invites.map(({ id, expiresAt }) => (
        <View key={id} className="-my-1.5 flex-row items-center gap-2">
          <Text className="flex-1">{`Unused, until ${formatDay(expiresAt, timezone)}`}</Text>
          <Button title="Withdraw" variant="link" onPress={() => attempt(withdrawInvite(id))} />
        </View>
      ))}
      <Button
        title="Invite someone"
        icon={UserPlus}
        loading={isLoading}
        onPress={() => attempt(createInvite())}
      />
    </Card>
  )
}
