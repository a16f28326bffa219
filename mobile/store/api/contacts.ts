import { pageOf, type Page } from '@crm/core/shapes/common'
import { Contact, TimelineEntry, type ContactType } from '@crm/core/shapes/contact'
import { usePendingRecord } from '../use-edits'
import { api, pagedQuery } from './base'

export interface ContactFilters {
  type?: ContactType
  search?: string
}

export const contactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    contacts: build.infiniteQuery<Page<Contact>, ContactFilters, string | null>(
      pagedQuery('/contacts', Contact, ['contacts', 'consents'])
    ),
    contactsReachedAt: build.query<Page<Contact>, string>({
      query: (reachedAt) => ({
        url: '/contacts',
        params: { reachedAt, limit: 2 },
        shape: pageOf(Contact),
      }),
      providesTags: ['contacts'],
    }),
    contact: build.query<Contact, string>({
      query: (id) => ({ url: `/contacts/${id}`, shape: Contact }),
      providesTags: ['contacts', 'consents'],
    }),
    timeline: build.infiniteQuery<Page<TimelineEntry>, { id: string }, string | null>(
      pagedQuery(({ id }) => `/contacts/${id}/timeline`, TimelineEntry, [
        'calls',
        'messages',
        'appointments',
        'estimates',
        'invoices',
        'notes',
      ])
    ),
    deleteContact: build.mutation<unknown, string>({
      query: (id) => ({ url: `/contacts/${id}`, method: 'DELETE' }),
      invalidatesTags: ['contacts', 'deals'],
    }),
  }),
})

export const {
  useContactsInfiniteQuery,
  useContactsReachedAtQuery,
  useTimelineInfiniteQuery,
  useDeleteContactMutation,
} = contactsApi

/** With any edits that wait on this device. */
export function useContact(id: string) {
  return usePendingRecord('contacts', id, contactsApi.useContactQuery(id))
}
