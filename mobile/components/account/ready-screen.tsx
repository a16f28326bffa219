import { router } from 'expo-router'
import { NumberCard } from '@/components/business/number-card'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'

export function ReadyScreen() {
  const finish = () => {
    router.dismissTo('/')
  }
  return (
    <Screen
      title="You are set up"
      onBack={finish}
      footer={<Button title="Go to Home" onPress={finish} />}>
      <NumberCard />
    </Screen>
  )
}
