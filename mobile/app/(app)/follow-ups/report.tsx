export { ReportScreen as default } from '@/components/follow-ups/report-screen'
