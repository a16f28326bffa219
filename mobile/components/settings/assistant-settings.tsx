import { AssistantFields } from '@/components/business/assistant-fields'
import { BusinessEditor } from './business-editor'

export function AssistantSettings() {
  return (
    <BusinessEditor title="Assistant">{(form) => <AssistantFields form={form} />}</BusinessEditor>
  )
}
