export { ReadyScreen as default } from '@/components/account/ready-screen'
