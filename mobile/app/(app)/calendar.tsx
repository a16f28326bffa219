export { CalendarScreen as default } from '@/components/calendar/calendar-screen'
