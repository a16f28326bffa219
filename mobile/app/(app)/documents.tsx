export { DocumentsScreen as default } from '@/components/documents/documents-screen'
