import type { NewBusiness } from '@crm/core/shapes/business'
import type { Form } from '@/lib/use-form'

/** Onboarding and Settings edit the same fields. */
export type BusinessForm = Form<NewBusiness>
