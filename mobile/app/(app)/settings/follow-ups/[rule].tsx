export { RuleScreen as default } from '@/components/follow-ups/settings/rule-screen'
