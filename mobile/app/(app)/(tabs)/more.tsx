export { MoreScreen as default } from '@/components/settings/more-screen'
