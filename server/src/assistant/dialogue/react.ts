import { inZone } from '@crm/core/time'
import moment from 'moment-timezone'
import type { Turn } from '../types.ts'
import { understand, type Heard, type Listening } from '../understanding/understand.ts'
import { askForCorrection, hearReadBackAnswer } from './booking.ts'
import { finish } from './closing.ts'
import {
  addToMessage,
  ask,
  say,
  timesAsked,
  type Asked,
  type Conversation,
} from './conversation.ts'
import type { Desk } from './desk.ts'
import { LINES } from './lines.ts'
import { noteFacts, noteQuestion } from './note-taking.ts'
import { beginBookingOrVisitChange, hearVisitAnswer, reviseBookedVisit } from './own-visit.ts'
import { askForPerson, followRequest, interrupt } from './requests.ts'
import { takeWish } from './slots.ts'

/** A turn of its own, or whether the words moved the call along. */
export type Reaction = Turn | 'understood' | 'not_understood'

const EXPECTING: Partial<Record<Asked, Listening['expecting']>> = {
  name: 'name',
  address: 'address',
  need: 'need',
  time: 'time',
  slot: 'time',
  read_back: 'time',
  correction: 'time',
}

export async function listen(
  talk: Conversation,
  text: string,
  heardQuestion: boolean
): Promise<Heard> {
  const { desk, goal } = talk
  const { timezone, services, hours } = desk.business
  const heard = understand(text, {
    now: inZone(desk.now(), timezone),
    services,
    expecting: heardQuestion ? EXPECTING[talk.asked] : undefined,
    isEverOpenAt: (minute) =>
      hours.some(({ open, close }) => minutesOf(open) <= minute && minute < minutesOf(close)),
  })
  if (!heardQuestion) return { ...heard, answer: undefined }
  const followsUpOnHours =
    talk.answeredLast === 'hours' && heard.days && !heard.time && heard.intents.length === 0
  if (followsUpOnHours && goal.kind === 'closing' && !heard.thanks)
    return { ...heard, question: 'hours' }
  return goal.kind === 'open' && heard.hasSubstance && !heard.time
    ? withModelsView(desk, heard)
    : heard
}

/** The model places what the rules could not, and corrects a vague reading only when it is sure. */
async function withModelsView(desk: Desk, heard: Heard): Promise<Heard> {
  const isPressing = heard.intents.includes('danger') || heard.intents.includes('emergency')
  const maySell = heard.makesAnOffer && !heard.service && !isPressing
  const guess = heard.isVague || maySell ? await desk.guessIntent?.(heard.text) : undefined
  // Customers talk about billing and websites too, so likeness to a pitch is only half the proof.
  if (guess?.wants === 'spam') {
    return maySell ? { ...heard, intents: ['spam'], question: undefined } : heard
  }
  const isUnplaced = heard.intents.length === 0
  if (!guess || !heard.isVague || !(isUnplaced || guess.isSure)) return heard
  const { wants } = guess
  if (wants === 'hours' || wants === 'services' || wants === 'location' || wants === 'other') {
    return isUnplaced ? { ...heard, question: wants } : heard
  }
  const hidesAJob = heard.intents.length > 0 && (wants === 'message' || wants === 'person')
  return hidesAJob ? heard : { ...heard, intents: [wants], question: undefined }
}

export async function react(talk: Conversation, heard: Heard): Promise<Reaction> {
  const gaveFact = noteFacts(talk, heard)
  const interruption = interrupt(talk, heard)
  if (interruption) return interruption
  const offer = noteQuestion(talk, heard)

  const goalBefore = talk.goal
  const answer = await hearAnswer(talk, heard, gaveFact)
  if (typeof answer === 'object') return answer
  // "Yes, cancel it" has been dealt with, and must not start the same request again.
  const wasSettled = talk.goal !== goalBefore && goalBefore.kind === 'own_visit'
  const madeRequest = !wasSettled && (await followRequest(talk, heard))

  const isMidBooking = talk.goal.kind === 'booking' && (gaveFact || madeRequest)
  if (heard.saysGoodbye && !isMidBooking) return finish(talk)
  if (offer && talk.goal.kind === 'closing') return offer()
  const isUnderstood = gaveFact || answer || madeRequest || heard.question !== undefined
  if (isUnderstood) return 'understood'
  return hearSmallTalk(talk, heard)
}

/** Reads the words as the answer to the question just asked. */
async function hearAnswer(
  talk: Conversation,
  heard: Heard,
  gaveFact: boolean
): Promise<Turn | boolean> {
  const { goal, asked } = talk
  const isYes = heard.answer === 'yes'
  const isPlain = !gaveFact && heard.intents.length === 0 && !heard.question

  if (goal.kind === 'booking') {
    const gaveWish = heard.question !== 'hours' && takeWish(talk.desk, goal, heard)
    if (heard.namesNoRealDay) return ask(talk, 'time', LINES.noSuchDay, LINES.askTime)
    if (asked === 'read_back') await hearReadBackAnswer(talk, goal, heard)
    const isRefusal = heard.answer === 'no' && (asked === 'read_back' || asked === 'slot')
    const needsCorrection = isRefusal || (asked === 'correction' && !isYes)
    if (needsCorrection && isPlain && !gaveWish && !heard.givesUp && !heard.saysGoodbye) {
      return askForCorrection(talk, goal, heard)
    }
    return gaveWish || talk.goal !== goal
  }
  if (goal.kind === 'own_visit') {
    await hearVisitAnswer(talk, goal, heard)
    return heard.answer !== undefined || heard.wantsAnother || goal.change === 'confirm'
  }
  if (talk.visit && reviseBookedVisit(talk, talk.visit, heard)) return true

  if (asked === 'message' && (heard.hasSubstance || heard.topic || heard.intents.length > 0)) {
    if (!heard.isDone && !heard.givesUp) addToMessage(talk, heard.text)
    return true
  }
  if (asked === 'offer_transfer' && isYes) return askForPerson(talk) ?? true
  if (asked === 'offer_booking' && isYes && !heard.intents.includes('quote')) {
    await beginBookingOrVisitChange(talk, heard)
  } else if (asked === 'offer_call_back' && isYes) {
    talk.notes.askedForCallBack = true
    talk.reached.add('message')
  } else if (asked === 'offer_booking' && heard.answer === 'no') {
    talk.reached.add('withdrew')
    talk.goal = { kind: talk.notes.message ? 'message' : 'closing' }
  } else if (asked === 'can_text' && heard.answer === 'no' && !heard.isDone) {
    talk.notes.takesNoTexts = true
  }
  return talk.goal !== goal
}

async function hearSmallTalk(talk: Conversation, heard: Heard): Promise<Reaction> {
  const { asked, goal } = talk
  const isWrappingUp = goal.kind === 'closing' || goal.kind === 'open'
  const declinesMore = asked === 'anything_else' && (heard.answer === 'no' || heard.thanks)
  if (declinesMore || (heard.isDone && isWrappingUp)) {
    if (goal.kind === 'open') talk.reached.add('withdrew')
    return finish(talk)
  }
  if (asked === 'anything_else' && heard.answer === 'yes' && !heard.hasSubstance) {
    return ask(talk, 'anything_else', LINES.whatElse)
  }
  if (heard.declinesToSay && asked === 'address') talk.timesAsked.address = Infinity
  if (heard.backsOut && !heard.hasSubstance && goal.kind === 'open') {
    talk.reached.add('withdrew')
    say(talk, LINES.noProblem)
    return 'understood'
  }
  const isAnswer = Boolean(heard.answer) || heard.declinesToSay || heard.isDone || heard.thanks
  if (isAnswer && goal.kind !== 'open') return 'understood'
  if (heard.greets && !heard.topic && heard.text.split(' ').length < 8) return 'understood'
  if (!heard.hasSubstance) return 'not_understood'
  addToMessage(talk, heard.text)
  if (goal.kind === 'open') talk.reached.delete('withdrew')
  const maybeAJob = heard.topic !== undefined && heard.speaksAsCustomer
  if (goal.kind === 'open' && maybeAJob && timesAsked(talk, 'offer_booking') === 0) {
    return ask(talk, 'offer_booking', LINES.noted, LINES.offerBooking)
  }
  if (goal.kind === 'open' || goal.kind === 'booking') return 'not_understood'
  say(talk, LINES.noted)
  return 'understood'
}

function minutesOf(timeOfDay: string): number {
  return moment.duration(timeOfDay).asMinutes()
}
