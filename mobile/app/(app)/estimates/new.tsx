import { NewDocumentScreen } from '@/components/documents/editor-screens'

export default function NewEstimateRoute() {
  return <NewDocumentScreen table="estimates" />
}
