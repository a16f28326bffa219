import { formatPhone } from '@crm/core/phone'
import { MemberChanges } from '@crm/core/shapes/account'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SubmitButton } from '@/components/ui/submit-button'
import { TextField } from '@/components/ui/text-field'
import { goBack } from '@/lib/go-back'
import { useAccount } from '@/lib/use-account'
import { useForm } from '@/lib/use-form'
import { useUpdateMemberMutation } from '@/store/api/team'

export function ProfileSettings() {
  const { member, business } = useAccount()
  const [updateMember] = useUpdateMemberMutation()
  const form = useForm(MemberChanges, {
    initial: {
      displayName: member.displayName,
      phone: member.phone && formatPhone(member.phone, business.country),
    },
    save: (_values, changes) => updateMember({ id: member.id, ...changes }).unwrap(),
    onSaved: goBack,
  })
  return (
    <Screen title="Your profile" footer={<SubmitButton form={form} disabled={!form.dirty} />}>
      <Card>
        <TextField label="Your name" kind="name" {...form.field('displayName')} />
        <TextField
          label="Your mobile number"
          kind="phone"
          autoComplete="tel"
          hint="Urgent calls and test messages reach you here."
          {...form.field('phone')}
        />
      </Card>
    </Screen>
  )
}
