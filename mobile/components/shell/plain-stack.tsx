import { Stack } from 'expo-router'

/** Screens draw their own headers. */
export function PlainStack() {
  return <Stack screenOptions={{ headerShown: false }} />
}
