import { DocumentScreen } from '@/components/documents/document-screen'

export default function EstimateRoute() {
  return <DocumentScreen table="estimates" />
}
