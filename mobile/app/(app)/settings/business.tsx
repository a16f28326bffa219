export { BusinessSettings as default } from '@/components/settings/business-settings'
