import { AssistantFields } from '@/components/business/assistant-fields'
import { ModelsCard } from '@/components/voice/models-card'
import { BusinessEditor } from './business-editor'

export function AssistantSettings() {
  return (
    <BusinessEditor title="Assistant">
      {(form) => (
        <>
          <AssistantFields form={form} />
          <ModelsCard />
        </>
      )}
    </BusinessEditor>
  )
}
