import { formatPhone } from '@crm/core/phone'
import Phone from 'lucide-react-native/icons/phone'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import { useTestCall } from '@/components/calls/use-test-call'
import { StatusStrip } from '@/components/ui/status-strip'
import { useAccount } from '@/lib/use-account'
import { SetupSteps } from './setup-steps'

export function LineStatus({ problem }: { problem: string | null }) {
  const { phoneNumber, country } = useAccount().business
  const testCall = useTestCall()
  if (!phoneNumber) return <SetupSteps />
  return problem ? (
    <StatusStrip
      icon={PhoneOff}
      tone="destructive"
      className="-mb-1"
      text={`Calls are not getting through.\n${problem}`}
    />
  ) : (
    <StatusStrip
      icon={Phone}
      tone="success"
      className="-mb-1"
      text={`Answering ${formatPhone(phoneNumber, country)}`}
      action={testCall}
    />
  )
}
