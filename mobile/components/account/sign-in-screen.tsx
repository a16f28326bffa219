import { SignIn } from '@crm/core/shapes/account'
import { router } from 'expo-router'
import { useState } from 'react'
import { Platform } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { StatusStrip } from '@/components/ui/status-strip'
import { SubmitButton } from '@/components/ui/submit-button'
import { TextField } from '@/components/ui/text-field'
import { useForm } from '@/lib/use-form'
import { useSignInMutation } from '@/store/api/account'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { tokenReplaced } from '@/store/session'
import { AccountFrame } from './account-frame'
import { DemoOffer } from './demo-offer'
import { ServerForm } from './server-form'

export function SignInScreen() {
  const serverUrl = useAppSelector((state) => state.session.serverUrl)
  const onPhone = Platform.OS !== 'web'
  const [choosingServer, setChoosingServer] = useState(onPhone && !serverUrl)
  return (
    <AccountFrame
      title="Every call answered"
      lead="Your assistant picks up, follows up and books the job while you work.">
      {choosingServer ? (
        <ServerForm
          onChosen={() => {
            setChoosingServer(false)
          }}
        />
      ) : (
        <>
          {onPhone && (
            <StatusStrip
              text={serverUrl}
              action={{
                title: 'Change',
                onPress: () => {
                  setChoosingServer(true)
                },
              }}
            />
          )}
          <SignInForm />
          <Button
            title="Create an account"
            variant="outline"
            onPress={() => {
              router.push('/sign-up')
            }}
          />
          <DemoOffer />
        </>
      )}
    </AccountFrame>
  )
}

function SignInForm() {
  const dispatch = useAppDispatch()
  const [signIn] = useSignInMutation()
  const form = useForm(SignIn, {
    initial: { email: '', password: '' },
    guardLeaving: false,
    save: (values) => signIn(values).unwrap(),
    onSaved: ({ token }) => dispatch(tokenReplaced(token)),
  })
  return (
    <Card className="pb-1.5">
      <TextField label="E-mail" kind="email" autoComplete="email" {...form.field('email')} />
      <TextField
        label="Password"
        kind="password"
        autoComplete="current-password"
        onSubmitEditing={() => void form.submit()}
        {...form.field('password')}
      />
      <SubmitButton form={form} title="Sign in" />
      <Button
        title="Forgot your password?"
        variant="link"
        className="-mt-2 self-center"
        onPress={() => {
          router.push('/reset-password')
        }}
      />
    </Card>
  )
}
