import type { CallFindings } from '@crm/core/shapes/findings'

export type CallerInput =
  | {
      kind: 'speech'
      text: string
      /** It began before the question could be heard: it adds to the last answer and confirms nothing. */
      beforeQuestion?: true
    }
  | { kind: 'keys'; digits: string }
  /** A sound that held no words. */
  | { kind: 'unclear' }
  | { kind: 'silence' }

export interface Turn {
  /** One sentence each, so that speech can start early and fixed ones are cached. */
  say: string[]
  next: 'listen' | 'hang_up' | 'transfer'
  /** Sets how long a pause ends the answer, and whether keys are collected or taken singly. */
  expects?: 'short' | 'open' | 'phone_number'
  /** How many of the first sentences are spoken in full even if the caller talks over them. */
  mustHear?: number
}

export interface Dialogue {
  open(): Promise<Turn>
  respond(input: CallerInput): Promise<Turn>
  /** Takes the caller back after a turn whose `next` was `transfer`, when nobody accepted. */
  transferFailed(): Promise<Turn>
  findings(): CallFindings
}
