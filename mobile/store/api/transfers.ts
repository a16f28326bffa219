import { pageOf, type Page } from '@crm/core/shapes/common'
import { Transfer } from '@crm/core/shapes/transfer'
import { api } from './base'

const transfersApi = api.injectEndpoints({
  endpoints: (build) => ({
    transfers: build.query<Page<Transfer>, void>({
      query: () => ({ url: '/transfers', shape: pageOf(Transfer) }),
      providesTags: ['transfers'],
    }),
    answerTransfer: build.mutation<unknown, { callId: string; answer: 'accept' | 'decline' }>({
      query: ({ callId, answer }) => ({
        url: `/calls/${callId}/transfer/${answer}`,
        method: 'POST',
      }),
      invalidatesTags: ['transfers'],
    }),
  }),
})

export const { useTransfersQuery, useAnswerTransferMutation } = transfersApi
