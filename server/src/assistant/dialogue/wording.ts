import { formatPhone } from '@crm/core/phone'
import { formatRelativeDay, inZone, MINUTE_MS } from '@crm/core/time'
import moment from 'moment-timezone'
import type { Desk, NextContact, Visit } from './desk.ts'
import { LINES } from './lines.ts'

const SHORTLY_MIN = 5
const list = new Intl.ListFormat('en-US')

export function greeting({ business: { name, greeting } }: Desk): string[] {
  const configured = splitSentences(greeting)
  const question = configured.at(-1)?.endsWith('?') ? configured.splice(-1) : [LINES.howToHelp]
  const namesBusiness = configured.join(' ').toLowerCase().includes(name.toLowerCase())
  const naming = configured.length > 0 ? `You've reached ${name}.` : `Thanks for calling ${name}.`
  return [...configured, ...(namesBusiness ? [] : [naming]), LINES.notice, ...question]
}

export function callBackGreeting(business: Desk['business'], topic?: string): string[] {
  const about = topic ? ` about ${topic}` : ''
  return [`Hello, this is ${business.name}, returning your call${about}.`, LINES.notice]
}

export function ourNumber({ phoneNumber, country }: Desk['business']): string[] {
  return phoneNumber ? [`You can reach us at ${formatPhone(phoneNumber, country)}.`] : []
}

export function messageForMachine(business: Desk['business']): string[] {
  return [
    `Hello, this is the automated assistant at ${business.name}, returning your call.`,
    ...ourNumber(business),
    LINES.shortGoodbye,
  ]
}

export const slotIsOpen = (desk: Desk, slot: Date) => `I can do ${dayAndTime(desk, slot)}.`
export const nextOpening = (desk: Desk, slot: Date) =>
  `The next opening is ${dayAndTime(desk, slot)}.`
export const booked = (desk: Desk, visit: Visit) =>
  `You're booked for ${dayAndTime(desk, visit.start)}.`
export const ownVisit = (desk: Desk, visit: Visit) =>
  `I have you down for ${inSentence(visit.service)}, ${dayAndTime(desk, visit.start)}.`
export const askCanText = (number: string) =>
  `Can I text you at the number ending in ${lastDigits(number)}?`

export function readBack(desk: Desk, visit: Omit<Visit, 'id'>): string {
  const where = visit.address ? `, at ${visit.address}` : ''
  return `That's for ${inSentence(visit.service)}, ${dayAndTime(desk, visit.start)}${where}.`
}

export function promise(desk: Desk, { channel, at }: NextContact, otherNumber?: string): string {
  const action = { sms: 'text you', email: 'e-mail you', call: 'call you back' }[channel]
  const where =
    otherNumber && channel !== 'email' ? ` at the number ending in ${lastDigits(otherNumber)}` : ''
  const minutes = Math.round((at.getTime() - desk.now().getTime()) / MINUTE_MS)
  const when =
    minutes <= SHORTLY_MIN
      ? 'shortly'
      : minutes < 60
        ? `in about ${Math.round(minutes / 5) * 5} minutes`
        : dayAndTime(desk, at, 'at about')
  return `We'll ${action}${where} ${when}.`
}

export function dayAndTime(desk: Desk, instant: Date, at = 'at'): string {
  const { timezone } = desk.business
  const time = clockTime(inZone(instant, timezone).format('HH:mm'))
  return `${formatRelativeDay(instant, timezone, desk.now())} ${at} ${time}`
}

/** "08:00" is said "8 AM". */
export function clockTime(timeOfDay: string): string {
  return moment.utc(timeOfDay, 'HH:mm').format('h:mm A').replace(':00', '')
}

/** "Drain Cleaning" reads "drain cleaning" in a sentence, and "AC repair" stays as it is. */
export function inSentence(title: string): string {
  return title.replace(/\b\p{Lu}(?=\p{Ll})/gu, (letter) => letter.toLowerCase())
}

export function listOf(items: string[]): string {
  return list.format(items)
}

function lastDigits(number: string): string {
  return [...number.slice(-4)].join(' ')
}

function splitSentences(text: string): string[] {
  const segments = new Intl.Segmenter('en', { granularity: 'sentence' }).segment(text)
  return [...segments].map(({ segment }) => segment.trim()).filter(Boolean)
}
