import { contactLabel } from '@crm/core/names'
import type { Appointment } from '@crm/core/shapes/appointment'
import { addMinutes } from '@crm/core/time'
import { router } from 'expo-router'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { RowCard } from '@/components/ui/row-card'
import { Text } from '@/components/ui/text'
import { useBusinessTime } from '@/lib/use-business-time'
import { dotted } from '@/lib/words'
import { APPOINTMENT_BADGES, SYNC_BADGES } from './appointment-words'
import { useIsSyncing } from './sync-status'
import { useMemberName } from './use-member-name'

export function AppointmentRow({ appointment }: { appointment: Appointment }) {
  const { id, service, contact, address, start, durationMin, status, syncState } = appointment
  const { time } = useBusinessTime()
  const memberName = useMemberName(appointment.memberId)
  const hasSyncFailed = useIsSyncing() && syncState === 'error'
  return (
    <RowCard
      title={`${time(start)} – ${time(addMinutes(start, durationMin))}`}
      badge={APPOINTMENT_BADGES[status]}
      body={dotted(service, contactLabel(contact))}
      meta={
        <View className="items-start gap-1">
          {address || memberName ? <Text variant="meta">{dotted(address, memberName)}</Text> : null}
          {hasSyncFailed && <Badge {...SYNC_BADGES.error} />}
        </View>
      }
      onPress={() => {
        router.push(`/appointments/${id}`)
      }}
    />
  )
}
