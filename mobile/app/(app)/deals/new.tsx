export { NewDealScreen as default } from '@/components/deals/deal-screen'
