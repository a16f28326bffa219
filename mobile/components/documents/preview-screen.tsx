import { useLocalSearchParams } from 'expo-router'
import Printer from 'lucide-react-native/icons/printer'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { LoadedScreen } from '@/components/ui/states'
import { attempt } from '@/lib/attempt'
import { printPage } from '@/lib/print-page'
import { useDocumentPreviewQuery, type DocumentTable } from '@/store/api/documents'
import { PageView } from './page-view'

const TITLE = 'What the customer sees'

export function PreviewScreen({ table }: { table: DocumentTable }) {
  const { id } = useLocalSearchParams<{ id: string }>()
  const preview = useDocumentPreviewQuery({ table, id })
  return (
    <LoadedScreen title={TITLE} query={preview}>
      {({ html }) => (
        <Screen
          title={TITLE}
          scroll={false}
          footer={
            <Button
              title="Print or save as PDF"
              icon={Printer}
              onPress={() => attempt(printPage(html))}
            />
          }>
          <PageView html={html} />
        </Screen>
      )}
    </LoadedScreen>
  )
}
