import { parsePhone } from '@crm/core/phone'
import type { Turn } from '../types.ts'
import { lacksName, lacksNeed, lacksNumber } from './booking.ts'
import { ask, endTurn, say, timesAsked, type Conversation } from './conversation.ts'
import type { NextContact } from './desk.ts'
import { LINES } from './lines.ts'
import { findingsOf } from './outcome.ts'
import * as wording from './wording.ts'

const MAX_CLOSING_QUESTIONS = 4

/** Makes sure that the caller can be reached, says what happens next, and offers more help. */
export async function continueClosing(talk: Conversation): Promise<Turn> {
  const { desk, notes } = talk
  const { number } = desk.caller
  if (notes.appointmentChange === 'booked' && lacksNeed(talk))
    return ask(talk, 'need', LINES.askNeed)
  if (lacksName(talk) && !notes.stopRequest) return ask(talk, 'name', LINES.askName)

  const canAskNumber = !notes.replyNumber && timesAsked(talk, 'number') === 0
  if (lacksNumber(talk) && findingsOf(talk).outcome !== 'question') {
    return ask(talk, 'number', LINES.askNumber)
  }
  const next = await desk.nextContact(findingsOf(talk))
  if (number && canAskNumber && next?.channel === 'sms') {
    if (takesNoTexts(talk)) return ask(talk, 'number', LINES.askMobile)
    if (!desk.caller.takesTexts && timesAsked(talk, 'can_text') === 0) {
      return ask(talk, 'can_text', wording.askCanText(number))
    }
  }
  // The team may be trying to ring this caller, so an urgent call frees the line.
  if (notes.urgent || timesAsked(talk, 'anything_else') >= MAX_CLOSING_QUESTIONS)
    return finish(talk)
  promiseNextContact(talk, next)
  return ask(talk, 'anything_else', LINES.anythingElse)
}

export async function finish(talk: Conversation): Promise<Turn> {
  // Someone who was offered a time may otherwise wait in for a visit that nobody will make.
  if (talk.goal.kind === 'booking' && talk.goal.slot) say(talk, LINES.notConfirmed)
  if (talk.notes.urgent) say(talk, LINES.passedOn)
  else if (talk.reached.has('spoke')) {
    promiseNextContact(talk, await talk.desk.nextContact(findingsOf(talk)))
  }
  return endTurn(talk, 'hang_up', LINES.goodbye)
}

export function takeReplyNumber(talk: Conversation, digits: string): boolean {
  const { business, caller } = talk.desk
  const number = parsePhone(digits, business.country)
  if (number && number !== caller.number) talk.notes.replyNumber = number
  return number !== null
}

function promiseNextContact(talk: Conversation, next: NextContact | undefined): void {
  const { replyNumber } = talk.notes
  if (!next || talk.promised === next.channel + (replyNumber ?? '')) return
  if (next.channel === 'sms' && takesNoTexts(talk) && !replyNumber) return
  talk.promised = next.channel + (replyNumber ?? '')
  say(talk, wording.promise(talk.desk, next, replyNumber))
}

function takesNoTexts(talk: Conversation): boolean {
  return talk.desk.caller.takesTexts === false || talk.notes.takesNoTexts === true
}
