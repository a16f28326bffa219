import { formatPhone } from '@crm/core/phone'
import { USUAL_APPOINTMENT_MIN } from '@crm/core/shapes/appointment'
import { addMinutes, formatDay, formatTime } from '@crm/core/time'
import { currentBusiness } from '../../db/current-business.ts'
import type { BusinessRow } from '../../db/schema/accounts.ts'
import type { AppointmentRow } from '../../db/schema/appointments.ts'
import type { Scope } from '../../db/scope.ts'
import { findFreeSlots } from '../../features/appointments/availability.ts'
import { upcomingAppointments } from '../../features/appointments/lookup.ts'
import type { Thread } from '../../features/inbox/thread.ts'
import { answerQuestion } from '../dialogue/answers.ts'
import type { Desk } from '../dialogue/desk.ts'
import { findSlotFor, fits, mentionsTime } from '../dialogue/slots.ts'
import { inSentence } from '../dialogue/wording.ts'
import type { Intent } from '../understanding/intent.ts'
import type { Heard } from '../understanding/understand.ts'
import { readInThread } from './read-in-thread.ts'

interface Reading {
  desk: Pick<Desk, 'now' | 'findSlot'> & { business: BusinessRow }
  heard: Heard
  knowsAddress: boolean
  visit: AppointmentRow | undefined
}

const OFFERS_APART_MIN = 180
const PLAIN_WORDS = /^[\p{L}\p{N} '’-]+$/u

/** Wordings of one reply, made only from the thread and the business's own data. */
export async function writeRulesDrafts(scope: Scope, thread: Thread): Promise<[string, string]> {
  const { contact, conversation, recent } = thread
  const business = await currentBusiness(scope)
  const unanswered = recent
    .slice(
      recent.findLastIndex(({ kind, direction }) => direction === 'out' && kind === 'reply') + 1
    )
    .filter(({ kind, direction }) => direction === 'in' && kind === 'reply')
  const visits = await upcomingAppointments(scope, contact.id)
  const lastWordAt = recent.findLast(({ kind }) => kind === 'reply')?.createdAt
  const justBooked = visits.find(({ createdAt }) => lastWordAt && createdAt > lastWordAt)

  const findSlot: Desk['findSlot'] = async (search) =>
    (await findFreeSlots(scope, search))[0]?.start
  const desk = { business, now: () => scope.now, findSlot }
  const ours = recent.findLast(({ direction }) => direction === 'out')
  const heardLatestFirst = unanswered
    .toReversed()
    .map((theirs) => readInThread(business, theirs, ours))
  const knowsAddress = Boolean(contact.address) || heardLatestFirst.some(({ address }) => address)

  let answer = justBooked && confirmation(business, justBooked)
  // The latest message that asks for something decides: a "thanks" after it does not.
  for (const heard of heardLatestFirst) {
    answer ??= await answerRequest({ desk, heard, knowsAddress, visit: visits[0] })
  }
  answer ??= smallTalk(heardLatestFirst[0])

  const name = contact.firstName && ` ${contact.firstName}`
  if (conversation.channel === 'email') {
    return [
      `Hi${name},\n\n${answer}\n\n${business.name}`,
      `Hello${name},\n\n${answer}\n\nThank you,\n${business.name}`,
    ]
  }
  return [
    `Hi${name}, it's ${business.name}. ${answer}`,
    `Hello${name}! ${answer} - ${business.name}`,
  ]
}

async function answerRequest(reading: Reading): Promise<string | undefined> {
  const { desk, heard, visit, knowsAddress } = reading
  const { business } = desk
  const wants = (...intents: Intent[]) => intents.some((intent) => heard.intents.includes(intent))
  const ourNumber = business.phoneNumber && formatPhone(business.phoneNumber, business.country)

  if (wants('danger')) return 'Please get to a safe place and call 911 now.'
  if (wants('emergency') && ourNumber)
    return `That sounds urgent. Please call us now at ${ourNumber}.`
  if (visit && wants('cancel')) {
    return `We have you down for ${describe(business, visit)}. Shall we cancel it, or find another time?`
  }
  if (visit && wants('move')) return offerTimes(reading, visit)
  if (
    visit &&
    (wants('confirm') ||
      (mentionsTime(heard) &&
        !heard.question &&
        fits(desk, visit.start, heard) &&
        !wants('booking')))
  ) {
    return confirmation(business, visit)
  }
  const fact =
    heard.question === 'assistant'
      ? undefined
      : answerQuestion(desk, heard, heard.service)?.join(' ')
  if (wants('person', 'call_back')) return 'We can give you a call. When is a good time?'
  if (wants('quote') && !mentionsTime(heard)) {
    const about = heard.topic && PLAIN_WORDS.test(heard.topic) ? ` for ${heard.topic}` : ''
    return `We can give you a quote${about}. Could you send ${knowsAddress ? '' : 'the address and '}a few details of the job?`
  }
  if (wants('booking', 'job') || (!fact && (mentionsTime(heard) || wants('move')))) {
    return [fact, await offerTimes(reading)].filter(Boolean).join(' ')
  }
  return fact
}

async function offerTimes({ desk, heard, knowsAddress }: Reading, moving?: AppointmentRow) {
  const { business } = desk
  const durationMin = moving?.durationMin ?? heard.service?.durationMin ?? USUAL_APPOINTMENT_MIN
  const wish = { days: heard.days, time: heard.time, moving }
  const first = await findSlotFor(desk, wish, durationMin)
  if (!first) return 'Which days and times suit you? We will see what we can do.'

  const askAddress = knowsAddress || moving ? '' : ' And what is the address?'
  const isAsWished = fits(desk, first, wish)
  if (isAsWished && heard.time && heard.time.fromMin === heard.time.toMin) {
    return `${dayAndTime(business, first)} is free. Shall we book it?${askAddress}`
  }
  const notBefore = addMinutes(first, Math.max(OFFERS_APART_MIN, durationMin))
  const second = await findSlotFor(desk, { ...wish, notBefore }, durationMin)
  const isSameDay =
    second && formatDay(second, business.timezone) === formatDay(first, business.timezone)
  const other =
    second && second > first
      ? ` or ${isSameDay ? formatTime(second, business.timezone) : dayAndTime(business, second)}`
      : ''
  const regret = isAsWished ? '' : 'We have nothing free then. '
  return `${regret}We can come ${dayAndTime(business, first)}${other}. Would that work?${askAddress}`
}

function smallTalk(heard: Heard | undefined): string {
  if (!heard) return 'Is there anything we can help you with?'
  if (heard.thanks && !heard.question && !heard.hasSubstance)
    return 'You are welcome. Let us know if you need anything else.'
  return 'Thanks for your message. We will look into it and get back to you.'
}

function confirmation(business: BusinessRow, visit: AppointmentRow): string {
  return `You are booked for ${describe(business, visit)}. See you then.`
}

function describe(business: BusinessRow, { service, start }: AppointmentRow): string {
  return `${inSentence(service)} on ${dayAndTime(business, start)}`
}

// A draft may be sent a day later, so it never says "tomorrow".
function dayAndTime({ timezone }: BusinessRow, instant: Date): string {
  return `${formatDay(instant, timezone)} at ${formatTime(instant, timezone)}`
}
