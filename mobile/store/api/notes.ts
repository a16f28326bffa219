import type { Page } from '@crm/core/shapes/common'
import { Note } from '@crm/core/shapes/note'
import { api, pagedQuery } from './base'

const notesApi = api.injectEndpoints({
  endpoints: (build) => ({
    notes: build.infiniteQuery<Page<Note>, { contactId?: string; callId?: string }, string | null>(
      pagedQuery('/notes', Note, ['notes'])
    ),
  }),
})

export const { useNotesInfiniteQuery } = notesApi
