export { HoursSettings as default } from '@/components/settings/hours-settings'
