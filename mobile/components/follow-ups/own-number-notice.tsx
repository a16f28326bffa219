import type { Call } from '@crm/core/shapes/call'
import { StatusStrip } from '@/components/ui/status-strip'
import { useAccount } from '@/lib/use-account'

/** Says why nothing followed, to someone who tried the assistant from their own phone. */
export function OwnNumberNotice({ call: { direction, from, contactId } }: { call: Call }) {
  const { business, member } = useAccount()
  if (direction !== 'in' || contactId) return null
  if (from === business.forwardedNumber) {
    return (
      <StatusStrip text="This came from your forwarded number, so it makes no lead and gets no follow-up. Call from another phone to try one." />
    )
  }
  if (from !== member.phone && !business.transferNumbers.includes(from)) return null
  return (
    <StatusStrip text="This came from a team phone, so it makes no lead and gets no follow-up. Add the number as a contact to try one." />
  )
}
