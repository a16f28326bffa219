import * as z from 'zod'
import { Id, PageQuery, Timestamp } from './common.ts'
import { ContactBrief } from './contact.ts'
import { CallOutcome } from './findings.ts'

export const DIRECTIONS = ['in', 'out'] as const
export const CALL_HANDLERS = ['assistant', 'member'] as const
export const CALL_STATUSES = ['live', 'processing', 'done', 'failed'] as const
export const TEXT_SOURCES = ['model', 'rules'] as const

/** Stands in `from` when the caller hid their number. */
export const WITHHELD = 'anonymous'

export const TranscriptLine = z.object({
  speaker: z.enum(['caller', 'assistant', 'member']),
  text: z.string(),
  atSec: z.number(),
})
export type TranscriptLine = z.infer<typeof TranscriptLine>

export const Call = z.object({
  id: Id,
  businessId: Id,
  contactId: Id.nullable(),
  contact: ContactBrief.nullable(),
  direction: z.enum(DIRECTIONS),
  from: z.string(),
  to: z.string(),
  startedAt: Timestamp,
  durationSec: z.int(),
  handledBy: z.enum(CALL_HANDLERS),
  memberId: Id.nullable(),
  outcome: CallOutcome,
  urgent: z.boolean(),
  /** A signed link that plays for a few hours without a token. Typed calls have none. */
  recordingUrl: z.string().nullable(),
  transcript: z.array(TranscriptLine),
  summary: z.string().nullable(),
  summarySource: z.enum(TEXT_SOURCES).nullable(),
  actionItems: z.array(z.string()),
  appointmentId: Id.nullable(),
  dealId: Id.nullable(),
  status: z.enum(CALL_STATUSES),
  telephonyCallId: z.string(),
})
export type Call = z.input<typeof Call>

export const CallChanges = z.object({ dealId: Id.nullable() })
export type CallChanges = z.input<typeof CallChanges>

export const CallQuery = PageQuery.extend({
  contactId: Id.optional(),
  outcome: CallOutcome.optional(),
  since: Timestamp.optional(),
})
