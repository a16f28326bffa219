import type { BusinessRow } from '../../db/schema/accounts.ts'
import type { Dialogue, Turn } from '../types.ts'

type Profile = Pick<BusinessRow, 'personality' | 'lineWording'>

/** Each plain line that has another wording, made for the personality as it now stands. */
export function wordingOf({ personality, lineWording }: Profile): Map<string, string> {
  return new Map(lineWording?.personality === personality ? Object.entries(lineWording.lines) : [])
}

export function inPersonality(dialogue: Dialogue, business: Profile): Dialogue {
  const wording = wordingOf(business)
  const reword = (turn: Turn): Turn => ({
    ...turn,
    say: turn.say.map((line) => wording.get(line) ?? line),
  })
  return {
    ...dialogue,
    open: () => dialogue.open().then(reword),
    respond: (input) => dialogue.respond(input).then(reword),
    transferFailed: () => dialogue.transferFailed().then(reword),
  }
}
