import { openURL } from 'expo-linking'
import { router } from 'expo-router'
import type { Action } from '@/components/ui/status-strip'
import { attempt } from '@/lib/attempt'
import { useAccount } from '@/lib/use-account'
import { useIsSandbox } from '@/store/api/account'

export function useTestCall(): Action {
  const { phoneNumber } = useAccount().business
  const isSandbox = useIsSandbox()
  if (!phoneNumber)
    return {
      title: 'Get a number',
      onPress: () => {
        router.push('/settings/phone')
      },
    }
  return {
    title: 'Test call',
    onPress: isSandbox
      ? () => {
          router.push('/sandbox')
        }
      : () => attempt(openURL(`tel:${phoneNumber}`)),
  }
}
