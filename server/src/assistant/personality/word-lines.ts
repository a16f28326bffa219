import { rewordLine } from '../../adapters/language-model/tasks/spoken-line.ts'
import { currentBusiness, updateCurrentBusiness } from '../../db/current-business.ts'
import type { BusinessRow } from '../../db/schema/accounts.ts'
import type { Runtime } from '../../runtime.ts'
import { LINES } from '../dialogue/lines.ts'

/** Only courtesies are reworded, and a wording counts only if it still does the line's job. */
const COURTESIES: [line: string, mustMatch: RegExp][] = [
  [LINES.howToHelp, /\b(?:how|what)\b.*\b(?:help|assist|do for)\b.*\?$/i],
  [LINES.askNeed, /\bwhat\b.*\b(?:need|require|done|job|fix)\w*\b.*\?$/i],
  [LINES.askName, /\b(?:your|yer) name\b/i],
  [LINES.notUnderstood, /\b(?:didn.t|did not|couldn.t|could not|missed)\b[^?]*$/i],
  [LINES.anythingElse, /\belse\b.*\?$/i],
  [LINES.goodbye, /\bthank.*\b(?:bye|goodbye|take care|day)\b[^?]*$/i],
]

export function needsWording({ personality, lineWording }: BusinessRow): boolean {
  return personality !== '' && lineWording?.personality !== personality
}

export async function wordLines({ db, languageModel }: Runtime, businessId: string): Promise<void> {
  const business = await db.inBusiness(businessId, currentBusiness)
  if (!needsWording(business)) return
  const { personality } = business
  const lines: Record<string, string> = {}
  let hasAnswered = false
  for (const [line, mustMatch] of COURTESIES) {
    const worded = await rewordLine(languageModel, line, personality)
    hasAnswered ||= worded !== null
    if (worded && mustMatch.test(worded)) lines[line] = worded
  }
  // With no model yet, nothing is saved, so that the next call's end tries again.
  if (!hasAnswered) return
  await db.inBusiness(businessId, (scope) =>
    updateCurrentBusiness(scope, { lineWording: { personality, lines } })
  )
}
