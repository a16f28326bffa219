import { ProfileFields } from '@/components/business/profile-fields'
import { ServiceFields } from '@/components/business/service-fields'
import { BusinessEditor } from './business-editor'

export function BusinessSettings() {
  return (
    <BusinessEditor title="Business and services">
      {(form) => (
        <>
          <ProfileFields form={form} />
          <ServiceFields form={form} />
        </>
      )}
    </BusinessEditor>
  )
}
