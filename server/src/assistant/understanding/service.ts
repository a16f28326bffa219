import { FAULT } from './job-words.ts'
import { anyOf, words } from './lexicon.ts'
import { isNearMiss } from './spelling.ts'
import { Utterance } from './utterance.ts'

export interface Service {
  name: string
  durationMin: number
}

// Words that many services share: they break a tie, but alone they name no service.
const GENERAL = new Set(
  words(`repair install replace service clean maintenance inspection general visit call work new
    removal emergency tune up check fix job standard basic home house residential water`).map(stem)
)
const IGNORED = new Set(words('and or of the a for in on with to , s'))
const SAME_THING: [RegExp, string][] = [
  [/\b(?:clog\w*|unclog\w*|back(?:ed|ing) up|blocked|snake)\b/, 'drain clean'],
  [/\bhot water\b/, 'heater'],
  [/\b(?:air condition\w+|ac|cooling)\b/, 'ac air conditioning hvac'],
  [/\b(?:furnace|no heat|heating)\b/, 'furnace heating hvac'],
  [/\b(?:faucet|tap)s?\b/, 'faucet tap'],
  [/\b(?:grass|mow\w*|yard)\b/, 'lawn mowing'],
  [/\bdrip\w*/, 'leak'],
  [anyOf(`fix\\w*, stopped, ${FAULT}`), 'repair'],
  [/\b(?:new|put in|replac\w+)\b/, 'install replace'],
]

export function matchService(plain: string, services: Service[]): Service | undefined {
  const implied = SAME_THING.filter(([pattern]) => pattern.test(plain)).map(([, same]) => same)
  const said = [plain, ...implied].flatMap(words).map(stem)
  const scored = services.map((service) => ({ service, score: score(service, said) }))
  return scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)[0]?.service
}

function score(service: Service, said: string[]): number {
  const stems = words(new Utterance(service.name).plain)
    .filter((word) => !IGNORED.has(word))
    .map(stem)
  const heard = stems.filter((wanted) =>
    said.some((word) => word === wanted || (wanted.length > 6 && isNearMiss(word, wanted)))
  )
  const telling = heard.filter((word) => !GENERAL.has(word)).length
  if (telling === 0 && heard.length < stems.length) return 0
  // A broken toilet is no order for a new one.
  if (stems.includes(stem('install')) && said.includes('repair') && !said.includes(stem('install')))
    return 0
  return telling + heard.length / stems.length
}

function stem(word: string): string {
  return word.replace(/(?<=\w{3})(?:ations?|ments?|ings?|ed|es|s|e|y)$/, '').replace(/(.)\1$/, '$1')
}
