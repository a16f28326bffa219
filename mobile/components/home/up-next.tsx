import { contactLabel } from '@crm/core/names'
import type { Appointment } from '@crm/core/shapes/appointment'
import { router } from 'expo-router'
import Calendar from 'lucide-react-native/icons/calendar'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { View } from 'react-native'
import { APPOINTMENT_BADGES } from '@/components/calendar/appointment-words'
import { useMemberName } from '@/components/calendar/use-member-name'
import { SectionHeading } from '@/components/ui/card'
import { RowCard } from '@/components/ui/row-card'
import { useBusinessTime } from '@/lib/use-business-time'
import { capitalize, dotted, formatMinutes } from '@/lib/words'

export function UpNext({ appointments }: { appointments: Appointment[] }) {
  return (
    <View className="gap-2">
      <SectionHeading>Up next</SectionHeading>
      {appointments.map((appointment) => (
        <Job key={appointment.id} {...appointment} />
      ))}
      {appointments.length === 0 && (
        <RowCard
          icon={CalendarPlus}
          title="Nothing booked yet"
          meta="The assistant books jobs on calls. Tap to open the calendar."
          onPress={() => {
            router.push('/calendar')
          }}
        />
      )}
    </View>
  )
}

function Job({ id, service, contact, address, start, durationMin, memberId, status }: Appointment) {
  const { when } = useBusinessTime()
  const memberName = useMemberName(memberId)
  return (
    <RowCard
      icon={Calendar}
      title={service}
      badge={APPOINTMENT_BADGES[status]}
      body={dotted(contactLabel(contact), address)}
      meta={dotted(capitalize(when(start)), formatMinutes(durationMin), memberName)}
      onPress={() => {
        router.push(`/appointments/${id}`)
      }}
    />
  )
}
