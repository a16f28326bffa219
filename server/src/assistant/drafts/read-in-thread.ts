import { addMinutes, inZone, isOpenAt } from '@crm/core/time'
import type { BusinessRow } from '../../db/schema/accounts.ts'
import type { MessageRow } from '../../db/schema/messages.ts'
import { understand, type Heard } from '../understanding/understand.ts'

const MAX_READ_LENGTH = 1000
const DAY_MIN = 24 * 60
const FIRST_CHOICE = /^.*?\d\s?[ap]m\b/is

/** A customer's message, read as the answer to ours: "11 works" means the day that we offered. */
export function readInThread(
  business: BusinessRow,
  theirs: MessageRow,
  ours: MessageRow | undefined
): Heard {
  const choice =
    ours?.body.includes('?') && FIRST_CHOICE.exec(ours.body.slice(0, MAX_READ_LENGTH))?.[0]
  const offer = ours && choice ? listen(business, { ...ours, body: choice }) : undefined
  const heard = listen(business, theirs, offer?.days && 'time')
  const agrees = heard.answer === 'yes' && !heard.hesitates
  if (offer?.days && !heard.days && (heard.time || agrees)) {
    return { ...heard, days: offer.days, time: heard.time ?? offer.time }
  }
  const takesUpOffer = agrees && heard.isFirm && ours?.kind === 'campaign'
  return takesUpOffer ? { ...heard, intents: [...heard.intents, 'booking'] } : heard
}

// "Tomorrow" counts from when it was written.
function listen(business: BusinessRow, { body, createdAt }: MessageRow, expecting?: 'time'): Heard {
  const now = inZone(createdAt, business.timezone)
  const midnight = now.clone().startOf('day').toDate()
  const week = Array.from({ length: 7 }, (_, day) => day * DAY_MIN)
  return understand(body.slice(0, MAX_READ_LENGTH), {
    now,
    expecting,
    services: business.services,
    isEverOpenAt: (minute) =>
      week.some((day) => isOpenAt(business, addMinutes(midnight, day + minute))),
  })
}
