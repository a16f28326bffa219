import { formatPhone } from '@crm/core/phone'
import { formatDay, MINUTE_MS } from '@crm/core/time'
import Phone from 'lucide-react-native/icons/phone'
import { View } from 'react-native'
import { useTestCall } from '@/components/calls/use-test-call'
import { HomeCampaigns } from '@/components/campaigns/campaign-list'
import { Orb } from '@/components/shell/deferred'
import { TabScreen } from '@/components/ui/screen'
import { Loaded } from '@/components/ui/states'
import { StatusStrip } from '@/components/ui/status-strip'
import { useAccount } from '@/lib/use-account'
import { useBusinessTime } from '@/lib/use-business-time'
import { useHomeQuery } from '@/store/api/home'
import { HomeTiles } from './home-tiles'
import { ModelProgress } from './model-progress'
import { SetupSteps } from './setup-steps'
import { UpNext } from './up-next'

export function HomeScreen() {
  const { name, phoneNumber, country } = useAccount().business
  const { now, timezone } = useBusinessTime()
  // "Today" and "due" move with time, when no row changes.
  const query = useHomeQuery(undefined, { pollingInterval: MINUTE_MS })
  const testCall = useTestCall()
  return (
    <View className="flex-1">
      <TabScreen eyebrow={formatDay(now, timezone)} title={name}>
        {phoneNumber ? (
          <StatusStrip
            icon={Phone}
            tone="success"
            className="-mb-1"
            text={`Answering ${formatPhone(phoneNumber, country)}`}
            action={testCall}
          />
        ) : (
          <SetupSteps />
        )}
        <ModelProgress />
        <Loaded query={query}>
          {(home) => (
            <>
              <HomeTiles home={home} />
              <UpNext appointments={home.upcomingAppointments} />
            </>
          )}
        </Loaded>
        <HomeCampaigns />
        <View className="h-12" />
      </TabScreen>
      <Orb />
    </View>
  )
}
