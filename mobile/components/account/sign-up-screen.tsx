import { SignUp } from '@crm/core/shapes/account'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SubmitButton } from '@/components/ui/submit-button'
import { TextField } from '@/components/ui/text-field'
import { useForm } from '@/lib/use-form'
import { useHealthQuery, useSignUpMutation } from '@/store/api/account'
import { useAppDispatch } from '@/store/hooks'
import { tokenReplaced } from '@/store/session'

export function SignUpScreen() {
  const dispatch = useAppDispatch()
  const [signUp] = useSignUpMutation()
  const isLive = useHealthQuery().data?.mode === 'live'
  const form = useForm(SignUp, {
    initial: { displayName: '', email: '', password: '', code: '' },
    save: (values) =>
      signUp({ ...values, code: values.code?.trim() ? values.code : undefined }).unwrap(),
    onSaved: ({ token }) => dispatch(tokenReplaced(token)),
  })
  return (
    <Screen
      title="Create an account"
      footer={<SubmitButton form={form} title="Create my account" />}>
      <Card>
        <TextField
          label="Your name"
          kind="name"
          autoComplete="name"
          {...form.field('displayName')}
        />
        <TextField label="E-mail" kind="email" autoComplete="email" {...form.field('email')} />
        <TextField
          label="Password"
          kind="password"
          autoComplete="new-password"
          hint="At least 8 characters."
          {...form.field('password')}
        />
        <TextField
          label={isLive ? 'Invite or sign-up code' : 'Invite code (optional)'}
          kind="code"
          hint={
            isLive
              ? 'From your team’s owner, or from whoever runs this server.'
              : 'Only if you are joining a team.'
          }
          {...form.field('code')}
        />
      </Card>
    </Screen>
  )
}
