import { readSpokenStop } from '@crm/core/reply-meaning'
import { FAULT, JOB_VERB, TRADE } from './job-words.ts'
import { anyOf, group } from './lexicon.ts'
import { isSalesPitch } from './sales-pitch.ts'

const INTENTS = [
  'stop_contact',
  'danger',
  'emergency',
  'spam',
  'wrong_number',
  'cancel',
  'move',
  'confirm',
  'person',
  'call_back',
  'message',
  'quote',
  'booking',
  /** A fault or a job described with no request, which a visit would serve. */
  'job',
] as const
export type Intent = (typeof INTENTS)[number]

const VISIT = '(?:appointment|booking|visit|reservation|service call)'
const STAFF = group(`some(?:one|body), any(?:one|body), person, human, people, owner, manager, boss,
  supervisor, agent, rep, representative, dispatcher, receptionist, office, technician, staff`)
const WANT = '(?:need|needs|want|wanted|like|looking (?:for|to)|hoping to|trying to|interested in)'

const PATTERNS: Record<Exclude<Intent, 'spam' | 'stop_contact'>, RegExp> = {
  danger:
    anyOf(`smell(?:s|ing|ed)? (?:of |like |some |a |natural )*(?:gas|smoke|propane|rotten eggs?|(?:something )?burning),
    (?:gas|propane) (?:is |line is |pipe is )?(?:leak\\w*|smell|odor|hissing), leaking (?:gas|propane),
    hiss\\w* … gas, gas (?:line|pipe|main|meter) … (?:hit|cut|broken?|hissing), (?:hit|cut|broke) (?:a|the) gas, trapped (?:under|in|inside),
    on fire, (?:caught|catching) fire, (?:theres|there is|have|started) (?:a|an electrical) fire(?! (?:pit|place|alarm|door|sprinkler|extinguisher)),
    ^fire$, flames (?:are )?(?:coming|shooting), smoke (?:is )?(?:coming|pouring|everywhere), full of smoke, is smoking,
    burning smell, somethings? (?:is )?burning, theres gas in, (?:monoxide|co) (?:alarm|detector) … (?:going off|went off|beeping|sounding),
    monoxide (?:leak|poisoning), electrocuted, (?:got|been|was) (?:shocked|burned)(?! (?:by|at) (?:the|your|how) (?:price|bill|quote|much)),
    (?:is|got|been|im|are|badly|someones|hes|shes) (?:hurt|injured|bleeding), unconscious, not breathing,
    dizzy, light ?headed, passed out, (?:he|she|husband|wife|son|someone) fell, (?:power line|live wire)s? … (?:down|exposed), downed (?:power )?line`),
  emergency:
    anyOf(`(?<!case of (?:an )?)emergency(?! (?:service|call|rate|fee|number|plumbing|repair|shut|light|exit|generator|heat|contact))\\w*,
    urgent\\w*, burst(?:ed)?, waters? (?:is )?(?:shooting|spewing|going everywhere|running down), sewer … backing up into,
    overflowing … (?:wont|cant) stop, on (?:oxygen|life support|dialysis),
    flood(?:ing|ed|s)?(?! ?lights?), gushing, spraying (?:everywhere|water|all), water (?:is )?(?:everywhere|all over|spraying),
    (?:is|are|water|its) pouring, water … (?:through|from) the (?:\\w+ )?(?:ceiling|light), sewage, arcing, spark(?:s|ing|ed),
    (?:cant|cannot|wont) (?:shut|turn) … water, (?:no heat|heat is out|furnace \\w+) [\\w ,]*(?:freezing|baby|newborn|elderly|below 0),
    tree … (?:on|through|into) (?:my|the|our) (?:house|roof|car), locked out, (?:ceiling|roof) … (?:collaps\\w+|cav(?:ed|ing) in),
    (?:inch(?:es)?|foot|feet) of water, crackling, hot to the touch, about to (?:collapse|come down|cave),
    (?:need|send) (?:some\\w+|help) (?:here |out )?(?:right now|immediately), filling (?:up )?with water`),
  wrong_number:
    anyOf(`wrong number, (?:dialed|called) … (?:mistake|accident), dialed wrong, misdialed,
    (?:pocket|butt) dial\\w*, didnt mean to (?:call|dial|ring)`),
  cancel: anyOf(
    'cancel(?:ling|ing|lation)?(?! that| policy| fee), call off, (?:me|us) off the (?:schedule|calendar|books), (?:dont|no longer) need … (?:to come|visit|appointment)'
  ),
  move: anyOf(`reschedul\\w+, rebook, (?:move|change|push|switch|bump|postpone) … ${VISIT},
    (?:move|push|postpone) (?:it|that), (?:cant|cannot|wont) make (?:it|(?:my|our|the) … ${VISIT}), ^move`),
  confirm:
    anyOf(`(?:confirm\\w*|check(?:ing)? on|double check|verify) … ${VISIT}, calling to confirm,
    (?:when|what time) is (?:my|our|the) ${VISIT}, still (?:on for|coming), keep (?:it|that|my ${VISIT}),
    (?:when|what time) (?:is|are) … coming, do i have an ${VISIT}`),
  person: anyOf(`(?:talk|speak|chat) (?:to|with) (?!you\\b|my\\b|our\\b)\\w+,
    (?:real|live|actual) (?:person|human|people|agent), human(?: being)?, operator, representative, customer service,
    ^(?:an? |the )?(?:agent|manager|owner|person|receptionist|supervisor), transfer me, put me through, connect me, patch me,
    (?:is|are) (?:the |your |there )?(?:a )?${STAFF} (?:there |else )?(?:around(?! on| at)|in(?! on| at)|there(?! on| at)|i can|available(?! (?:to come|~|on|for|at|this|next))),
    (?:get me|give me|want|need) (?:the|a|your) (?:owner|manager|boss|person|supervisor), put … on the (?:phone|line),
    is (?!(?:it|that|this|any\\w*) )\\w+ (?:there|around|in)(?= ,| ~| please|$)`),
  call_back:
    anyOf(`(?<!(?:dont|not|never|ever) )(?:call|ring|phone) (?:me|us), call ?back(?<!(?:ill|will) call ?back),
    give (?:me|us) a (?:call|ring), (?:get back to|reach out to) me, return my call, have … call`),
  message:
    anyOf(`(?:leave|take|pass on|pass along|give \\w+) … message, ^(?:a )?message, voice ?mail,
    (?:tell|let) (?:him|her|them|the \\w+), let \\w+ know, please tell, (?:my|the|an|your) (?:invoice|bill|receipt|refund),
    returning (?:your|a) call, missed (?:a |your )?call, say thank\\w*, (?:got|received|accept|approve) (?:your|the) (?:quote|estimate|bid),
     complain\\w*, overcharged, charged twice, (?:are you|youre) hiring, running late`),
  quote:
    anyOf(`(?<!(?:got|received|accept|approve) (?:your|the) )(?:quot(?:e|es|ation)|estimates?|bids?),
    how much(?! (?:time|notice|longer)), pric(?:e|es|ey|ing), costs?,
    (?:flat|day) rate, money (?:are|would), (?:usually|typically) run, (?:minimum|trip|service|call out) charge, would come to, whats the damage,
    fees?, expensive, cheap(?:er|est)?, afford\\w*, budget, (?:beat|match) (?:that|their), what (?:it would|would it) (?:be|take|run),
    (?:some|few|rough) (?:numbers|figures),
    ballpark, go(?:es)? for(?= ,| installed|$), (?:what|do) … (?:you|guys) charge, what … (?:you|guys) (?:get|want|ask) for, (?:your|hourly|going) rates?, run me, set me back, proposals?`),
  booking:
    anyOf(`book(?:ing)?, schedul(?:e|ed|ing), (?<!\\b(?:my|our|that|about the) )appointments?, (?:set up|arrange|${WANT}) an? (?:time|visit|service call|${TRADE}),
    (?:come|stop|swing) (?:out|by|over), (?:you|guys|some\\w+|any\\w+|to) come, send (?:out )?(?:some\\w+|an? \\w+),
    (?:get|have|${WANT}) some(?:one|body)(?! (?:to )?call), (?:any|an|next|1st|earliest) (?:opening|slot|availability)s?, availability,
    (?:anything|something|any times?|you|some\\w+|any\\w+) (?:open|free|available)(?<!you open), (?:fit|squeeze|pencil|get) (?:me|us) in,
    on (?:the|your) (?:calendar|books), put me down, have (?:anything|time|room)`),
  job: anyOf(`${FAULT}, ${WANT} (?:\\w+ ){0,5}(?:${JOB_VERB}\\w*|\\w+ed|done|help|new|work),
    ${WANT} an? (?!(?:${VISIT}|${TRADE}|quote|estimate|price|bid|minute|moment|2nd|call|message|person|human|real))\\w+, (?:can|could) you (?:guys )?(?:help|${JOB_VERB})`),
}

const CAN_WAIT = anyOf('no (?:rush|hurry), not in a (?:rush|hurry)')
const DENIED = new RegExp(
  `\\b${group(`(?:not|isnt|no|nothing|nobody|no 1) (?:is |was |got |really |that |very |super |an? |exactly )*(?:emergency|urgent|hurt|injured|flooding|gas smell|gas leak),
    (?:dont|do not|cant) smell (?:any )?\\w+, (?:dont|do not|no) (?:need|want) (?:to |an? |for a )?(?:book|schedule|cancel|move|reschedule|quote|estimate|appointment|call ?back|call me)(?: \\w+ appointment)?,
    (?:dont|do not) cancel, not (?:ready|looking|trying) to \\w+, (?:flooded|burst) last (?:year|month|spring|summer|fall|winter),
    is (?:it|this|that) (?:an emergency|urgent), (?:flood|fire|smoke) damage, (?:dont|do not) want to (?:talk|speak) to a (?=robot|machine|computer)`)}\\b`,
  'g'
)

/** Everything that the words ask for, the most pressing first. */
export function findIntents(plain: string, text: string): Intent[] {
  const affirmed = plain.replace(DENIED, '~')
  const found = INTENTS.filter((intent) =>
    intent === 'stop_contact'
      ? readSpokenStop(text).length > 0
      : intent !== 'spam' && PATTERNS[intent].test(affirmed)
  ).filter((intent) => intent !== 'emergency' || !CAN_WAIT.test(plain))
  // A pitch says "urgent" and "quote" too.
  return isSalesPitch(affirmed) && !found.includes('danger') ? ['spam'] : found
}
