import { anyOf, group } from './lexicon.ts'

/** The small words that steer a conversation, whatever it is about. */
export interface Reply {
  answer?: 'yes' | 'no'
  /** A yes that stays one whatever follows it, unlike the "okay" that opens any sentence. */
  isFirm: boolean
  /** "Yes, but…" and "yes, wait": not consent to what was read back. */
  hesitates: boolean
  isDone: boolean
  saysGoodbye: boolean
  thanks: boolean
  greets: boolean
  /** "Oh, sorry", as on reaching the wrong place. A bare "sorry" may ask for a repeat. */
  backsOut: boolean
  asksToRepeat: boolean
  asksToWait: boolean
  givesUp: boolean
  declinesToSay: boolean
  takesNoTexts: boolean
  wantsAnother: boolean
  shift?: 'earlier' | 'later' | 'another_day'
}

const OPENER = '^(?:(?:oh|well|hmm|hi|hello|actually|sorry|,|~+) )*'
const YES_WORD =
  group(`yes, yeah, yea, yay, yep, yup, ya, yah, yas, sure, ok, okay, alright, all right,
  correct, right(?! now| away), absolutely, definitely, certainly, of course, perfect, great, fine, good$,
  please(?: do|$), mhm, mm hmm, exactly, confirm(?:ed)?$, works, why not, no problem, i (?:do|would|am)$`)
const YES = new RegExp(`${OPENER}${YES_WORD}\\b`)
const YES_ANYWHERE =
  anyOf(`yes, (?:that|it|this) (?:works|will work|would work|will do), (?:thatll|itll) (?:work|do),
  (?:thats|that is|its|that would be|thatd be|sounds?|looks) (?:all )?(?:right|correct|fine|good|great|perfect|ok|okay|lovely|wonderful|ideal|excellent|awesome),
  works for (?:me|us), go ahead, book (?:it|that), (?:lets|please) do (?:it|that), ill take (?:it|that),
  you got it, you bet, put me down for (?:it|that), see you then, go for it, sounds like a plan`)
const NO = new RegExp(
  `${OPENER}(?:(?:yeah|ok|okay) (?:, )?)?(?:no(?! (?:problem|worries|hot|heat|water|power|air|ac|rush|1)\\b)|nope|nah|negative|not (?:really|quite|now|yet|right now|that)|(?:absolutely|definitely|certainly|of course) not)\\b`
)
const NO_ANYWHERE =
  anyOf(`(?:thats|that is|its|is) (?:not (?:right|correct|good|it)|wrong|incorrect|no good|too \\w+), ^wrong,
  (?:that|it) (?:doesnt|does not|wont|will not|isnt going to) work, (?:cant|cannot) (?:do|make) (?:that|it),
  (?:dont|do not) (?:book|think so), rather not, wrong (?:address|day|time|name)`)

const SIGNALS = {
  isFirm: anyOf(
    'yes, yeah, yep, yup, ^sure, absolutely, correct, thats right, book (?:it|that), go ahead, works'
  ),
  hesitates:
    anyOf(`but, wait, hold on, hang on, actually, maybe, not sure, except, although, instead,
    let me (?:check|think|ask|see), have to (?:check|ask), (?:dont|do not) know, not yet, unless, if, whether,
    (?<!why )not, dont, doesnt, wont, cant, cannot, isnt, doubt, might, probably`),
  isDone:
    anyOf(`(?:thats|that is|thatll be|that will be|that was) (?:all|it|everything)(?! right| correct),
    nothing (?:else|more), ^nothing, (?:im|were|i am) (?:good|all set|done)(?! with| for| on), all set, no (?:, )?thanks?`),
  saysGoodbye: anyOf('bye, goodbye, have a (?:good|nice|great) (?:day|night|1|evening), take care'),
  thanks: anyOf('thanks, thank you, appreciate it'),
  greets: anyOf(
    'hi, hello, hey, good (?:morning|afternoon|evening), (?:have|got) a (?:quick )?question'
  ),
  backsOut: anyOf('oh (?:\\S+ ){0,3}sorry, oops, whoops, my (?:mistake|bad|apologies)'),
  asksToRepeat:
    anyOf(`repeat, say (?:that|it) again, come again, pardon, ^(?:sorry (?:, )?)?(?:what|huh)(?= ,$|$),
    what was that, didnt (?:catch|hear|get) (?:that|you), what did you say`),
  asksToWait: anyOf(`hold on, hang on, (?:1|just a|give me a|wait a) (?:moment|sec|2nd|minute),
    let me (?:check|look|see|grab|find)`),
  givesUp:
    anyOf(`never ?mind, forget (?:it|that|about it), changed my mind, cancel that, not interested,
    (?:ill|i will) (?:just )?(?:call|try) (?:you )?(?:back|again|later), think (?:about it|it over),
    (?:dont|do not) (?:want|need) (?:to book|an appointment|it any ?more)`),
  declinesToSay:
    anyOf(`rather not, prefer not, (?:dont|do not) (?:know|have|remember|want to (?:say|give)),
    not sure, none of your, skip, no idea`),
  takesNoTexts: anyOf(`land ?line, (?:home|house|office|work|desk) (?:phone|line),
    (?:cant|cannot|doesnt|dont|does not|do not) (?:get|take|receive|do|accept) texts?`),
  wantsAnother:
    anyOf(`another(?! time| day), additional, 2nd (?:1|visit|appointment), new (?:1|visit|appointment),
    add, both, separate, as well, different (?:job|problem|issue)`),
}
const SHIFTS: [Reply['shift'], RegExp][] = [
  ['another_day', anyOf('(?:another|different|other|next|following) day')],
  ['later', anyOf('later, too (?:early|soon), (?:another|different|other) times?, what else')],
  ['earlier', anyOf('earlier, sooner, too late')],
]

export function readReply(plain: string): Reply {
  const says = (signal: keyof typeof SIGNALS) => SIGNALS[signal].test(plain)
  return {
    answer: readAnswer(plain),
    isFirm: says('isFirm'),
    hesitates: says('hesitates'),
    isDone: says('isDone'),
    saysGoodbye: says('saysGoodbye'),
    thanks: says('thanks'),
    greets: says('greets'),
    backsOut: says('backsOut'),
    asksToRepeat: says('asksToRepeat'),
    asksToWait: says('asksToWait'),
    givesUp: says('givesUp'),
    declinesToSay: says('declinesToSay'),
    takesNoTexts: says('takesNoTexts'),
    wantsAnother: says('wantsAnother'),
    shift: SHIFTS.find(([, pattern]) => pattern.test(plain))?.[0],
  }
}

/** What is left of the words once "that would be lovely" and the like are gone. */
export function withoutAgreement(plain: string): string {
  return plain.replace(new RegExp(YES_ANYWHERE, 'g'), '')
}

function readAnswer(plain: string): Reply['answer'] {
  const spaced = plain.replace(/~+/g, 'that')
  if (NO.test(plain) || NO_ANYWHERE.test(spaced)) return 'no'
  return YES.test(plain) || YES_ANYWHERE.test(spaced) ? 'yes' : undefined
}
