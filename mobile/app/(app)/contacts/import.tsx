export { ImportScreen as default } from '@/components/contact-import/import-screen'
