import type { Page } from '@crm/core/shapes/common'
import { Deal, PipelineTotals, type DealStage } from '@crm/core/shapes/deal'
import { usePendingRecord } from '../use-edits'
import { api, pagedQuery } from './base'

export const dealsApi = api.injectEndpoints({
  endpoints: (build) => ({
    deals: build.infiniteQuery<
      Page<Deal>,
      { stage?: DealStage; contactId?: string },
      string | null
    >(pagedQuery('/deals', Deal, ['deals', 'contacts'])),
    pipelineTotals: build.query<PipelineTotals, void>({
      query: () => ({ url: '/deals/totals', shape: PipelineTotals }),
      providesTags: ['deals'],
    }),
    deal: build.query<Deal, string>({
      query: (id) => ({ url: `/deals/${id}`, shape: Deal }),
      providesTags: ['deals', 'contacts'],
    }),
    deleteDeal: build.mutation<unknown, string>({
      query: (id) => ({ url: `/deals/${id}`, method: 'DELETE' }),
      invalidatesTags: ['deals'],
    }),
  }),
})

export const { useDealsInfiniteQuery, usePipelineTotalsQuery, useDeleteDealMutation } = dealsApi

/** With any edits that wait on this device. */
export function useDeal(id: string) {
  return usePendingRecord('deals', id, dealsApi.useDealQuery(id))
}
