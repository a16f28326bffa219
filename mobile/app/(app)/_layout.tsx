import { BusinessGate } from '@/components/shell/business-gate'
import { PlainStack } from '@/components/shell/plain-stack'

export const unstable_settings = { anchor: '(tabs)' }

export default function BusinessLayout() {
  return (
    <BusinessGate>
      <PlainStack />
    </BusinessGate>
  )
}
