import { formatMoneyBriefly } from '@crm/core/money'
import { formatPhone } from '@crm/core/phone'
import { formatRelativeDay, formatTime } from '@crm/core/time'
import { toCardinal } from 'n2words/en-US'
import type { latestCampaign, Listed } from './tools.ts'
import type { View } from './views.ts'

export const ORB_LINES = {
  nothingHeard: "I didn't catch that.",
  cannotAnswer:
    "I can't answer that. Ask me about your leads, calls, follow-ups, messages, appointments, deals, estimates, invoices or campaigns.",
  cannotAct: "I can only look things up, so you'll need to do that in the app.",
  cannotCompare: "I can't answer by amount or age. I can narrow by status, day or person.",
  whoseNumber: 'Ask for a number by name, such as "What is Maria’s phone number?"',
  welcome: "You're welcome.",
  noCampaigns: "You haven't sent or scheduled a campaign yet.",
} as const

export interface Clockface {
  timezone: string
  now: Date
}

const LARGEST_SPELLED = 100
const MAX_READ_CHARACTERS = 200
const CAMPAIGN_STATES = {
  draft: 'is a draft',
  scheduled: 'is scheduled',
  sending: 'is going out now',
  paused: 'is paused',
  sent: 'has finished',
  cancelled: 'was cancelled',
}

/** "three open estimates", "one call", "no leads" */
export function counted(count: number, noun: string): string {
  return `${count === 0 ? 'no' : spelled(count)} ${noun.replace('(s)', count === 1 ? '' : 's')}`
}

export function worth(cents: number): string {
  return cents > 0 ? `, worth ${formatMoneyBriefly(cents)}` : ''
}

export function describeItem(view: View, item: Listed, clockface: Clockface): string {
  const when = dayAndTime(item.at, clockface)
  const price = item.cents ? formatMoneyBriefly(item.cents) : undefined
  const parts = [item.who, item.detail?.replace(/\.$/, ''), view.saysTime && when, price]
  return `${parts
    .filter(Boolean)
    .join(', ')
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase())}.`
}

export function describeNumber({ who, detail }: Listed, country: string): string {
  return detail ? `${who} is at ${formatPhone(detail, country)}.` : `I have no number for ${who}.`
}

export function describeLastCall({ who, at, detail }: Listed, clockface: Clockface): string {
  return `${who} last called ${dayAndTime(at, clockface)}. ${detail ?? 'There is no summary yet.'}`
}

export function describeMessage({ who, body }: { who: string; body: string }): string {
  const text = body.replace(/\s+/g, ' ').trim()
  const read = text.length > MAX_READ_CHARACTERS ? `${text.slice(0, MAX_READ_CHARACTERS)}…` : text
  return `${who} wrote: “${read}”`
}

export function andMore(total: number, listed: number): string[] {
  return listed > 0 && total > listed ? [`And ${spelled(total - listed)} more.`] : []
}

export function describeCampaign(
  campaign: NonNullable<Awaited<ReturnType<typeof latestCampaign>>>
) {
  const { name, status, total, sent, failed, skipped, waiting } = campaign
  const counts = Object.entries({ sent, failed, skipped, waiting })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${spelled(count)} ${label}`)
  const results = counts.length > 0 ? `: ${counts.join(', ')}` : ''
  return `You have ${counted(total, 'campaign(s)')} sent or scheduled. The latest, ${name}, ${CAMPAIGN_STATES[status]}${results}.`
}

function dayAndTime(at: Date, { timezone, now }: Clockface): string {
  return `${formatRelativeDay(at, timezone, now)} at ${formatTime(at, timezone)}`
}

function spelled(count: number): string {
  return count <= LARGEST_SPELLED ? toCardinal(count) : count.toLocaleString('en-US')
}
