import type { CallerInput, Turn } from '../assistant/types.ts'

/** How the assistant and one caller take turns, by voice or by typing. */
export interface CallerChannel {
  /** Says the turn, then waits for the answer. */
  ask(turn: Turn): Promise<CallerInput | { kind: 'hung_up' }>
  /** Says the turn to its end and expects no answer. */
  tell(turn: Turn): Promise<void>
}
