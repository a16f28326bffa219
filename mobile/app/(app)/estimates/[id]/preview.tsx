import { PreviewScreen } from '@/components/documents/preview-screen'

export default function EstimatePreviewRoute() {
  return <PreviewScreen table="estimates" />
}
