export { CampaignScreen as default } from '@/components/campaigns/campaign-screen'
