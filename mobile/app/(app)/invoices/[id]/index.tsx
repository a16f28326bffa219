import { DocumentScreen } from '@/components/documents/document-screen'

export default function InvoiceRoute() {
  return <DocumentScreen table="invoices" />
}
