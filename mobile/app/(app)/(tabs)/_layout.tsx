export { TabBar as default } from '@/components/shell/tab-bar'
