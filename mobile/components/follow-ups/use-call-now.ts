import { contactLabel } from '@crm/core/names'
import type { ContactBrief } from '@crm/core/shapes/contact'
import { openURL } from 'expo-linking'
import { confirm } from '@/components/ui/confirm'
import { attempt } from '@/lib/attempt'
import { useLogOwnCallMutation, useReportOwnCallMutation } from '@/store/api/follow-ups'

/** Dials from this phone, logs the call, and has the question waiting when the member comes back. */
export function useCallNow(): (contact: ContactBrief) => Promise<void> {
  const [logCall] = useLogOwnCallMutation()
  const [reportCall] = useReportOwnCallMutation()
  return async (contact) => {
    // The request leaves first, and a phone with no data still dials.
    const logging = attempt(logCall({ contactId: contact.id }).unwrap())
    await attempt(openURL(`tel:${contact.phone ?? ''}`))
    const call = await logging
    if (!call) return
    const gotThrough = await confirm({
      title: `Did you get through to ${contactLabel(contact)}?`,
      message: 'If you did, nobody calls them back about this again.',
      confirmLabel: 'Yes, we spoke',
      cancelLabel: 'No',
    })
    await attempt(reportCall({ callId: call.callId, gotThrough }))
  }
}
