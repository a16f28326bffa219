import { contactLabel } from '@crm/core/names'
import { formatPhone } from '@crm/core/phone'
import type { Contact, ContactType } from '@crm/core/shapes/contact'
import type { Status } from '@/components/ui/badge'
import { RowCard } from '@/components/ui/row-card'
import { useAccount } from '@/lib/use-account'
import { dotted } from '@/lib/words'
import { PENDING_BADGE, type Pending } from '@/store/use-edits'

const TYPE_STATUS: Record<ContactType, Status> = {
  lead: { label: 'Lead', tone: 'primary' },
  customer: { label: 'Customer', tone: 'success' },
}

export function contactStatus({ pending, type }: Pending<Contact>): Status {
  return pending ? PENDING_BADGE : TYPE_STATUS[type]
}

export function ContactRow({
  contact,
  onPress,
}: {
  contact: Pending<Contact>
  onPress: () => void
}) {
  const { country } = useAccount().business
  const { firstName, phone, email } = contact
  const details = firstName
    ? dotted(phone && formatPhone(phone, country), email) || 'No number or e-mail'
    : 'No name yet'
  return (
    <RowCard
      title={contactLabel(contact)}
      badge={contactStatus(contact)}
      meta={details}
      onPress={onPress}
    />
  )
}
