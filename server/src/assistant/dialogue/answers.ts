import type { OpeningHours } from '@crm/core/shapes/business'
import { isOpenAt } from '@crm/core/time'
import moment from 'moment-timezone'
import type { Service } from '../understanding/service.ts'
import type { Heard } from '../understanding/understand.ts'
import type { Desk } from './desk.ts'
import { clockTime, inSentence, listOf } from './wording.ts'

const MAX_SERVICES_NAMED = 6
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

/** An answer from the business's own data, or nothing when the data does not hold one. */
export function answerQuestion(
  desk: Pick<Desk, 'business' | 'now'>,
  heard: Heard,
  service?: Service
): string[] | undefined {
  const { services, postalAddress, hours } = desk.business
  switch (heard.question) {
    case 'hours':
      return hours.length > 0 ? describeHours(desk, heard) : undefined
    case 'services': {
      const names = services.slice(0, MAX_SERVICES_NAMED).map(({ name }) => inSentence(name))
      if (services.length > names.length) names.push('more')
      return names.length > 0 ? [`We do ${listOf(names)}.`] : undefined
    }
    case 'one_service':
      return heard.service && [`Yes, we do ${inSentence(heard.service.name)}.`]
    case 'duration':
      return (
        service && [`We set aside ${service.durationMin} minutes for ${inSentence(service.name)}.`]
      )
    case 'location':
      return postalAddress ? [`We're at ${postalAddress}.`] : undefined
    case 'assistant':
      return [`I'm the automated assistant at ${desk.business.name}.`]
    default:
      return undefined
  }
}

function describeHours(desk: Pick<Desk, 'business' | 'now'>, { days, text }: Heard): string[] {
  const { hours } = desk.business
  const weekdays = days ? weekdaysIn(days.from, days.to) : []
  const asksAboutNow = /\b(?:now|still open)\b/i.test(text)
  const rightNow = asksAboutNow
    ? [`We're ${isOpenAt(desk.business, desk.now()) ? 'open' : 'closed'} right now.`]
    : []
  if (weekdays.length === 0 || weekdays.length > 2) return [...rightNow, weekSummary(hours)]
  const sentences = weekdays.map((day) => {
    const open = spansOn(hours, day)
    return `On ${moment.weekdays(day)}s we're ${open ? `open ${open}` : 'closed'}.`
  })
  const isAllClosed = weekdays.every((day) => !spansOn(hours, day))
  return isAllClosed ? [...sentences, weekSummary(hours)] : sentences
}

function weekSummary(hours: OpeningHours[]): string {
  const runs: { first: number; last: number; open: string }[] = []
  for (const day of MONDAY_FIRST) {
    const open = spansOn(hours, day)
    const run = runs.at(-1)
    if (run?.open === open) run.last = day
    else runs.push({ first: day, last: day, open })
  }
  if (runs.length === 1) return `We're open every day ${spansOn(hours, 1)}.`
  const parts = runs
    .filter(({ open }) => open)
    .map(({ first, last, open }) => {
      const through = first === last ? '' : ` through ${moment.weekdays(last)}`
      return `${moment.weekdays(first)}${through} ${open}`
    })
  return `We're open ${listOf(parts)}.`
}

function spansOn(hours: OpeningHours[], day: number): string {
  const spans = hours.filter((span) => span.day === day)
  spans.sort((a, b) => a.open.localeCompare(b.open))
  return listOf(spans.map(({ open, close }) => `from ${clockTime(open)} to ${clockTime(close)}`))
}

function weekdaysIn(from: string, to: string): number[] {
  const first = moment.utc(from)
  const length = moment.utc(to).diff(first, 'days') + 1
  return Array.from({ length }, (_, ahead) => (first.day() + ahead) % 7)
}
