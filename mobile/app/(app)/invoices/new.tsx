import { NewDocumentScreen } from '@/components/documents/editor-screens'

export default function NewInvoiceRoute() {
  return <NewDocumentScreen table="invoices" />
}
