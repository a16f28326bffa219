import type { MessageChannel } from '@crm/core/shapes/common'
import { ContactConsent, type ConsentEntry } from '@crm/core/shapes/consent'
import { api } from './base'

const consentApi = api.injectEndpoints({
  endpoints: (build) => ({
    contactConsent: build.query<ContactConsent, string>({
      query: (id) => ({ url: `/contacts/${id}/consent`, shape: ContactConsent }),
      providesTags: ['consents', 'dead_addresses', 'contacts'],
    }),
    enterConsent: build.mutation<ContactConsent, ConsentEntry & { contactId: string }>({
      query: ({ contactId, ...data }) => ({
        url: `/contacts/${contactId}/consent`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['consents'],
    }),
    reviveAddress: build.mutation<ContactConsent, { contactId: string; channel: MessageChannel }>({
      query: ({ contactId, ...data }) => ({
        url: `/contacts/${contactId}/revive-address`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['dead_addresses'],
    }),
  }),
})

export const { useContactConsentQuery, useEnterConsentMutation, useReviveAddressMutation } =
  consentApi
