import { FAULT } from './job-words.ts'
import { anyOf } from './lexicon.ts'

const PITCH =
  anyOf(`your … listing, your … warranty (?:is|has|may|expir\\w+), (?:about|regarding) your … warranty,
  (?:you are|youre|youve been|have been|has been) (?:pre ?(?:approved|qualified)|selected), (?:have|youve) won, you (?:may )?qualify for,
  working capital, cash advance, (?:business|student|sba) (?:loan|funding|financing)s?, merchant (?:services|account|processing),
  seo, search engine, (?:1st|front|top) (?:page )?(?:of|on) google, your websites? (?:ranking|traffic|needs),
  your (?:google|yelp|online) (?:business|ranking|presence|profile), press \\d (?:now|to|for), press \\d$,
  (?:lower|reduce|save on|cut) your … (?:rates?|bills?|costs|payments|fees|premiums?), (?:more|exclusive|qualified) … leads,
  grow your business, cardholder services, we buy houses, (?:more|new) (?:customers|clients) (?:through|for your|with our), (?:digital|online|social media) marketing, marketing (?:agency|services), limited time offer,
  not a sales call, this is an? (?:important|automated|urgent|courtesy) (?:message|call|notice), this is the irs,
  your … account (?:has been|will be|was), (?:person|whoever) … (?:handles|charge of) … (?:marketing|advertising|website|payroll),
  (?:we|i|company|team) … (?:offers?|helps?|provides?|works? with) … (?:contractors|businesses|small business\\w*|companies),
  (?:quick|free|short|brief) (?:demo|survey|trial), (?:were|we are|im) offering, (?:can|could|will) save you,
  (?:advertising|business|investment|partnership) opportunit\\w+, your (?:domain|subscription|registration) … expir\\w+,
  (?:i represent|im with|calling from) (?:a|an) … (?:agency|firm)(?= and we| that)`)

// A customer may raise any of these too, so they count only when aimed at the business.
const SALES_TOPIC =
  anyOf(`extended (?:car |auto |vehicle )?warranty, pre ?(?:approved|qualified), line of credit,
  card processing, processing (?:fees|rates), (?:final|last) (?:notice|attempt), irs, social security, medicare,
  tax (?:debt|relief), debt (?:relief|consolidation), warrant for, (?:health|life|business) insurance, donations?, payroll`)
const AIMED_AT_US = anyOf(
  'your, calling (?:from|about|to offer|on behalf), we (?:offer|provide|can)'
)

const CUSTOMER =
  anyOf(`(?:my|our) (?!(?:name|company|team|records?|clients?|customers?|firm|agency|offers?|services?|programs?|specialists?|number|call|partners?|rates?|platform|software|magazine|product|\\w+ (?:software|platform|services?))\\b)\\w+,
  (?:i|we|id|wed|and|but) (?:would |just |also )?(?:need|want|like) (?:an?|some\\w*|the|to (?:book|schedule|get|have))(?! (?:quick|few|minute|moment|word|demo)), ^need an?,
  (?:saw|found|got|read|seen) (?:you|your), (?:do|does|can|could|will) (?:you|your \\w+|it|that|they) (?:guys )?(?:do|install|fix|repair|service|honor|cover|offer|sell|take|accept|come|include|have|give|replace),
  can some\\w+ come, (?:can|could) i (?:get|book|schedule|buy|pay), how much (?:is|does|would|for|to), is there an?,
  you (?:guys )?(?:installed|fixed|put in|did|sold), (?:im|i am|were|we are|i was|i got) (?:on|pre ?approved), ${FAULT}`)

const OFFER =
  anyOf(`(?:we|i) (?:can |could |also )?(?:offer|build|supply|sell|provide|specialize|help|(?:get|send|show|save|bring) you), show you (?:what|how),
  (?:would|are) you (?:be )?interested, have you (?:ever )?(?:thought|considered), (?:couple|few) (?:of )?minutes to,
  weve got … for, (?:businesses|companies|contractors|trades|shops) like yours`)

/** Turning a customer away costs far more than hearing a pitch out, so any doubt means no. */
export function isSalesPitch(plain: string): boolean {
  const sells = PITCH.test(plain) || (SALES_TOPIC.test(plain) && AIMED_AT_US.test(plain))
  return sells && !speaksAsCustomer(plain)
}

/** Speaks as a seller does. This alone proves nothing. */
export function makesAnOffer(plain: string): boolean {
  return OFFER.test(plain) && !speaksAsCustomer(plain)
}

/** Speaks of their own home or their own need, as a sales pitch does not. */
export function speaksAsCustomer(plain: string): boolean {
  return CUSTOMER.test(plain)
}
