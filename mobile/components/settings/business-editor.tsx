import { formatPhone } from '@crm/core/phone'
import { NewBusiness } from '@crm/core/shapes/business'
import type { ReactNode } from 'react'
import type { BusinessForm } from '@/components/business/business-form'
import { Screen } from '@/components/ui/screen'
import { SubmitButton } from '@/components/ui/submit-button'
import { toast } from '@/components/ui/toast'
import { goBack } from '@/lib/go-back'
import { useAccount } from '@/lib/use-account'
import { useForm } from '@/lib/use-form'
import { useUpdateBusinessMutation } from '@/store/api/account'
import { OwnerOnly } from './owner-only'

/** A settings page for some of the business's fields. It sends only those that changed. */
export function BusinessEditor({
  title,
  children,
}: {
  title: string
  children: (form: BusinessForm) => ReactNode
}) {
  const { business, isOwner } = useAccount()
  const [updateBusiness] = useUpdateBusinessMutation()
  const shown = (phone: string) => formatPhone(phone, business.country)
  const form = useForm(NewBusiness, {
    initial: {
      ...business,
      transferNumbers: business.transferNumbers.map(shown),
      forwardedNumber: business.forwardedNumber && shown(business.forwardedNumber),
    },
    save: (_values, changes) => updateBusiness({ id: business.id, ...changes }).unwrap(),
    onSaved: () => {
      toast.success('Saved')
      goBack()
    },
  })
  return (
    <Screen title={title} footer={isOwner && <SubmitButton form={form} disabled={!form.dirty} />}>
      {isOwner ? children(form) : <OwnerOnly />}
    </Screen>
  )
}
