export { AppointmentScreen as default } from '@/components/calendar/appointment-screen'
