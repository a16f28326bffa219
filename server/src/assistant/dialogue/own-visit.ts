import type { Turn } from '../types.ts'
import type { Heard } from '../understanding/understand.ts'
import { beginBooking, isConsent } from './booking.ts'
import {
  addToMessage,
  ask,
  heardInFull,
  say,
  timesAsked,
  type BookingGoal,
  type Conversation,
  type Goal,
  type VisitChange,
} from './conversation.ts'
import type { Visit } from './desk.ts'
import { LINES } from './lines.ts'
import { fits, mentionsTime, takeWish } from './slots.ts'
import * as wording from './wording.ts'

type OwnVisitGoal = Extract<Goal, { kind: 'own_visit' }>

const MAX_ASKS = 2

/** The caller asked to confirm, move or cancel. */
export async function beginVisitChange(talk: Conversation, change: VisitChange, heard: Heard) {
  const { goal, desk } = talk
  const visits = await desk.upcomingVisits()
  const named = change === 'move' ? heard.otherDays : (heard.otherDays ?? heard.days)
  const visit =
    visits.find(({ start }) => named && fits(desk, start, { days: named })) ??
    (goal.kind === 'own_visit' ? goal.visit : (talk.visit ?? visits[0]))
  if (visit) {
    talk.goal = { kind: 'own_visit', visit, change, wish: wishOf(goal) }
    talk.timesAsked.cancel = 0
    talk.notes.leftUnconfirmed = true
  } else {
    say(talk, LINES.noVisitFound)
    addToMessage(talk, heard.text)
    talk.reached.add('message')
    talk.goal = { kind: 'closing' }
  }
  if (talk.goal.kind === 'own_visit' && change === 'move') beginMove(talk, talk.goal, heard)
}

/** A caller who already has a visit is asked about it before being given a second one. */
export async function beginBookingOrVisitChange(talk: Conversation, heard: Heard): Promise<void> {
  const wish: BookingGoal = { kind: 'booking' }
  takeWish(talk.desk, wish, heard)
  beginBooking(talk, wish)
  const [visit] = heard.wantsAnother ? [] : await talk.desk.upcomingVisits()
  if (!visit) return
  const asksForTheSame = heard.time !== undefined && fits(talk.desk, visit.start, heard)
  talk.goal = { kind: 'own_visit', visit, wish, change: asksForTheSame ? 'confirm' : undefined }
}

export function continueVisitChange(talk: Conversation, goal: OwnVisitGoal): Turn | undefined {
  const described = wording.ownVisit(talk.desk, goal.visit)
  if (goal.change === 'confirm') {
    say(talk, described)
    settle(talk, goal.visit, 'confirmed')
  } else if (goal.change === 'cancel') {
    if (timesAsked(talk, 'cancel') < MAX_ASKS) {
      return heardInFull(ask(talk, 'cancel', described, LINES.askToCancel))
    }
    say(talk, LINES.notConfirmed)
    talk.goal = { kind: 'closing' }
  } else if (timesAsked(talk, 'visit_change') === 0) {
    return ask(talk, 'visit_change', described, LINES.askVisitChange)
  } else {
    beginBooking(talk, goal.wish)
  }
  return undefined
}

export async function hearVisitAnswer(talk: Conversation, goal: OwnVisitGoal, heard: Heard) {
  if (talk.asked === 'cancel') {
    const repeatsRequest =
      heard.intents[0] === 'cancel' && heard.answer !== 'no' && !heard.hesitates
    if (mentionsTime(heard) && !fits(talk.desk, goal.visit.start, heard)) {
      beginMove(talk, goal, heard)
    } else if (heard.answer === 'no' || heard.intents[0] === 'confirm') {
      goal.change = 'confirm'
    } else if (repeatsRequest || (isConsent(heard) && !heard.intents.includes('move'))) {
      await talk.desk.cancel(goal.visit.id)
      say(talk, LINES.cancelled)
      talk.visit = undefined
      settle(talk, goal.visit, 'cancelled')
    }
  } else if (/\b(?:keep|leave)\b/i.test(heard.text) && !heard.wantsAnother) {
    goal.change = 'confirm'
  } else if (/\b(?:change|instead)\b/i.test(heard.text)) {
    beginMove(talk, goal, heard)
  } else if (goal.wish && mentionsTime(heard)) {
    takeWish(talk.desk, goal.wish, heard)
  }
}

/** A new time or address given after the booking changes it, through another read-back. */
export function reviseBookedVisit(talk: Conversation, visit: Visit, heard: Heard): boolean {
  const hasNewAddress = heard.address !== undefined && heard.address !== visit.address
  if (heard.question || (fits(talk.desk, visit.start, heard) && !hasNewAddress)) return false
  const goal: BookingGoal = { kind: 'booking', moving: visit, slot: visit.start }
  takeWish(talk.desk, goal, heard)
  beginBooking(talk, goal)
  return true
}

function beginMove(talk: Conversation, { visit, wish }: OwnVisitGoal, heard: Heard): void {
  const goal: BookingGoal = { ...wish, kind: 'booking', moving: visit, slot: undefined }
  takeWish(talk.desk, goal, heard)
  if (timesAsked(talk, 'visit_change') === 0) say(talk, wording.ownVisit(talk.desk, visit))
  beginBooking(talk, goal)
}

function wishOf(goal: Goal): BookingGoal | undefined {
  if (goal.kind === 'booking') return goal
  return goal.kind === 'own_visit' ? goal.wish : undefined
}

function settle(talk: Conversation, visit: Visit, change: 'confirmed' | 'cancelled'): void {
  const confirmsThisCall = change === 'confirmed' && talk.visit?.id === visit.id
  if (!confirmsThisCall)
    Object.assign(talk.notes, { appointmentId: visit.id, appointmentChange: change })
  talk.notes.leftUnconfirmed = undefined
  talk.goal = { kind: 'closing' }
}
