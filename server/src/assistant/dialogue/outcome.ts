import type { CallFindings, CallOutcome } from '@crm/core/shapes/findings'
import type { Conversation } from './conversation.ts'

/** What stands if the caller hangs up now. */
export function findingsOf(talk: Conversation): CallFindings {
  return structuredClone({ ...talk.notes, outcome: outcomeOf(talk) })
}

function outcomeOf({ notes, reached }: Conversation): CallOutcome {
  if (!reached.has('spoke')) return 'missed'
  if (notes.appointmentChange === 'booked' || notes.appointmentChange === 'moved') return 'booked'
  if (reached.has('spam')) return 'spam'
  if (notes.urgent) return 'voicemail'
  if (notes.askedForPerson) return 'voicemail'
  if (notes.askedForQuote) return 'wants_quote'
  if (reached.has('message') || notes.leftUnconfirmed) return 'voicemail'
  const wasServed =
    notes.questions ?? notes.appointmentChange ?? notes.stopRequest ?? reached.has('withdrew')
  return wasServed ? 'question' : 'voicemail'
}
