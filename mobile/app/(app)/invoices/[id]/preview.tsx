import { PreviewScreen } from '@/components/documents/preview-screen'

export default function InvoicePreviewRoute() {
  return <PreviewScreen table="invoices" />
}
