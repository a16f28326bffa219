export { ConnectionsSettings as default } from '@/components/settings/connections-settings'
