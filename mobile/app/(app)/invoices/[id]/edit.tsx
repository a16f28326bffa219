import { EditDocumentScreen } from '@/components/documents/editor-screens'

export default function EditInvoiceRoute() {
  return <EditDocumentScreen table="invoices" />
}
