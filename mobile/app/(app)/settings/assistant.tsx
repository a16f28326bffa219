export { AssistantSettings as default } from '@/components/settings/assistant-settings'
