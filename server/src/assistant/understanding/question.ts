import { anyOf, group } from './lexicon.ts'

export type QuestionKind =
  'hours' | 'services' | 'one_service' | 'location' | 'assistant' | 'duration' | 'other'

const YOU = '(?:you|yall)(?: guys| folks| all| people)?(?: also| still| ever)?'
const KINDS: [QuestionKind, RegExp][] = [
  [
    'assistant',
    anyOf(
      '(?:are you|is this|am i (?:talking|speaking) (?:to|with)) (?:an? )?(?:real|robot|bot|machine|human|ai|computer|recording|person|live), who(?:s| is) (?:this|calling|speaking), who am i'
    ),
  ],
  [
    'hours',
    anyOf(`(?:your|business|opening|office|store|the|what|weekend|holiday) hours, ^hours, hours of operation,
      ${YOU} (?:are |be |stay )?(?:open|closed|close), (?:youre|is the \\w+) (?:open|closed), how (?:late|early) (?:are|do),
      (?:do|are) ${YOU} work(?:ing)? (?:on )?(?:the )?(?:weekends?|\\w+days?|evenings|nights|tomorrow), (?:closing|opening) time, (?:till|until) (?:what time|when),
      (?:${YOU}|any\\w+) (?:around|in|there) on,
      what (?:time|days) do ${YOU} (?:start|work|finish)`),
  ],
  [
    'location',
    anyOf(
      `where(?:s| are| is) (?:${YOU}|your \\w+), your (?:address|location), where youre (?:located|based)`
    ),
  ],
  ['duration', anyOf('how long (?:does|will|would|is)')],
  [
    'other',
    anyOf(`(?:are|is) … (?:licensed|insured|bonded|certified), ${YOU} (?:take|accept) (?:\\w+ )?(?:cards?|checks?|cash|venmo|insurance|payments?),
      can i pay, (?:would|will|do) i (?:need|have) to, question about(?! (?:my|your hours)), financing, payment plans?, (?:offer|have|give|any|there) … (?:warranty|guarantee|discounts?), what areas?, service area, how far,
      ${YOU} (?:serve|cover|travel|(?:come|go) (?:out )?(?:as far|all the way)|come (?:out )?to(?! my| the| our| look| fix)|work in|service (?:the \\w+ area|my area)), (?:policy|permits?)`),
  ],
  [
    'services',
    anyOf(
      `(?:what|which) (?:kinds? of |types? of |sort of |other )?(?:services|work|jobs), what (?:all )?(?:do )?${YOU} (?:do|offer|specialize)`
    ),
  ],
  [
    'one_service',
    anyOf(
      `(?:do|does|if|whether) (?:${YOU}|your \\w+) ${group(`do, does, offer, handle, provide, work (?:on|with), deal with,
      install, fix, repair, replace, service, clean, sell, carry, remove, paint, build, trim, treat, specialize`)}`
    ),
  ],
]
const ASKS =
  /(?:^|, )(?:(?:and|so|also|oh|ok|hi|hello|but) )*(?:(?:do|does|are|is|will|should) (?:you|your|i|it|there|the)|(?:what|whats|why|who|which|where|how)(?! about| much))\b(?= \w)/

const ASKS_WHO_ANSWERED =
  /(?:^|, |hi |hello )(?:is this|is that|have i reached) (?!(?:an?|some\w+|normal|safe|ok|okay|covered)\b)\w+(?: \w+){0,3}(?: ,|$)/

/** "Is this the dentist?" */
export function asksWhoAnswered(plain: string): boolean {
  return ASKS_WHO_ANSWERED.test(plain)
}

export function findQuestion(plain: string): QuestionKind | undefined {
  return KINDS.find(([, pattern]) => pattern.test(plain))?.[0]
}

/** Has the form of a question, whatever it asks. */
export function soundsLikeQuestion(plain: string): boolean {
  return ASKS.test(plain)
}
