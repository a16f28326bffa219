import { formatRelativeDay } from '@crm/core/time'
import moment, { type Moment } from 'moment-timezone'
import { takeDays } from '../understanding/days.ts'
import type { Utterance } from '../understanding/utterance.ts'

export interface Period {
  from: Date
  /** Not included. */
  to: Date
  /** As it ends a sentence: "today", "on Friday, January 8". */
  said: string
}

const NAMED =
  /\b(?:(this|last|next) (week|month|year)|(yesterday|last night)|(?:last|past) (\d{1,3}) days)\b/

/** `facing` settles whether "Monday" is the one gone by or the one to come. */
export function findPeriod(
  utterance: Utterance,
  now: Moment,
  facing: 'back' | 'ahead'
): Period | undefined {
  const today = now.clone().startOf('day')
  const [said, which, unit, yesterday, dayCount] = NAMED.exec(utterance.plain) ?? []
  if (said && (unit === 'week' || unit === 'month' || unit === 'year')) {
    const shift = which === 'last' ? -1 : which === 'next' ? 1 : 0
    const from = today
      .clone()
      .add(shift, unit)
      .startOf(unit === 'week' ? 'isoWeek' : unit)
    const namesAWeekday = /day\b/.test(utterance.plain)
    if (!namesAWeekday || which !== 'next') return span(from, from.clone().add(1, unit), said)
  }
  if (yesterday) return span(today.clone().subtract(1, 'day'), today, 'yesterday')
  if (dayCount)
    return span(today.subtract(Number(dayCount), 'days'), now, `in the last ${dayCount} days`)

  const namesNextWeekday = /\bnext\b/.test(utterance.plain)
  const looksBack = (facing === 'back' || /\blast\b/.test(utterance.plain)) && !namesNextWeekday
  const weekday = /\b\w+(?<!to)day\b/.exec(utterance.plain)?.[0]
  const { days, otherDays } = takeDays(utterance, now)
  const named = days ?? otherDays
  if (!named) return undefined
  const zone = now.tz() ?? 'UTC'
  const [from, last] = [moment.tz(named.from, zone), moment.tz(named.to, zone)]
  if (looksBack && from.isAfter(now)) {
    const step = weekday ? 'week' : from.diff(now, 'days') > 31 ? 'year' : 'month'
    const isTomorrow = /tomorrow/i.test(utterance.source)
    if (!isTomorrow) for (const day of [from, last]) day.subtract(1, step)
  }
  const onDay = formatRelativeDay(from.toDate(), zone, now.toDate()).replace(/^[A-Z]/, 'on $&')
  const stretch = `from ${from.format('MMMM D')} to ${last.format('MMMM D')}`
  return span(from, last.clone().add(1, 'day'), from.isSame(last) ? onDay : stretch)
}

function span(from: Moment, to: Moment, said: string): Period {
  return { from: from.toDate(), to: to.toDate(), said }
}
