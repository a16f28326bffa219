import { contactLabel } from '@crm/core/names'
import { inZone } from '@crm/core/time'
import { currentBusiness } from '../../db/current-business.ts'
import type { Scope } from '../../db/scope.ts'
import { listOf } from '../dialogue/wording.ts'
import { titleCase } from '../understanding/address.ts'
import { anyOf, isEverydayWord, isGivenName } from '../understanding/lexicon.ts'
import { Utterance } from '../understanding/utterance.ts'
import { findPeriod, type Period } from './period.ts'
import type { Subject } from './subjects.ts'
import * as tools from './tools.ts'
import { CALL_SUMMARIES, PHONE_BOOK, VIEWS, type View } from './views.ts'
import * as wording from './wording.ts'

const MAX_LISTED = 5
const ASKS_FOR_A_FIGURE = anyOf('how many, how much, count, number of, total, worth, value')
const OVERVIEW = ['calls', 'missed_calls', 'visits'] as const

/** Every figure comes from a query in the asker's own business. Nothing is written. */
export async function answerAbout(
  scope: Scope,
  subject: Subject,
  question: string
): Promise<string> {
  const { timezone, country } = await currentBusiness(scope)
  const clockface = { timezone, now: scope.now }
  const periodIn = (text: string, view: View) =>
    findPeriod(
      new Utterance(text),
      inZone(scope.now, timezone),
      view.usually === 'upcoming' ? 'ahead' : 'back'
    )
  const { plain } = new Utterance(question)
  const limit = ASKS_FOR_A_FIGURE.test(plain) ? 0 : MAX_LISTED

  if (subject === 'campaigns') {
    const campaign = await tools.latestCampaign(scope)
    return campaign ? wording.describeCampaign(campaign) : wording.ORB_LINES.noCampaigns
  }
  if (subject === 'overview') return overview(scope, periodIn('today', VIEWS.calls))

  const person = await findPerson(scope, question)
  if (person && person.contactIds.length === 0)
    return `I can't find a contact called ${person.name}.`
  const forWhom = person ? ` for ${person.name}` : ''
  const contactIds = person?.contactIds

  if (subject === 'unread_messages') {
    const { count, items } = await tools.unreadMessages(scope, { contactIds }, limit)
    const headline = `You have ${wording.counted(count, 'unread message(s)')}${person ? ` from ${person.name}` : ''}.`
    return [
      headline,
      ...items.map(wording.describeMessage),
      ...wording.andMore(count, items.length),
    ].join(' ')
  }
  if (subject === 'next_visit') {
    const [next] = await tools.list(scope, VIEWS.visits, { from: scope.now, contactIds }, 1)
    return next
      ? `Next is ${wording.describeItem(VIEWS.visits, next, clockface)}`
      : `You have no upcoming appointments${forWhom}.`
  }

  if (subject === 'phone_number') {
    if (!contactIds) return wording.ORB_LINES.whoseNumber
    const people = await tools.list(scope, PHONE_BOOK, { contactIds }, MAX_LISTED)
    return people.map((one) => wording.describeNumber(one, country)).join(' ')
  }
  if (subject === 'last_call') {
    const [last] = await tools.list(scope, CALL_SUMMARIES, { contactIds }, 1)
    return last ? wording.describeLastCall(last, clockface) : `You have no calls${forWhom}.`
  }

  const view = VIEWS[subject]
  const meansToday =
    (view.usually === 'today' && !person && !/\b(?:total|ever|all time)\b/.test(plain)) ||
    (subject === 'leads' && /\bnew\b/.test(plain))
  const period = periodIn(question, view) ?? (meansToday ? periodIn('today', view) : undefined)
  const isUpcoming = !period && view.usually === 'upcoming'
  const filter = { from: isUpcoming ? scope.now : period?.from, to: period?.to, contactIds }
  const { count, cents } = await tools.tally(scope, view, filter)
  const items = count > 0 && limit > 0 ? await tools.list(scope, view, filter, limit) : []

  const noun = `${isUpcoming ? 'upcoming ' : period && view.isOfPeople ? 'new ' : ''}${view.noun}`
  const verb = period && period.to <= scope.now ? 'had' : 'have'
  return [
    `You ${verb} ${wording.counted(count, noun)}${forWhom}${period ? ` ${period.said}` : ''}${wording.worth(cents)}.`,
    ...items.map((item) => wording.describeItem(view, item, clockface)),
    ...wording.andMore(count, items.length),
    ...(subject === 'follow_ups'
      ? [await answerAbout(scope, 'needs_you', limit > 0 ? '' : 'how many')]
      : []),
  ].join(' ')
}

async function overview(scope: Scope, today: Period | undefined): Promise<string> {
  const counts: string[] = []
  for (const subject of OVERVIEW) {
    const { count } = await tools.tally(scope, VIEWS[subject], { ...today })
    counts.push(wording.counted(count, VIEWS[subject].noun))
  }
  const { count: unread } = await tools.unreadMessages(scope, {}, 0)
  return `Today you have ${listOf(counts)}. You have ${wording.counted(unread, 'unread message(s)')}.`
}

/** A given name that matches nobody is reported. Any other unknown word may just be misheard. */
async function findPerson(scope: Scope, question: string) {
  const { plain } = new Utterance(question.replace(/(\p{L}+)['’]s\b/gu, 'for $1'))
  const words = plain.split(' ').filter((word) => /^\p{L}+$/u.test(word))
  const spokenAsName = (word: string) =>
    new RegExp(`\\b(?:for|from|with|does|did|has|is) ${word}\\b`).test(plain)
  const names = words.filter(
    (word) => !isEverydayWord(word) || (isGivenName(word) && spokenAsName(word))
  )
  if (names.length === 0) return undefined

  const following = names.flatMap((name) => words[words.indexOf(name) + 1] ?? [])
  // Hearing may drop the apostrophe.
  const owners = names.map((name) => name.replace(/s$/, ''))
  const people = await tools.findPeople(scope, [...names, ...owners], following)
  const [first, another] = people
  const given = names.find(isGivenName)
  if (!first) return given ? { name: titleCase(given), contactIds: [] } : undefined
  return {
    name: another ? titleCase(given ?? names.join(' ')) : contactLabel(first),
    contactIds: people.map(({ id }) => id),
  }
}
