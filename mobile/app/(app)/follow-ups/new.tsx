export { ScheduleScreen as default } from '@/components/follow-ups/schedule-screen'
