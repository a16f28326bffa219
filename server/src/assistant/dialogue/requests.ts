import { readSpokenStop } from '@crm/core/reply-meaning'
import { isOpenAt } from '@crm/core/time'
import type { Turn } from '../types.ts'
import type { Intent } from '../understanding/intent.ts'
import type { Heard } from '../understanding/understand.ts'
import { addToMessage, ask, endTurn, heardInFull, say, type Conversation } from './conversation.ts'
import { LINES } from './lines.ts'
import { beginBookingOrVisitChange, beginVisitChange } from './own-visit.ts'
import { mentionsTime } from './slots.ts'

const MIN_WORDS_OF_A_MESSAGE = 9
const CUSTOMER_INTENTS: Intent[] = [
  'danger',
  'emergency',
  'quote',
  'booking',
  'job',
  'move',
  'cancel',
]

/** Requests that cut across whatever was being asked. */
export function interrupt(talk: Conversation, heard: Heard): Turn | undefined {
  const wants = (intent: Intent) => heard.intents.includes(intent)
  if (talk.reached.has('spam')) {
    if (!CUSTOMER_INTENTS.some(wants) || !(heard.speaksAsCustomer || wants('danger'))) {
      return endTurn(talk, 'hang_up', LINES.shortGoodbye)
    }
    talk.reached.delete('spam')
  }
  if (wants('spam') && !isKnownCustomer(talk)) {
    talk.reached.add('spam')
    return ask(talk, 'is_customer', LINES.noSalesCalls, LINES.askIfCustomer)
  }
  if (wants('stop_contact')) {
    talk.notes.stopRequest = heard.text
    const endsOnlyMail = !readSpokenStop(heard.text).includes('sms')
    const done = endsOnlyMail ? LINES.optedOutOfMail : LINES.optedOut
    say(talk, talk.desk.caller.number ? done : LINES.cannotOptOut)
    if (talk.goal.kind === 'open' && heard.intents.length === 1) {
      return endTurn(talk, 'hang_up', LINES.shortGoodbye)
    }
  }
  if (wants('wrong_number') && talk.goal.kind !== 'booking') {
    talk.reached.add('withdrew')
    addToMessage(talk, heard.text)
    return endTurn(talk, 'hang_up', LINES.noProblem, LINES.shortGoodbye)
  }
  const alert = talk.desk.canRingTeam ? LINES.ringingTeam : LINES.urgent
  if (wants('danger')) {
    markUrgent(talk, heard)
    talk.goal = { kind: 'urgent' }
    say(talk, LINES.call911, alert)
    return talk.notes.address
      ? { ...endTurn(talk, 'hang_up'), mustHear: 1 }
      : heardInFull(ask(talk, 'address', LINES.askAddressIfSafe))
  }
  if (wants('emergency') && !talk.notes.urgent) {
    markUrgent(talk, heard)
    say(talk, alert)
    if (talk.goal.kind !== 'booking') talk.goal = { kind: 'urgent' }
  }
  return wants('person') ? askForPerson(talk, heard) : undefined
}

export function askForPerson(talk: Conversation, heard?: Heard): Turn | undefined {
  const { desk, reached } = talk
  talk.notes.askedForPerson = true
  if (heard?.topic) addToMessage(talk, heard.text)
  if (talk.goal.kind !== 'urgent') talk.goal = { kind: 'message' }
  if (desk.canTransfer() && !reached.has('transfer_tried')) {
    reached.add('transfer_tried')
    return endTurn(talk, 'transfer', LINES.connecting)
  }
  say(talk, isOpenAt(desk.business, desk.now()) ? LINES.nobodyFree : LINES.closedNow)
  return undefined
}

/** Turns to what the caller now asks for. False when the words ask for nothing. */
export async function followRequest(talk: Conversation, heard: Heard): Promise<boolean> {
  const wants = (intent: Intent) => heard.intents.includes(intent)
  const { goal, notes, reached } = talk
  const isBooking = goal.kind === 'booking' && !goal.moving
  const change = (['move', 'cancel', 'confirm'] as const).find(wants)

  if (heard.givesUp || (isBooking && change === 'cancel' && !/\bmy\b/i.test(heard.text))) {
    say(talk, LINES.noProblem)
    notes.leftUnconfirmed = undefined
    reached.add('withdrew')
    talk.goal = { kind: 'closing' }
    if (!wants('quote')) return true
  }
  // While a time is being chosen, "I can't make it then" is about the offer.
  const isAboutOffer =
    goal.kind === 'booking' && (goal.slot ?? !/appointment|resched/i.test(heard.text))
  if (change && (change === 'cancel' || !isAboutOffer)) {
    await beginVisitChange(talk, change, heard)
    return true
  }
  if (wants('quote')) {
    if (!notes.askedForQuote) say(talk, LINES.noPrices)
    notes.askedForQuote = true
    const staysOnCourse = isBooking && !/\b(?:just|only|instead|rather|first)\b/i.test(heard.text)
    if (!staysOnCourse && talk.goal.kind !== 'urgent' && !talk.visit) talk.goal = { kind: 'quote' }
  }
  if (wantsToBook(talk, heard)) {
    await beginBookingOrVisitChange(talk, heard)
    return true
  }
  if (wants('call_back') || wants('message')) {
    if (wants('call_back')) notes.askedForCallBack = true
    reached.add('message')
    if (heard.topic ?? heard.text.split(' ').length >= MIN_WORDS_OF_A_MESSAGE) {
      addToMessage(talk, heard.text)
    }
    if (!wants('quote') && talk.goal.kind !== 'urgent') talk.goal = { kind: 'message' }
  }
  return heard.intents.length > 0
}

function wantsToBook({ goal, visit, reached, notes }: Conversation, heard: Heard): boolean {
  const wants = (intent: Intent) => heard.intents.includes(intent)
  if (goal.kind === 'booking' || goal.kind === 'own_visit') return false
  if (visit) return wants('booking') && heard.wantsAnother
  if (goal.kind === 'urgent') return heard.days !== undefined && heard.time !== undefined
  if (wants('call_back') || wants('message')) return false
  if (wants('booking')) {
    const namesBooking = /\b(?:book|schedul|appointment)/i.test(heard.text)
    return namesBooking || (wants('quote') ? mentionsTime(heard) : !notes.askedForPerson)
  }
  if (heard.question || goal.kind === 'message' || reached.has('message')) return false
  if (notes.askedForQuote) return heard.time !== undefined && heard.days !== undefined
  const isOpening = goal.kind === 'open' && !notes.questions
  return (
    wants('job') ||
    (mentionsTime(heard) && !heard.thanks) ||
    (isOpening && heard.service !== undefined)
  )
}

function isKnownCustomer({ desk, reached, notes }: Conversation): boolean {
  return desk.caller.isCustomer || reached.has('customer') || notes.urgent === true
}

function markUrgent(talk: Conversation, heard: Heard): void {
  talk.notes.urgent = true
  talk.notes.need ??= heard.text
  if (talk.notes.need !== heard.text) addToMessage(talk, heard.text)
}
