import { useLocalSearchParams } from 'expo-router'
import { LoadedScreen } from '@/components/ui/states'
import { useContact } from '@/store/api/contacts'
import { useDocument, type DocumentTable } from '@/store/api/documents'
import { DocumentForm } from './document-form'
import { NOUNS } from './document-words'

interface Props {
  table: DocumentTable
}

export function EditDocumentScreen({ table }: Props) {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <LoadedScreen title={`Edit the ${NOUNS[table]}`} query={useDocument({ table, id })}>
      {(document) => <DocumentForm table={table} document={document} />}
    </LoadedScreen>
  )
}

export function NewDocumentScreen({ table }: Props) {
  const { contactId, dealId } = useLocalSearchParams<{ contactId?: string; dealId?: string }>()
  if (!contactId) return <DocumentForm table={table} />
  return <NewDocumentFor {...{ table, contactId, dealId }} />
}

function NewDocumentFor({ contactId, ...form }: Props & { contactId: string; dealId?: string }) {
  return (
    <LoadedScreen title={`New ${NOUNS[form.table]}`} query={useContact(contactId)}>
      {(contact) => <DocumentForm {...form} contact={contact} />}
    </LoadedScreen>
  )
}
