import type { CallFindings } from '@crm/core/shapes/findings'
import { joinSentences } from '../../kernel/sentences.ts'
import type { Turn } from '../types.ts'
import type { DayRange } from '../understanding/days.ts'
import type { QuestionKind } from '../understanding/question.ts'
import type { Service } from '../understanding/service.ts'
import type { TimeRange } from '../understanding/time-of-day.ts'
import type { Desk, Visit } from './desk.ts'

export type VisitChange = 'cancel' | 'move' | 'confirm'

export interface BookingGoal {
  kind: 'booking'
  moving?: Visit
  days?: DayRange
  time?: TimeRange
  /** Nothing before this is offered, once the caller has asked for something later. */
  notBefore?: Date
  wantsSoonest?: boolean
  /** The offer last turned down. */
  refused?: Date
  /** Offered, and held only once the caller agrees to the read-back. */
  slot?: Date
  /** The job has changed since the offer, and may be too long for the slot. */
  isSlotInDoubt?: boolean
  /** The words to which a yes would agree. */
  readBack?: string
}

/** What the assistant is working towards. The next question follows from it and what is known. */
export type Goal =
  | { kind: 'open' }
  | BookingGoal
  | { kind: 'own_visit'; visit: Visit; change?: VisitChange; wish?: BookingGoal }
  | { kind: 'quote' }
  | { kind: 'message' }
  | { kind: 'urgent' }
  | { kind: 'closing' }

export type Asked =
  | 'how_to_help'
  | 'need'
  | 'name'
  | 'address'
  | 'time'
  | 'slot'
  | 'read_back'
  | 'correction'
  | 'visit_change'
  | 'cancel'
  | 'message'
  | 'offer_booking'
  | 'offer_call_back'
  | 'offer_transfer'
  | 'can_text'
  | 'number'
  | 'anything_else'
  | 'is_customer'

export interface Conversation {
  readonly desk: Desk
  goal: Goal
  asked: Asked
  timesAsked: Partial<Record<Asked, number>>
  /** Sentences gathered for the turn being built. */
  saying: string[]
  notes: Omit<CallFindings, 'outcome'>
  /** What has happened so far, from which the outcome follows. */
  reached: Set<'spoke' | 'spam' | 'customer' | 'message' | 'withdrew' | 'transfer_tried'>
  service?: Service
  /** Lets "and on Sunday?" be read as the same question again. */
  answeredLast?: QuestionKind
  /** The visit booked or moved in this call. */
  visit?: Visit
  /** The last promise made, so that it is not made twice. */
  promised?: string
  misunderstandings: number
}

const EXPECTS: Partial<Record<Asked, Turn['expects']>> = {
  number: 'phone_number',
  slot: 'short',
  read_back: 'short',
  cancel: 'short',
  can_text: 'short',
  offer_booking: 'short',
  offer_call_back: 'short',
  offer_transfer: 'short',
}

export function startConversation(desk: Desk): Conversation {
  return {
    desk,
    goal: { kind: 'open' },
    asked: 'how_to_help',
    timesAsked: {},
    saying: [],
    notes: {},
    reached: new Set(),
    misunderstandings: 0,
  }
}

export function say(talk: Conversation, ...sentences: string[]): void {
  talk.saying.push(...sentences)
}

export function ask(talk: Conversation, asked: Asked, ...question: string[]): Turn {
  talk.asked = asked
  talk.timesAsked[asked] = timesAsked(talk, asked) + 1
  return { ...endTurn(talk, 'listen', ...question), expects: EXPECTS[asked] ?? 'open' }
}

export function endTurn(talk: Conversation, next: Turn['next'], ...sentences: string[]): Turn {
  return { say: [...talk.saying.splice(0), ...sentences], next }
}

/** Everything but the closing question is heard out, even if the caller talks over it. */
export function heardInFull(turn: Turn): Turn {
  return { ...turn, mustHear: turn.say.length - 1 }
}

export function timesAsked(talk: Conversation, asked: Asked): number {
  return talk.timesAsked[asked] ?? 0
}

export function nameOf(talk: Conversation) {
  return talk.notes.callerName ?? talk.desk.caller.name
}

export function addToMessage({ notes }: Conversation, text: string): void {
  if (!notes.message?.includes(text))
    notes.message = notes.message ? joinSentences([notes.message, text]) : text
}
