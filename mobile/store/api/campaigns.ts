import {
  AudienceCount,
  AudienceMember,
  AudienceTag,
  Campaign,
  CampaignPreview,
  CampaignResults,
  Recipient,
  TestSent,
  type CampaignDraft,
  type LeftOutCause,
  type PreviewRequest,
  type RecipientFilter,
  type RetryOrder,
  type SendOrder,
} from '@crm/core/shapes/campaign'
import { pageOf, type MessageChannel, type Page } from '@crm/core/shapes/common'
import { api, pagedQuery } from './base'

export type AudienceFilters = CampaignDraft['audience'] & {
  channel: MessageChannel
  skipRecent?: boolean
  campaignId: string
}

type CampaignAction = { id: string } & (
  | { action: 'pause' | 'resume' | 'cancel' }
  | ({ action: 'send' } & SendOrder)
  | ({ action: 'retry' } & RetryOrder)
)

const RESPONSE_TABLES = ['messages', 'appointments', 'consents'] as const

export const campaignsApi = api.injectEndpoints({
  endpoints: (build) => ({
    campaigns: build.infiniteQuery<Page<Campaign>, { limit?: number }, string | null>(
      pagedQuery('/campaigns', Campaign, ['campaigns', 'messages'])
    ),
    campaign: build.query<Campaign, string>({
      query: (id) => ({ url: `/campaigns/${id}`, shape: Campaign }),
      providesTags: ['campaigns', 'messages'],
    }),
    campaignResults: build.query<CampaignResults, string>({
      query: (id) => ({ url: `/campaigns/${id}/results`, shape: CampaignResults }),
      providesTags: RESPONSE_TABLES,
    }),
    recipients: build.infiniteQuery<
      Page<Recipient>,
      { id: string; show?: RecipientFilter },
      string | null
    >(pagedQuery(({ id }) => `/campaigns/${id}/recipients`, Recipient, RESPONSE_TABLES)),
    audienceCount: build.query<AudienceCount, AudienceFilters>({
      query: (params) => ({ url: '/campaigns/audience', params, shape: AudienceCount }),
      providesTags: ['contacts', 'consents'],
      keepUnusedDataFor: 0,
    }),
    leftOut: build.infiniteQuery<
      Page<AudienceMember>,
      AudienceFilters & { cause: LeftOutCause },
      string | null
    >({
      ...pagedQuery('/campaigns/audience/left-out', AudienceMember, ['contacts', 'consents']),
      keepUnusedDataFor: 0,
    }),
    audienceTags: build.query<Page<AudienceTag>, void>({
      query: () => ({ url: '/campaigns/audience/tags', shape: pageOf(AudienceTag) }),
      providesTags: ['contacts'],
    }),
    campaignPreview: build.query<CampaignPreview, PreviewRequest>({
      query: (data) => ({
        url: '/campaigns/preview',
        method: 'POST',
        data,
        shape: CampaignPreview,
      }),
      providesTags: ['contacts', 'consents'],
      keepUnusedDataFor: 0,
    }),
    actOnCampaign: build.mutation<Campaign, CampaignAction>({
      query: ({ id, action, ...data }) => ({
        url: `/campaigns/${id}/${action}`,
        method: 'POST',
        data,
        shape: Campaign,
      }),
      invalidatesTags: ['campaigns', 'messages'],
    }),
    unscheduleCampaign: build.mutation<Campaign, string>({
      query: (id) => ({
        url: `/campaigns/${id}`,
        method: 'PATCH',
        data: { scheduledAt: null },
        shape: Campaign,
      }),
      invalidatesTags: ['campaigns'],
    }),
    duplicateCampaign: build.mutation<Campaign, string>({
      query: (id) => ({ url: `/campaigns/${id}/duplicate`, method: 'POST', shape: Campaign }),
      invalidatesTags: ['campaigns'],
    }),
    splitCampaign: build.mutation<Page<Campaign>, string>({
      query: (id) => ({ url: `/campaigns/${id}/split`, method: 'POST', shape: pageOf(Campaign) }),
      invalidatesTags: ['campaigns'],
    }),
    testCampaign: build.mutation<{ to: string }, string>({
      query: (id) => ({ url: `/campaigns/${id}/test`, method: 'POST', shape: TestSent }),
    }),
    deleteCampaign: build.mutation<unknown, string>({
      query: (id) => ({ url: `/campaigns/${id}`, method: 'DELETE' }),
      invalidatesTags: ['campaigns'],
    }),
  }),
})

export const {
  useCampaignsInfiniteQuery,
  useCampaignQuery,
  useCampaignResultsQuery,
  useRecipientsInfiniteQuery,
  useAudienceCountQuery,
  useLeftOutInfiniteQuery,
  useAudienceTagsQuery,
  useCampaignPreviewQuery,
  useActOnCampaignMutation,
  useUnscheduleCampaignMutation,
  useDuplicateCampaignMutation,
  useSplitCampaignMutation,
  useTestCampaignMutation,
  useDeleteCampaignMutation,
} = campaignsApi
