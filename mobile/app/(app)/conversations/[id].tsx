export { ThreadScreen as default } from '@/components/inbox/thread-screen'
