import type { Turn } from '../types.ts'
import type { Heard } from '../understanding/understand.ts'
import { answerQuestion } from './answers.ts'
import { takeReplyNumber } from './closing.ts'
import { addToMessage, ask, say, type Conversation } from './conversation.ts'
import { LINES } from './lines.ts'
import { inSentence } from './wording.ts'

/** Takes every fact that the words hold, asked for or not. True if there was one. */
export function noteFacts(talk: Conversation, heard: Heard): boolean {
  const { notes } = talk
  if (heard.intents.includes('spam')) return false
  if (heard.speaksAsCustomer && !heard.intents.includes('person')) talk.reached.add('customer')
  if (heard.name && (!notes.callerName || heard.statesName || heard.answer === 'no')) {
    notes.callerName = heard.name
  }
  if (heard.address) notes.address = heard.address
  if (heard.takesNoTexts) notes.takesNoTexts = true
  const gaveNumber = heard.digits !== undefined && takeReplyNumber(talk, heard.digits)

  const gaveJob = noteJob(talk, heard)
  return Boolean(heard.name ?? heard.address) || gaveNumber || gaveJob || heard.takesNoTexts
}

/** Answers a question at any point, and returns the offer that would follow it naturally. */
export function noteQuestion(talk: Conversation, heard: Heard): (() => Turn) | undefined {
  if (!heard.question) return undefined
  const answer = answerQuestion(talk.desk, heard, heard.service ?? talk.service)
  say(talk, ...(answer ?? [LINES.doNotKnow]))
  talk.answeredLast = heard.question
  if (heard.question === 'assistant') return undefined
  talk.notes.questions = [...(talk.notes.questions ?? []), { text: heard.text, answered: !!answer }]
  if (talk.goal.kind !== 'open') return undefined
  talk.goal = { kind: 'closing' }
  if (!answer) return () => ask(talk, 'offer_call_back', LINES.offerCallBack)
  if (heard.question !== 'one_service') return undefined
  return () => ask(talk, 'offer_booking', LINES.offerBooking)
}

function noteJob(talk: Conversation, heard: Heard): boolean {
  const { notes, goal, asked } = talk
  if (heard.question && heard.question !== 'one_service') return false
  const isRequest = heard.intents.length > 0 || asked === 'need' || asked === 'how_to_help'
  const saysOtherThings = heard.answer ?? heard.days ?? heard.time ?? heard.name ?? heard.address
  const describesJob =
    heard.service !== undefined ||
    heard.intents.includes('job') ||
    (isRequest && heard.topic !== undefined) ||
    (asked === 'need' && heard.hasSubstance && !saysOtherThings && heard.intents.length === 0)
  if (!describesJob) return false

  if (notes.need && notes.need !== heard.text && heard.hasSubstance) addToMessage(talk, heard.text)
  notes.need ??= heard.text
  const topic = heard.topic ?? heard.service?.name
  notes.topic ??= topic && inSentence(topic)
  const isCorrection = heard.answer === 'no' || heard.hesitates
  if (heard.service && heard.service !== talk.service && (!talk.service || isCorrection)) {
    talk.service = heard.service
    if (goal.kind === 'booking') goal.isSlotInDoubt = true
  }
  return asked !== 'how_to_help'
}
