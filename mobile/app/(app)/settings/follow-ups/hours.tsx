export { HoursScreen as default } from '@/components/follow-ups/settings/hours-screen'
