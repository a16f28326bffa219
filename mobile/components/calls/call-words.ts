import { contactLabel } from '@crm/core/names'
import { formatPhone } from '@crm/core/phone'
import { WITHHELD, type Call } from '@crm/core/shapes/call'
import type { CallOutcome } from '@crm/core/shapes/findings'
import type { Status } from '@/components/ui/badge'

const OUTCOME_STATUS: Record<CallOutcome, Status> = {
  booked: { label: 'Booked', tone: 'success' },
  question: { label: 'Question' },
  wants_quote: { label: 'Wants a quote', tone: 'primary' },
  transferred: { label: 'Transferred', tone: 'success' },
  voicemail: { label: 'Left a message', tone: 'warning' },
  spam: { label: 'Spam' },
  missed: { label: 'Missed', tone: 'destructive' },
}

export function callStatus({ status, outcome, direction }: Call): Status {
  return status === 'live'
    ? { label: 'On the line', tone: 'primary' }
    : outcomeStatus(outcome, direction)
}

export function outcomeStatus(outcome: CallOutcome, direction: Call['direction'] | null): Status {
  if (direction === 'out' && outcome === 'missed') return { label: 'Not reached', tone: 'warning' }
  return OUTCOME_STATUS[outcome]
}

/** The customer's number, whichever way the call went. */
export function customerNumber({ direction, from, to }: Call): string | null {
  const number = direction === 'in' ? from : to
  return number === WITHHELD ? null : number
}

export function callerOf(call: Call): string {
  if (call.contact) return contactLabel(call.contact)
  const number = customerNumber(call)
  return number ? formatPhone(number) : 'Number withheld'
}

export function handlerOf({ handledBy }: Call): string {
  return handledBy === 'assistant' ? 'Assistant' : 'Person'
}
