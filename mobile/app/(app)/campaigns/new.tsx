export { NewCampaignScreen as default } from '@/components/campaigns/campaign-screen'
