import type { Moment } from 'moment-timezone'
import { takeAddress } from './address.ts'
import { takeDays, type DayRange } from './days.ts'
import { findIntents, type Intent } from './intent.ts'
import { FAULT } from './job-words.ts'
import { anyOf, isEverydayWord, words } from './lexicon.ts'
import { statesName, takeName, type PersonName } from './name.ts'
import { asksWhoAnswered, findQuestion, soundsLikeQuestion, type QuestionKind } from './question.ts'
import { readReply, withoutAgreement, type Reply } from './reply.ts'
import { makesAnOffer, speaksAsCustomer } from './sales-pitch.ts'
import { matchService, type Service } from './service.ts'
import { mendSpelling } from './spelling.ts'
import { SOONEST, takeTime, type TimeRange } from './time-of-day.ts'
import { findTopic } from './topic.ts'
import { Utterance } from './utterance.ts'

/** Every fact in one turn, whether or not it was asked for. */
export interface Heard extends Reply {
  text: string
  intents: Intent[]
  speaksAsCustomer: boolean
  makesAnOffer: boolean
  question?: QuestionKind
  /** The rules found no more than a fault or the form of a question, so a model may know better. */
  isVague: boolean
  name?: PersonName
  statesName: boolean
  address?: string
  digits?: string
  days?: DayRange
  /** A day named without being asked for, as in "move my Tuesday appointment". */
  otherDays?: DayRange
  namesNoRealDay: boolean
  time?: TimeRange
  wantsSoonest: boolean
  service?: Service
  topic?: string
  /** Real words are left over once the facts are taken out, so it is worth passing on. */
  hasSubstance: boolean
}

export interface Listening {
  /** In the business's zone. */
  now: Moment
  services: Service[]
  isEverOpenAt(minute: number): boolean
  /** What was just asked for, which lets a bare answer count. */
  expecting?: 'name' | 'address' | 'time' | 'need'
}

const PHONE_NUMBER = /(?<![\d:/-])\b(?:1 )?\d(?: (?:, )?|)(?:\d(?: (?:, )?|)){8}\d\b(?![:/-])/
/** Says when to ring, which is no wish for a visit at that time. */
const CONTACT_HOURS =
  /\b(?:dont|do not) (?:call|ring|phone|text)(?: me| us)? (?:before|after|until|till) \S+(?: [ap]m)?/
const PLEASANTRIES = new Set(
  words(`yes yeah no ok okay alright sure please thanks thank you very so much bye goodbye hi hello
    sounds good great fine perfect thats oh well then`)
)
const FAULT_WORDS = anyOf(FAULT)
const MIN_WORDS_OF_SUBSTANCE = 3

export function understand(text: string, listening: Listening): Heard {
  const { expecting, isEverOpenAt } = listening
  const utterance = new Utterance(mendSpelling(text))
  const whole = utterance.plain

  utterance.take(/\S+@\S+/)
  const digits = utterance.take(PHONE_NUMBER)?.[0].replace(/\D/g, '')
  const address = takeAddress(utterance, expecting === 'address')
  const days = takeDays(utterance, listening.now)
  const limitsContact = utterance.take(CONTACT_HOURS) !== undefined
  const time = takeTime(utterance, { wasAsked: expecting === 'time', isEverOpenAt })
  const name = takeName(utterance, expecting === 'name')

  const reply = readReply(utterance.plain)
  const { intents, question } = readRequest(whole, utterance)
  const service = matchService(utterance.plain, listening.services)
  const isShortAnswer = expecting === 'need' && !Object.values(reply).some(Boolean)
  const realWords = withoutAgreement(utterance.plain)
    .split(' ')
    .filter((word) => isEverydayWord(word) && !PLEASANTRIES.has(word))
  return {
    ...reply,
    ...days,
    text: utterance.source,
    intents,
    speaksAsCustomer: speaksAsCustomer(utterance.plain),
    makesAnOffer: makesAnOffer(utterance.plain),
    question,
    isVague: !findQuestion(whole) && intents.every((intent) => intent === 'job'),
    name,
    statesName: statesName(whole),
    address,
    digits,
    time,
    wantsSoonest: SOONEST.test(whole),
    service,
    topic: realWords.length > 0 ? findTopic(utterance, isShortAnswer) : undefined,
    hasSubstance: limitsContact || realWords.length >= MIN_WORDS_OF_SUBSTANCE,
  }
}

function readRequest(
  whole: string,
  { plain: rest, source }: Utterance
): Pick<Heard, 'intents' | 'question'> {
  const intents = findIntents(rest.replace(/(?<=\b(?:my|our|the) )(?:~+ )+/g, ''), source)
  const question = findQuestion(whole)
  const without = (...ruledOut: Intent[]) => intents.filter((one) => !ruledOut.includes(one))
  if (question === 'assistant') return { question, intents: without('person') }
  if (question === 'other' && !/\b(?:book|schedule|appointment)\b/.test(rest)) {
    return {
      question,
      intents: without('booking', 'cancel', 'job').concat(FAULT_WORDS.test(rest) ? ['job'] : []),
    }
  }
  if (intents.includes('spam')) return { intents }
  if (question) return { question, intents }
  if (intents.length === 0 && asksWhoAnswered(whole)) return { intents, question: 'assistant' }
  const isOpenQuestion = intents.length === 0 && soundsLikeQuestion(rest) && rest === whole
  return { intents, question: isOpenQuestion ? 'other' : undefined }
}
