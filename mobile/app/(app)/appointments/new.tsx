export { NewAppointmentScreen as default } from '@/components/calendar/new-appointment-screen'
