export { UnsentScreen as default } from '@/components/shell/unsent-screen'
