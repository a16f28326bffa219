export { FollowUpScreen as default } from '@/components/follow-ups/follow-up-screen'
