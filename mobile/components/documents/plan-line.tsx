import { useEffect, useState } from 'react'
import { Text } from '@/components/ui/text'
import { billingService, type Entitlement } from '@/lib/billing-service'

export function PlanLine() {
  const [entitlement, setEntitlement] = useState<Entitlement>()
  useEffect(() => {
    void billingService.getEntitlement().then(setEntitlement)
  }, [])
  if (!entitlement?.active) return null
  return (
    <Text variant="meta" className="text-center">
      Your plan: {entitlement.planName}
    </Text>
  )
}
