import { contactLabel } from '@crm/core/names'
import type { ContactBrief } from '@crm/core/shapes/contact'
import { randomUUID } from 'expo-crypto'
import { openURL } from 'expo-linking'
import { useEffect } from 'react'
import { confirm } from '@/components/ui/confirm'
import { toast } from '@/components/ui/toast'
import { asApiError, isTemporary } from '@/lib/api-error'
import { attempt } from '@/lib/attempt'
import { useLogOwnCallMutation, useReportOwnCallMutation } from '@/store/api/follow-ups'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { ownCallDialled, ownCallReported, type DialledCall } from '@/store/own-call'

/** Dials from this phone and logs the call. A phone with no data still dials. */
export function useCallNow(): (contact: ContactBrief) => Promise<void> {
  const dispatch = useAppDispatch()
  const [logCall] = useLogOwnCallMutation()
  return async (contact) => {
    const call = { id: randomUUID(), contactId: contact.id }
    void attempt(logCall(call))
    dispatch(ownCallDialled({ ...call, name: contactLabel(contact) }))
    await attempt(openURL(`tel:${contact.phone ?? ''}`))
  }
}

/** Has the question waiting when the member comes back, even to an app that was closed. */
export function useOwnCallQuestion(): void {
  const dispatch = useAppDispatch()
  const call = useAppSelector((state) => (state.session.online ? state.ownCall.unreported : null))
  const [logCall] = useLogOwnCallMutation()
  const [reportCall] = useReportOwnCallMutation()
  useEffect(() => {
    async function ask({ id, contactId, name }: DialledCall) {
      const gotThrough = await confirm({
        title: `Did you get through to ${name}?`,
        message: 'If you did, nobody calls them back about this again.',
        confirmLabel: 'Yes, we spoke',
        cancelLabel: 'No',
      })
      try {
        // The first request may have died with the app. A repeat changes nothing.
        await logCall({ id, contactId }).unwrap()
        await reportCall({ callId: id, gotThrough }).unwrap()
      } catch (error) {
        toast.error(error)
        const refusal = asApiError(error)
        if (refusal && isTemporary(refusal)) return
      }
      dispatch(ownCallReported(id))
    }
    if (call) void ask(call)
  }, [call, dispatch, logCall, reportCall])
}
