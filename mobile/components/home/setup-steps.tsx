import { router } from 'expo-router'
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded'
import Plug from 'lucide-react-native/icons/plug'
import { NumberCard } from '@/components/business/number-card'
import { Menu } from '@/components/ui/menu'
import { useAccount } from '@/lib/use-account'

export function SetupSteps() {
  const { isOwner } = useAccount()
  return (
    <>
      <NumberCard />
      {isOwner && (
        <Menu
          items={[
            {
              icon: PhoneForwarded,
              title: 'Add transfer numbers',
              detail: 'For callers who ask for a person',
              onPress: () => {
                router.push('/settings/phone')
              },
            },
            {
              icon: Plug,
              title: 'Connect calendar and payments',
              detail: 'Optional',
              onPress: () => {
                router.push('/settings/connections')
              },
            },
          ]}
        />
      )}
    </>
  )
}
