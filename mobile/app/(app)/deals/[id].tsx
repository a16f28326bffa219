export { DealScreen as default } from '@/components/deals/deal-screen'
