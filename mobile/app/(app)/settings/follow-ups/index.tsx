export { RulesScreen as default } from '@/components/follow-ups/settings/rules-screen'
