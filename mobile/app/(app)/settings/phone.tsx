export { PhoneSettings as default } from '@/components/settings/phone-settings'
