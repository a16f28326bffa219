import { Stack } from 'expo-router'
import { useAppSelector } from '@/store/hooks'

export default function AccountLayout() {
  const signedIn = useAppSelector((state) => Boolean(state.session.token))
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  )
}
