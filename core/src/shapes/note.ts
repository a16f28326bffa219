import * as z from 'zod'
import { Id, PageQuery, requiredText, Timestamp } from './common.ts'

export const ASSISTANT_AUTHOR = 'assistant'

export const Note = z.object({
  id: Id,
  contactId: Id,
  callId: Id.nullable(),
  /** A member's id, or "assistant". */
  authorId: z.string(),
  text: z.string(),
  createdAt: Timestamp,
})
export type Note = z.input<typeof Note>

export const NoteChanges = z.object({ text: requiredText(5000, 'Write the note.') })
export type NoteChanges = z.input<typeof NoteChanges>

export const NewNote = NoteChanges.extend({
  id: Id.optional(),
  contactId: Id,
  callId: Id.optional(),
})
export type NewNote = z.input<typeof NewNote>

export const NoteQuery = PageQuery.extend({ contactId: Id.optional(), callId: Id.optional() })
