import { contactLabel } from '@crm/core/names'
import { router, useLocalSearchParams } from 'expo-router'
import User from 'lucide-react-native/icons/user'
import { RelatedFollowUps } from '@/components/follow-ups/related-follow-ups'
import { Menu } from '@/components/ui/menu'
import { Screen } from '@/components/ui/screen'
import { Loaded } from '@/components/ui/states'
import { useAppointmentQuery } from '@/store/api/appointments'
import { AppointmentCard, DoneButton } from './appointment-card'
import { isOpen } from './appointment-words'
import { SyncCard } from './sync-status'

export function AppointmentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useAppointmentQuery(id)
  return (
    <Screen title="Appointment" footer={query.data && isOpen(query.data) && <DoneButton id={id} />}>
      <Loaded query={query}>
        {(appointment) => (
          <>
            <AppointmentCard id={id} offersDone={false} />
            <Menu
              items={[
                {
                  icon: User,
                  title: contactLabel(appointment.contact),
                  onPress: () => {
                    router.push(`/contacts/${appointment.contactId}`)
                  },
                },
              ]}
            />
            <SyncCard appointment={appointment} />
            <RelatedFollowUps heading="Reminders and follow-ups" sourceId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
