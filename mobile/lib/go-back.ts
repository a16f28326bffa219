import { router } from 'expo-router'

/** A screen opened straight from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
