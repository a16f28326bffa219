import { EmailAddress } from '@crm/core/shapes/common'
import { DAY_MS, formatDay } from '@crm/core/time'
import {
  addStep,
  callOff,
  happenedWithin,
  hasReached,
  isChase,
  pending,
  type Docket,
} from './docket.ts'
import { openTask, openTasks, release, settleTasks } from './tasks.ts'
import { excerpt, whyNoEmail } from './wording.ts'

/** How long after a follow-up a reply or a booking counts as its doing. */
export const CREDIT_SPAN_MS = 7 * DAY_MS

const LIKE_AN_EMAIL = /[\w.+'-]+ ?@ ?[\w-]+(?:\.[\w-]+)+/g

export interface Reply {
  conversationId: string | null
  body: string
}

/** There is no point in chasing someone who is already talking to us. */
export function customerGotInTouch(docket: Docket, how: string, { isReply = false } = {}): void {
  if (isReply) credit(docket, 'repliedAt')
  for (const followUp of docket.followUps.filter(isChase)) {
    if (!callOff(docket, followUp, 'not_needed', how)) release(docket, followUp, how)
  }
}

export function customerReplied(docket: Docket, { conversationId, body }: Reply): void {
  customerGotInTouch(docket, 'They replied.', { isReply: true })
  const email = takeEmailAddress(docket, body)
  const quote = openTasks(docket).find(({ kind }) => kind === 'quote')
  if (email && quote) {
    quote.note = `They sent their e-mail address: ${email}`
    if (body.trim().length <= email.length + 1) return
  }
  const summary = `Wrote: ${excerpt(body) || 'a message with no text'}`
  const waiting = openTasks(docket).find(
    (task) => task.kind === 'reply' && task.conversationId === conversationId
  )
  if (waiting) waiting.summary = summary
  else openTask(docket, { kind: 'reply', summary, conversationId })
}

/** An opt-out that asks for something too. It cannot be answered where it came. */
export function customerOptedOut(docket: Docket, { conversationId, body }: Reply): void {
  const note = 'They also opted out, so a written reply would not go.'
  openTask(docket, { kind: 'message', summary: `Wrote: ${excerpt(body)}`, note, conversationId })
}

export function teamAnswered(docket: Docket, conversationId: string | null): void {
  settleTasks(docket, (task) => task.kind === 'reply' && task.conversationId === conversationId)
}

/** CANCEL opts out, but someone with a visit coming may have meant the visit. */
export function askAboutCancel(docket: Docket, visit: { id: string; start: Date }): void {
  if (openTasks(docket).some((task) => task.kind === 'cancel' && task.appointmentId === visit.id)) {
    return
  }
  openTask(docket, {
    kind: 'cancel',
    summary: `Texted CANCEL. Ask whether they meant their ${formatDay(visit.start, docket.business.timezone)} appointment.`,
    note: 'CANCEL also stops texts, so phone them.',
    appointmentId: visit.id,
  })
}

export function estimateSent(docket: Docket): void {
  const how = 'Their estimate has been sent.'
  for (const followUp of docket.followUps.filter(({ purpose }) => purpose === 'wants_quote')) {
    if (!callOff(docket, followUp, 'not_needed', how)) release(docket, followUp, how)
  }
  settleTasks(docket, ({ kind }) => kind === 'quote')
}

export function customerInvoiced(docket: Docket): void {
  for (const followUp of pending(docket).filter(({ purpose }) => purpose === 'no_show')) {
    callOff(docket, followUp, 'not_needed', 'They have been invoiced.')
  }
  settleTasks(docket, ({ kind }) => kind === 'no_show')
}

/** Only the latest follow-up that reached them gets the credit. */
export function credit(docket: Docket, what: 'repliedAt' | 'bookedAt'): void {
  const dialling = docket.followUps.find(({ ownerId }) => ownerId)
  const [latest] = docket.followUps
    .filter((each) => hasReached(each) && happenedWithin(docket, each.endedAt, CREDIT_SPAN_MS))
    .sort((a, b) => Number(b.endedAt) - Number(a.endedAt))
  const followUp = what === 'bookedAt' ? (dialling ?? latest) : latest
  if (!followUp || followUp[what]) return
  followUp[what] = docket.now
  addStep(docket, followUp, what === 'repliedAt' ? 'They got back to us' : 'They booked')
}

// Taken only when it was asked for and the reply holds exactly one.
function takeEmailAddress(docket: Docket, body: string): string | undefined {
  const wasAsked = docket.followUps.some(
    ({ purpose, channel, messageId }) => purpose === 'wants_quote' && channel === 'sms' && messageId
  )
  const [typed, another] = body.match(LIKE_AN_EMAIL) ?? []
  if (!wasAsked || !typed || another || !whyNoEmail(docket)) return undefined
  const email = EmailAddress.safeParse(typed.replaceAll(' ', '')).data
  if (email) docket.effects.push({ type: 'set_email', email })
  return email
}
