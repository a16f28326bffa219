import { EditDocumentScreen } from '@/components/documents/editor-screens'

export default function EditEstimateRoute() {
  return <EditDocumentScreen table="estimates" />
}
