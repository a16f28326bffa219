import { PasswordReset, ResetRequest } from '@crm/core/shapes/account'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { StatusStrip } from '@/components/ui/status-strip'
import { SubmitButton } from '@/components/ui/submit-button'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useForm } from '@/lib/use-form'
import {
  useIsSandbox,
  useRequestResetMutation,
  useResetPasswordMutation,
} from '@/store/api/account'
import { useAppDispatch } from '@/store/hooks'
import { tokenReplaced } from '@/store/session'

export function ResetPasswordScreen() {
  const [hasCode, setHasCode] = useState(false)
  return (
    <Screen title="Reset your password">
      {hasCode ? (
        <NewPasswordForm />
      ) : (
        <RequestForm
          onRequested={() => {
            setHasCode(true)
          }}
        />
      )}
      <Button
        title={hasCode ? 'Ask for a new code' : 'I already have a code'}
        variant="link"
        className="self-center"
        onPress={() => {
          setHasCode(!hasCode)
        }}
      />
    </Screen>
  )
}

function RequestForm({ onRequested }: { onRequested: () => void }) {
  const [requestReset] = useRequestResetMutation()
  const form = useForm(ResetRequest, {
    initial: { email: '' },
    guardLeaving: false,
    save: (values) => requestReset(values).unwrap(),
    onSaved: onRequested,
  })
  return (
    <Card>
      <Text>We will e-mail you a code with which to choose a new password.</Text>
      <TextField label="E-mail" kind="email" autoComplete="email" {...form.field('email')} />
      <SubmitButton form={form} title="Send the code" />
    </Card>
  )
}

function NewPasswordForm() {
  const dispatch = useAppDispatch()
  const isSandbox = useIsSandbox()
  const [resetPassword] = useResetPasswordMutation()
  const form = useForm(PasswordReset, {
    initial: { code: '', password: '' },
    guardLeaving: false,
    save: (values) => resetPassword(values).unwrap(),
    onSaved: ({ token }) => dispatch(tokenReplaced(token)),
  })
  return (
    <Card>
      <StatusStrip
        icon={MailCheck}
        tone="success"
        text={
          isSandbox
            ? 'No mail leaves the sandbox, so the code is printed in the server’s terminal.'
            : 'If your address has an account, the code is in your e-mail.'
        }
      />
      <TextField label="Code" kind="code" autoComplete="one-time-code" {...form.field('code')} />
      <TextField
        label="New password"
        kind="password"
        autoComplete="new-password"
        hint="At least 8 characters."
        {...form.field('password')}
      />
      <SubmitButton form={form} title="Save and sign in" />
    </Card>
  )
}
