import { USUAL_APPOINTMENT_MIN } from '@crm/core/shapes/appointment'
import { addMinutes } from '@crm/core/time'
import type { Turn } from '../types.ts'
import type { Heard } from '../understanding/understand.ts'
import {
  ask,
  heardInFull,
  nameOf,
  say,
  timesAsked,
  type BookingGoal,
  type Conversation,
} from './conversation.ts'
import type { Visit } from './desk.ts'
import { LINES } from './lines.ts'
import { findingsOf } from './outcome.ts'
import { findSlotFor, fits, LATER_BY_MIN } from './slots.ts'
import * as wording from './wording.ts'

const GENERAL_VISIT = { name: 'General service', durationMin: USUAL_APPOINTMENT_MIN }
const MAX_ADDRESS_ASKS = 2
const MAX_READ_BACKS = 6

export function beginBooking(talk: Conversation, goal: BookingGoal = { kind: 'booking' }): void {
  talk.goal = goal
  talk.notes.leftUnconfirmed = true
  talk.timesAsked.time = talk.timesAsked.read_back = 0
}

/** The next question of a booking, or nothing when the goal has changed. */
export async function continueBooking(
  talk: Conversation,
  goal: BookingGoal
): Promise<Turn | undefined> {
  if (goal.slot && goal.isSlotInDoubt) {
    const search = {
      from: goal.slot,
      durationMin: jobOf(talk, goal).durationMin,
      movingId: goal.moving?.id,
    }
    const slot = await talk.desk.findSlot(search)
    if (slot?.getTime() !== goal.slot.getTime()) goal.slot = undefined
  }
  goal.isSlotInDoubt = false
  const hasWish = Boolean(goal.days ?? goal.time ?? goal.wantsSoonest)
  if (!goal.slot && !hasWish) {
    if (!goal.moving && lacksNeed(talk)) return ask(talk, 'need', LINES.askNeed)
    if (timesAsked(talk, 'time') === 0) return ask(talk, 'time', LINES.askTime)
  }
  if (!goal.slot) {
    goal.slot = await findSlotFor(talk.desk, goal, jobOf(talk, goal).durationMin)
    if (!goal.slot) return handOver(talk, LINES.nothingOpen)
    const isAsWished = fits(talk.desk, goal.slot, goal)
    if (!isAsWished) say(talk, LINES.timeNotOpen)
    if (missingDetail(talk, goal)) {
      const isExact = isAsWished && goal.time !== undefined && goal.time.fromMin === goal.time.toMin
      say(talk, (isAsWished ? wording.slotIsOpen : wording.nextOpening)(talk.desk, goal.slot))
      if (!isExact) return ask(talk, 'slot', LINES.askSlot)
    } else if (!isAsWished) {
      say(talk, LINES.nearestInstead)
    }
  }
  switch (missingDetail(talk, goal)) {
    case 'need':
      return ask(talk, 'need', LINES.askNeed)
    case 'number':
      return ask(talk, 'number', LINES.askNumber)
    case 'name':
      return ask(talk, 'name', LINES.askName)
    case 'address':
      return ask(
        talk,
        'address',
        timesAsked(talk, 'address') ? LINES.askAddressAgain : LINES.askAddress
      )
    default:
      return readBack(talk, goal, goal.slot)
  }
}

/** Books only on a clear yes to a read-back that nothing in the same breath has changed. */
export async function hearReadBackAnswer(talk: Conversation, goal: BookingGoal, heard: Heard) {
  if (!goal.slot || !isConsent(heard)) return
  const visit = proposal(talk, goal, goal.slot)
  if (wording.readBack(talk.desk, visit) !== goal.readBack) return

  const saved = goal.moving
    ? await talk.desk.move({ ...visit, id: goal.moving.id })
    : await talk.desk.book(visit, findingsOf(talk))
  if (!saved) {
    goal.slot = undefined
    say(talk, LINES.justTaken)
    return
  }
  const isNew = !goal.moving || talk.notes.appointmentChange === 'booked'
  Object.assign(talk.notes, {
    appointmentId: saved.id,
    appointmentChange: isNew ? 'booked' : 'moved',
  })
  talk.visit = saved
  talk.goal = { kind: 'closing' }
  talk.notes.leftUnconfirmed = undefined
  say(talk, wording.booked(talk.desk, saved))
  if (!saved.address) say(talk, LINES.addressToFollow)
}

/** After a bare "no": asks what would suit instead, and never offers the same slot unasked. */
export function askForCorrection(talk: Conversation, goal: BookingGoal, heard: Heard): Turn {
  if (/address|street/i.test(heard.text)) {
    talk.notes.address = undefined
    return ask(talk, 'address', LINES.askAddressAgain)
  }
  if (talk.asked === 'read_back' && !goal.moving && !/time|day|work/i.test(heard.text)) {
    return ask(talk, 'correction', LINES.askWhatToChange)
  }
  const notBefore = goal.slot && addMinutes(goal.slot, LATER_BY_MIN)
  talk.goal = {
    kind: 'booking',
    moving: goal.moving,
    days: goal.days,
    notBefore,
    refused: goal.slot,
  }
  return ask(talk, 'time', LINES.askTime)
}

export function isConsent(heard: Heard): boolean {
  const changesSubject =
    heard.question !== undefined || heard.name !== undefined || heard.hasSubstance
  return heard.answer === 'yes' && !heard.hesitates && (heard.isFirm || !changesSubject)
}

export function lacksNeed(talk: Conversation): boolean {
  return !talk.notes.need && timesAsked(talk, 'need') === 0
}

export function lacksName(talk: Conversation): boolean {
  return !nameOf(talk) && timesAsked(talk, 'name') === 0
}

export function lacksNumber(talk: Conversation): boolean {
  return !talk.desk.caller.number && !talk.notes.replyNumber && timesAsked(talk, 'number') === 0
}

function missingDetail(talk: Conversation, goal: BookingGoal) {
  if (goal.moving) return undefined
  const lacksAddress = !addressOf(talk, goal) && timesAsked(talk, 'address') < MAX_ADDRESS_ASKS
  // Once the time and place are known, the job and the name can wait until the slot is safe.
  if (!lacksAddress) return lacksNumber(talk) ? 'number' : undefined
  if (lacksNeed(talk)) return 'need'
  return lacksName(talk) ? 'name' : 'address'
}

function readBack(talk: Conversation, goal: BookingGoal, slot: Date): Turn | undefined {
  if (timesAsked(talk, 'read_back') >= MAX_READ_BACKS) return handOver(talk, LINES.notConfirmed)
  goal.readBack = wording.readBack(talk.desk, proposal(talk, goal, slot))
  const question = goal.moving ? LINES.askToMove : LINES.askToBook
  return heardInFull(ask(talk, 'read_back', goal.readBack, question))
}

function proposal(talk: Conversation, goal: BookingGoal, start: Date): Omit<Visit, 'id'> {
  const { name, durationMin } = jobOf(talk, goal)
  return { service: name, durationMin, start, address: addressOf(talk, goal) ?? null }
}

function jobOf({ service, desk }: Conversation, { moving }: BookingGoal) {
  if (moving) return { name: moving.service, durationMin: moving.durationMin }
  const [only, another] = desk.business.services
  return service ?? (another ? undefined : only) ?? GENERAL_VISIT
}

function addressOf({ notes, desk }: Conversation, { moving }: BookingGoal) {
  return notes.address ?? moving?.address ?? desk.caller.address
}

function handOver(talk: Conversation, why: string): undefined {
  say(talk, why)
  talk.goal = { kind: 'closing' }
}
