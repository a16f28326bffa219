import { compileTemplate, greetingName, mergeTemplate } from './merge-fields.ts'
import { formatPhone } from './phone.ts'
import type { MessageChannel } from './shapes/common.ts'
import { straightenText } from './sms-segments.ts'

export const CAMPAIGN_FIELDS = {
  firstName: 'First name',
  businessName: 'Business',
  businessPhone: 'Phone',
  lastName: 'Last name',
} as const

export const DEFAULT_SUBJECT = 'A message from {{businessName}}'

export interface CampaignWording {
  channel: MessageChannel
  subject?: string | null
  body: string
}

export interface Signer {
  name: string
  phoneNumber: string | null
  country: string
}

export interface Addressee {
  firstName: string
  lastName: string | null
}

export type Composer = (addressee: Addressee) => { subject: string | null; body: string }

const OPT_OUT_LINE = 'Reply STOP to opt out.'
const SAYS_HOW_TO_STOP =
  /\b(?:reply|text|txt)(?: with| back)? ["']?stop["']?(?: (?:to|2) |[.!]|$)|\bstop ?(?:to|2|=) ?(?:opt|end|quit|cancel|stop|unsub)/im

/** Exactly what each person gets, for the preview and for sending alike. */
export function campaignComposer(wording: CampaignWording, business: Signer): Composer {
  const names = Object.keys(CAMPAIGN_FIELDS)
  const subject = compileTemplate(wording.subject?.trim() || DEFAULT_SUBJECT, names)
  const body = compileTemplate(wording.body, names)
  const shared = {
    businessName: business.name,
    businessPhone: business.phoneNumber && formatPhone(business.phoneNumber, business.country),
  }
  const sign = textSigner(mergeTemplate(wording.body, shared), business.name)
  return ({ firstName, lastName }) => {
    const values = {
      ...shared,
      firstName: greetingName(firstName),
      lastName: greetingName(lastName),
    }
    return wording.channel === 'sms'
      ? { subject: null, body: sign(body(values)) }
      : { subject: subject(values).replace(/\s+/g, ' '), body: body(values) }
  }
}

/** Names the business and says how to opt out, each unless the author's own words already do. */
export function textSigner(ownWords: string, businessName: string): (text: string) => string {
  const plain = straightenText(ownWords)
  const isNamed = wordsOf(plain).includes(wordsOf(businessName))
  const opening = isNamed ? '' : `${businessName}: `
  const saysHowToStop = SAYS_HOW_TO_STOP.test(plain)
  return (text) => {
    const closing = saysHowToStop ? '' : `${/[.!?]$/.test(text) ? ' ' : '\n'}${OPT_OUT_LINE}`
    return straightenText(opening + text + closing)
  }
}

function wordsOf(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `
}
