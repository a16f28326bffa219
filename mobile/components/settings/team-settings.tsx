import { formatPhone } from '@crm/core/phone'
import type { Member } from '@crm/core/shapes/account'
import { Button } from '@/components/ui/button'
import { SectionHeading } from '@/components/ui/card'
import { confirm } from '@/components/ui/confirm'
import { RowCard } from '@/components/ui/row-card'
import { Screen } from '@/components/ui/screen'
import { Loaded } from '@/components/ui/states'
import { attempt } from '@/lib/attempt'
import { useAccount } from '@/lib/use-account'
import { useMembersQuery, useUpdateMemberMutation } from '@/store/api/team'
import { InvitesCard } from './invites-card'

export function TeamSettings() {
  const { isOwner } = useAccount()
  const members = useMembersQuery()
  return (
    <Screen title="Team">
      {isOwner && <InvitesCard />}
      <SectionHeading>Members</SectionHeading>
      <Loaded query={members}>
        {({ items }) => items.map((member) => <MemberRow key={member.id} member={member} />)}
      </Loaded>
    </Screen>
  )
}

function MemberRow({ member }: { member: Member }) {
  const { isOwner, business } = useAccount()
  const [updateMember, { isLoading }] = useUpdateMemberMutation()
  const { id, displayName, phone, role, active } = member
  const toggle = async () => {
    const question = {
      title: `Deactivate ${displayName}?`,
      message:
        'They are signed out everywhere at once. Their work stays, and you can let them back in.',
      confirmLabel: 'Deactivate',
      destructive: true,
    }
    if (!active || (await confirm(question))) await attempt(updateMember({ id, active: !active }))
  }
  return (
    <RowCard
      title={displayName}
      meta={phone ? formatPhone(phone, business.country) : 'No mobile number yet'}
      badge={
        active
          ? { label: role === 'owner' ? 'Owner' : 'Member', tone: 'success' }
          : { label: 'Deactivated' }
      }>
      {isOwner && role !== 'owner' && (
        <Button
          title={active ? 'Deactivate' : 'Let back in'}
          variant={active ? 'destructive' : 'outline'}
          loading={isLoading}
          onPress={toggle}
        />
      )}
    </RowCard>
  )
}
