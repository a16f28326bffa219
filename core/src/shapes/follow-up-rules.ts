import * as z from 'zod'
import { fieldsFor, isAboutVisit } from '../follow-up-wording.ts'
import { templateProblem } from '../merge-fields.ts'
import { CHANNELS, MESSAGE_CHANNELS, requiredText, type Channel } from './common.ts'
import {
  Caller,
  MAX_MAIL_CHARACTERS,
  MAX_TEXT_CHARACTERS,
  Subject,
  type FollowUpPurpose,
  type RuleName,
} from './follow-up.ts'

const MAX_DELAY_MIN = 7 * 24 * 60

export function channelsFor(purpose: FollowUpPurpose): readonly Channel[] {
  return isAboutVisit(purpose) ? MESSAGE_CHANNELS : CHANNELS
}

/** Wording that may use only the merge fields which this kind of follow-up can fill. */
export function withFieldsOf(purpose: FollowUpPurpose, text: z.ZodString) {
  return text.superRefine((template, context) => {
    const problem = templateProblem(template, fieldsFor(purpose))
    if (problem) context.addIssue(problem)
  })
}

export function ruleShape(name: RuleName) {
  return z.object({
    enabled: z.boolean(),
    /** `email` falls back to a text when no working address is known. */
    channel: z.enum(channelsFor(name), 'Choose a text or an e-mail.'),
    /** Reminders keep their own times. */
    delayMin: z
      .int('Give the delay in minutes.')
      .min(0, 'A delay cannot be negative.')
      .max(name === 'reminder' ? 0 : MAX_DELAY_MIN, 'This delay is too long.'),
    text: withFieldsOf(name, requiredText(MAX_TEXT_CHARACTERS, 'Write the text.')),
    subject: withFieldsOf(name, Subject),
    mail: withFieldsOf(name, requiredText(MAX_MAIL_CHARACTERS, 'Write the e-mail.')),
  })
}
export type FollowUpRule = z.infer<ReturnType<typeof ruleShape>>

export const FollowUpRules = z.object({ callBacksBy: Caller, ...forEachRule(ruleShape) })
export type FollowUpRules = z.infer<typeof FollowUpRules>

export const RuleChanges = z
  .strictObject({ callBacksBy: Caller, ...forEachRule((name) => ruleShape(name).partial()) })
  .partial()
export type RuleChanges = z.infer<typeof RuleChanges>

export function forEachRule<Value>(make: (name: RuleName) => Value): Record<RuleName, Value> {
  return {
    wants_quote: make('wants_quote'),
    booked: make('booked'),
    missed: make('missed'),
    voicemail: make('voicemail'),
    question: make('question'),
    transferred: make('transferred'),
    reminder: make('reminder'),
    no_show: make('no_show'),
  }
}
