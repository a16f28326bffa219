import { campaignComposer, type CampaignWording } from '@crm/core/campaign-wording'
import type { AudienceMember } from '@crm/core/shapes/campaign'
import { useState } from 'react'
import { useAccount } from '@/lib/use-account'
import { labelOf } from './campaign-words'

export interface Sample {
  label: string
  message: { subject: string | null; body: string; footer: string }
  /** Absent when there is nobody else to show. */
  step?: (by: 1 | -1) => void
}

/** The message as one real recipient gets it, or as the member would while there is none. */
export function useSample(
  wording: CampaignWording,
  people: readonly Omit<AudienceMember, 'id'>[] = []
): Sample {
  const { business, member } = useAccount()
  const [place, setPlace] = useState(0)
  const [firstName = '', ...otherNames] = member.displayName.split(' ')
  const person = people.at(place % people.length)
  const addressee = person ?? { firstName, lastName: otherNames.join(' ') }
  const footer = [business.name, business.postalAddress, 'Unsubscribe'].filter(Boolean).join('\n')
  return {
    label: person ? labelOf(person) : 'You',
    message: { ...campaignComposer(wording, business)(addressee), footer },
    step:
      people.length > 1
        ? (by) => {
            setPlace(place + by)
          }
        : undefined,
  }
}
