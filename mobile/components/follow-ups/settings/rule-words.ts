import type { SendingWindow } from '@crm/core/sending-window'
import type { Channel } from '@crm/core/shapes/common'
import type { RuleName } from '@crm/core/shapes/follow-up'
import type { FollowUpRule } from '@crm/core/shapes/follow-up-rules'
import moment from 'moment-timezone'
import { counted, dotted, formatMinutes } from '@/lib/words'
import { CHANNEL_NAMES } from '../follow-up-words'

const DAY_MIN = 24 * 60
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0]

export const RULE_HINTS: Record<RuleName, string> = {
  wants_quote: 'The caller asked what a job would cost.',
  booked: 'The caller booked a visit, or a visit was moved.',
  missed: 'The call never connected, or they hung up before speaking.',
  voicemail: 'The assistant took a message.',
  question: 'The caller asked something and needed nothing more.',
  transferred: 'The call was put through to one of you.',
  reminder: 'Goes 24 hours and 2 hours before a visit.',
  no_show: 'A visit was not marked completed within 30 minutes of its end.',
}

export const CHANNEL_HINTS: Record<Channel, string> = {
  call: 'Up to 3 tries in 24 hours, then one text, then it needs you.',
  sms: 'Every text names the business and says how to opt out.',
  email: 'With no working e-mail address on file, the text goes instead.',
}

export function describeDelay(delayMin: number): string {
  if (delayMin === 0) return 'At once'
  const isWholeDays = delayMin % DAY_MIN === 0
  return `After ${isWholeDays ? counted(delayMin / DAY_MIN, 'day') : formatMinutes(delayMin)}`
}

export function describeRule(name: RuleName, { enabled, channel, delayMin }: FollowUpRule): string {
  if (!enabled) return 'Off'
  return dotted(
    channel === 'email' ? 'E-mail, or else a text' : CHANNEL_NAMES[channel],
    name === 'reminder' ? '24 hr and 2 hr before' : describeDelay(delayMin).toLowerCase()
  )
}

export function describeWindow({ open, close, days }: SendingWindow): string {
  const clock = (time: string) => moment(time, 'HH:mm').format('h:mm A')
  const dayNames = DAYS_FROM_MONDAY.filter((day) => days.includes(day)).map((day) =>
    moment.weekdaysShort(day)
  )
  return dotted(
    `${clock(open)} to ${clock(close)}`,
    days.length === 7 ? 'every day' : dayNames.join(', ')
  )
}
