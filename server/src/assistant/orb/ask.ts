import type { OrbAnswer } from '@crm/core/shapes/orb'
import type { Runtime } from '../../runtime.ts'
import { guessSubject } from '../guesses.ts'
import { anyOf } from '../understanding/lexicon.ts'
import { mendSpelling } from '../understanding/spelling.ts'
import { Utterance } from '../understanding/utterance.ts'
import { answerAbout } from './answer.ts'
import { asSubject, findSubject } from './subjects.ts'
import { ORB_LINES } from './wording.ts'

const ASKS_FOR_A_CHANGE =
  /^(?:(?:please|hey|ok|can you|could you|i want to|i need to|,) )*(?:delete|remove|send|create|make|add|book|schedule|cancel|move|mark|convert|reply|text|e ?mail|call|change|update|void)\b(?! (?:back|count|backs)\b)/
const CARRIES_ON =
  anyOf(`^(?:and|what about|how about), (?:read|list|name) (?:them|it|those), who (?:are they|is it|from),
  which (?:ones|1), how (?:many|much)(?= ,$|$)`)
// A count that silently ignored such a condition would pass for the answer.
const COMPARES = anyOf(
  '(?:over|under|above|below|at least|\\w+er than|(?:more|less) than) (?:an? )?(?:\\d+|week|month|year), biggest, largest, smallest, average'
)
const THANKS = /^(?:(?:ok|okay|great|,) )*(?:thanks|thank you)\b[^,]*,?$/

export async function askOrb(
  runtime: Runtime,
  businessId: string,
  question: string,
  lastSubject?: string
): Promise<OrbAnswer> {
  const without = (answer: string) => ({ question, answer, subject: null })
  const mended = mendSpelling(question)
  const { plain } = new Utterance(mended)
  if (plain === '') return without(ORB_LINES.nothingHeard)
  if (THANKS.test(plain)) return without(ORB_LINES.welcome)
  if (ASKS_FOR_A_CHANGE.test(plain)) return without(ORB_LINES.cannotAct)

  const subject =
    findSubject(plain) ??
    (CARRIES_ON.test(plain) ? asSubject(lastSubject) : undefined) ??
    (await guessSubject(runtime.languageModel, mended))
  if (!subject) return without(ORB_LINES.cannotAnswer)
  if (COMPARES.test(plain)) return without(ORB_LINES.cannotCompare)
  const answer = await runtime.db.inBusiness(businessId, (scope) =>
    answerAbout(scope, subject, mended)
  )
  return { question, answer, subject }
}
