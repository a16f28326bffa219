export { CallScreen as default } from '@/components/calls/call-screen'
