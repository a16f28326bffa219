import { textSigner } from './campaign-wording.ts'
import { greetingName, mergeTemplate, type MergeFields } from './merge-fields.ts'
import { formatPhone } from './phone.ts'
import type { MessageChannel } from './shapes/common.ts'
import type { FollowUpPurpose } from './shapes/follow-up.ts'
import { formatDay, formatTime, type Instant } from './time.ts'

export interface Wording {
  subject: string | null
  body: string
}

export interface WordingFacts {
  business: { name: string; timezone: string; country: string; phoneNumber: string | null }
  firstName: string
  topic?: string | null
  visit?: { service: string; start: Instant; address: string | null } | null
  /** There is no working e-mail address to send an estimate to. */
  lacksEmail: boolean
  /** They were given another time for this appointment, and must not take this for a second one. */
  isNewTime?: boolean
}

const CALL_FIELDS = {
  firstName: 'First name',
  businessName: 'Business',
  businessPhone: 'Phone',
  topic: 'Topic',
}
const VISIT_FIELDS = {
  ...CALL_FIELDS,
  service: 'Service',
  day: 'Day',
  time: 'Time',
  address: 'Address',
}

const EMAIL_REQUEST = 'Reply with your e-mail address and we will send the estimate there.'
const NEW_TIME = 'This is a new time.'

export function isAboutVisit(purpose: FollowUpPurpose): boolean {
  return purpose === 'booked' || purpose === 'reminder' || purpose === 'no_show'
}

export function fieldsFor(purpose: FollowUpPurpose): MergeFields {
  return isAboutVisit(purpose) ? VISIT_FIELDS : CALL_FIELDS
}

/** The message as the customer gets it. A text always names the business and says how to stop. */
export function composeFollowUp(
  purpose: FollowUpPurpose,
  channel: MessageChannel,
  template: Wording,
  facts: WordingFacts
): Wording {
  const values = mergeValues(facts)
  const body = mergeTemplate(template.body, values)
  const { name } = facts.business
  if (channel === 'email') {
    const subject = mergeTemplate(template.subject ?? '', values) || name
    return { subject: facts.isNewTime ? `New time: ${subject}` : subject, body }
  }
  const asksForEmail = purpose === 'wants_quote' && facts.lacksEmail && !/e-?mail/i.test(body)
  const text = [body, asksForEmail && EMAIL_REQUEST, facts.isNewTime && NEW_TIME]
    .filter(Boolean)
    .join(' ')
  return { subject: null, body: textSigner(text, name)(text) }
}

function mergeValues({ business, firstName, topic, visit }: WordingFacts) {
  const { name, phoneNumber, country, timezone } = business
  return {
    firstName: greetingName(firstName),
    businessName: name,
    businessPhone: phoneNumber && formatPhone(phoneNumber, country),
    topic: topic ?? visit?.service,
    service: visit?.service,
    day: visit && formatDay(visit.start, timezone),
    time: visit && formatTime(visit.start, timezone),
    address: visit?.address,
  }
}
