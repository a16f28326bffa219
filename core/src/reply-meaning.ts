import type { MessageChannel } from './shapes/common.ts'

export type ReplyMeaning = 'opt_out' | 'opt_in' | 'help' | 'none'

const MAX_READ_LENGTH = 1600

// A phone sends a tapped reaction as a text that quotes ours, "Reply STOP" included.
const REACTION =
  /^\s*(liked|loved|disliked|laughed at|emphasi[sz]ed|questioned|reacted .{1,20} to|removed .{1,30} from|[^\p{L}\p{N}]{1,20} to)\s+["“].*["”]\s*$/isu
const OUR_FOOTER = /\b(?:reply|text|txt) stop to (?:opt.?out|unsubscribe|stop|end|cancel)\b/g

const COURTESY =
  /\b(?:please|pls|plz|kindly|thanks|thank you|thx|ty|now|just|ok|okay|no|hi|hello|hey|sorry|i said|already|but)\b/g

/** These opt out as a sentence of their own within a longer message. */
const PLAIN_KEYWORD = 's+t+o+p+(?: ?all| it)?|s t o p|unsub(?:scribed?)?|opt ?out|revoke'
const PLAIN_KEYWORDS = only(PLAIN_KEYWORD)
/** The rest have everyday senses, so they have to be the whole text. */
const TEXT_KEYWORDS = only(`${PLAIN_KEYWORD}|quit|end|cancel|remove|alto|parar|arret|reply stop`)

const THEM =
  '(?:me|us|(?:this|my|our) (?:phone number|number|name|phone|cell|email address|email|address))'
const REQUEST_START =
  '(?:^|\\b(?:please|pls|plz|kindly|just|and|but|so|now|said|you to|(?:can|could|would|will) you) )'
/** An order, and not "you never call me" or "I don't text". Speech comes with few full stops. */
const DO_NOT = `(?:(?<!\\b(?:i|we|you|they|guys|people|who|that|just|still|really|usually) )\\b(?:dont|do not)|(?:^|\\b(?:please|and|but|so|said) )(?:just dont|never)|\\b(?:please|kindly|(?:can|could|would|will) you|rather you|prefer you) not|\\b(?:asked|told) you not to)(?: ever)?`
/** "Don't text before 9" limits contact; it does not end it. */
const NO_LIMIT =
  '(?!.*\\b(?:before|after|until|till|unless|during|between|while|when|if|tonight|today|tomorrow|at (?:work|night|\\d)|(?:so|this|too) (?:early|late)|in the (?:morning|evening)|on (?:\\w+days?|weekends?)|this week)\\b)'
const ENDS_THERE = `(?: ${THEM}\\b(?! (?:the|an?|mrs?|ms|miss|sir|maam)\\b)| any ?more| again| ever| here| please| thanks?|$)`

const REQUESTS: Record<MessageChannel, RegExp[]> = {
  sms: requestsFor('text|txt|messag|msg|sms', 'texts?|txts?|messages?|msgs?|sms'),
  email: requestsFor('e ?mail|mail|messag|writ', 'e ?mails?|mail|messages?|newsletters?'),
}
const NO_CALLS = [
  ...requestsFor('call|phon|ring', '(?:phone |robo ?)?calls'),
  /\b(?:do not|dont|no) call list\b/,
]
const WANTS_TEXTS = /\b(?:text|txt|texts|texting|message)\b/
const NAMES_MAIL = /\b(?:e ?mail|contact)/
const OTHER_BUSINESS =
  /\b(?:(?:call|phone|ring|e ?mail) (?:me|us|instead)|appointment|visit|come|estimate|quote|invoice|bill|refund)\b/

/** What a customer's message means for consent. By e-mail it can only opt out. */
export function readReplyMeaning(body: string, channel: MessageChannel = 'sms'): ReplyMeaning {
  const text = body.slice(0, MAX_READ_LENGTH)
  if (REACTION.test(text)) return 'none'
  const whole = plainWords(text)
  if (channel === 'sms') {
    if (TEXT_KEYWORDS.test(withoutCourtesy(whole))) return 'opt_out'
    if (/^(?:yes )?(?:start|un ?stop)$/.test(withoutCourtesy(whole))) return 'opt_in'
    if (/^(?:help|info)$/.test(whole)) return 'help'
  }
  if (/^(?:reply )?stop to (?:opt ?out|unsubscribe|stop|end)$/.test(whole)) return 'opt_out'

  const endsCalls = channel === 'sms' && !WANTS_TEXTS.test(whole)
  const requests = [...REQUESTS[channel], ...(endsCalls ? NO_CALLS : [])]
  const asksToStop = (clause: string) =>
    PLAIN_KEYWORDS.test(withoutCourtesy(clause)) || asks(clause, requests)
  return clausesOf(text).some(asksToStop) ? 'opt_out' : 'none'
}

/** The channels that a caller's words end. `sms` covers automated calls. A bare "stop" ends none. */
export function readSpokenStop(words: string): MessageChannel[] {
  const clauses = clausesOf(words)
  const byPhone = clauses.filter((clause) => asks(clause, [...REQUESTS.sms, ...NO_CALLS]))
  const endsMail = clauses.some(
    (clause) =>
      NAMES_MAIL.test(clause) && (byPhone.includes(clause) || asks(clause, REQUESTS.email))
  )
  return [...(byPhone.length > 0 ? ['sms' as const] : []), ...(endsMail ? ['email' as const] : [])]
}

/** An opt-out that also leaves the team something to do: "Don't text me, call me instead". */
export function hasOtherBusiness(optOut: string): boolean {
  return clausesOf(optOut).some((clause) =>
    clause
      .split(/ (?:and|but|just) /)
      .some((part) => OTHER_BUSINESS.test(part) && !/\b(?:dont|not|never|or)\b/.test(part))
  )
}

export function isBareCancel(body: string): boolean {
  return withoutCourtesy(plainWords(body.slice(0, MAX_READ_LENGTH))) === 'cancel'
}

function requestsFor(verbStems: string, nouns: string): RegExp[] {
  const verb = `(?:${verbStems}|contact|bother|spamm?|harass|bugg?)`
  const things = `(?:(?:all|any|of|the|these|those|your|this|more|further|automated|marketing|promotional) )*(?:${nouns}|spam|ads|offers|promotions|reminders|notifications|communications?)\\b`
  const lists = `(?:\\w+ ){0,3}(?:(?<!(?:wait|waiting|cancellation) )lists?|database|system|contacts|records|${nouns})\\b`
  const stop =
    '(?<!\\b(?:dont|not|never|wont|cant|didnt|did you|d you|i|ill|i will|we|they|it|doesnt) )\\b(?:stop|quit|cease)'
  return [
    `${stop} (?:\\w+ing (?:and |or )?)?${verb}e?ing\\b(?! (?:you|him|her|them|it|in|(?:the|my|our) (?:door ?)?bell)\\b)${NO_LIMIT}`,
    `${stop} (?:sending (?:${THEM}|these|this|stuff)\\b|sending$|(?:sending |with )?${things})${NO_LIMIT}`,
    `${DO_NOT} (?:(?:call|text|e ?mail) (?:me )?(?:or |and )?)?${verb}e?(?: or \\w+)?${ENDS_THERE}${NO_LIMIT}`,
    `\\bno need to ${verb}e? ${THEM} (?:again|any ?more)`,
    `${DO_NOT} send (?:${THEM} )?(?:${things}|any ?more(?: ${things}|$)|anything(?: else| again)?$)${NO_LIMIT}`,
    `${REQUEST_START}(?:no more|no further|enough(?: with)?|cancel|end) ${things}${NO_LIMIT}`,
    `\\b(?:(?:dont|do not|no longer|never) (?:want|wish|consent|agree)|(?:rather|prefer) not)(?: to)?(?: get| receive)? (?:${things}|be ${verb}ed|hear from you|you (?:to )?${verb})${NO_LIMIT}`,
    `(?<!\\b(?:dont|not) )\\b(?:take|remove|delete|drop|get) ${THEM} (?:off|from|out)(?: of)?(?: ${lists}|(?: please)?$)`,
    `${REQUEST_START}(?:remove|delete|lose) (?:${THEM}|my (?:info|details|contact))(?: please| now| thanks?)*$`,
    `\\bbe (?:removed|taken off)(?: from| of)? ${lists}`,
    `(?:${REQUEST_START}|(?<!\\b(?:dont|not|didnt) )\\b(?:want to|like to|wish to|do i|can i) )(?:unsubscribe|opt (?:me |us )?out)(?: ${THEM})?(?: (?:of|from) (?:${lists}|this$|these$|everything)|(?: please| now| thanks?)*$)`,
    '\\b(?:revoke|withdraw) (?:my )?consent\\b|\\bleave (?:me|us|this number) alone\\b',
    '\\b(?:wrong number|not interested) (?:please )?stop$',
  ].map((source) => new RegExp(source))
}

function asks(clause: string, requests: RegExp[]): boolean {
  return requests.some((request) => request.test(clause))
}

function clausesOf(text: string): string[] {
  return fold(text.slice(0, MAX_READ_LENGTH))
    .replace(OUR_FOOTER, '.')
    .split(/[.,;:!?\n]|\s[-–—]+\s/)
    .map(plainWords)
}

function only(keywords: string): RegExp {
  return new RegExp(`^(?:${keywords})(?: (?:${keywords}))*$`)
}

function fold(text: string): string {
  return text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
}

function plainWords(text: string): string {
  return fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
}

function withoutCourtesy(words: string): string {
  return words.replace(COURTESY, '').replace(/ +/g, ' ').trim()
}
