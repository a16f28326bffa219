import { InviteAcceptance } from '@crm/core/shapes/account'
import { Redirect, router } from 'expo-router'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Loaded } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useForm } from '@/lib/use-form'
import { useAcceptInviteMutation, useMeQuery } from '@/store/api/account'
import { useSignOut } from '@/store/use-sign-out'
import { AccountFrame } from './account-frame'

export function WelcomeScreen() {
  const me = useMeQuery()
  const signOut = useSignOut()
  return (
    <Loaded query={me}>
      {({ user, business }) =>
        business ? (
          <Redirect href="/" />
        ) : (
          <AccountFrame
            title={`Welcome, ${user.displayName}`}
            lead="Start your own business here, or join your team’s.">
            <Card title="I run the business">
              <Text tone="muted">Five short steps, and your assistant is answering.</Text>
              <Button
                title="Set up my business"
                onPress={() => {
                  router.push('/onboarding')
                }}
              />
            </Card>
            <InviteForm />
            <Button title="Sign out" variant="link" className="self-center" onPress={signOut} />
          </AccountFrame>
        )
      }
    </Loaded>
  )
}

function InviteForm() {
  const [acceptInvite] = useAcceptInviteMutation()
  const form = useForm(InviteAcceptance, {
    initial: { code: '' },
    guardLeaving: false,
    save: (values) => acceptInvite(values).unwrap(),
  })
  return (
    <Card title="I was invited">
      <TextField label="Invite code" kind="code" {...form.field('code')} error={form.error} />
      <Button
        title="Join the team"
        variant="outline"
        loading={form.submitting}
        onPress={form.submit}
      />
    </Card>
  )
}
