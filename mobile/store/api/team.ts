import { CreatedInvite, Invite, Member, type MemberChanges } from '@crm/core/shapes/account'
import { MAX_PAGE_SIZE, pageOf, type Page } from '@crm/core/shapes/common'
import { api } from './base'

const params = { limit: MAX_PAGE_SIZE }

const teamApi = api.injectEndpoints({
  endpoints: (build) => ({
    members: build.query<Page<Member>, void>({
      query: () => ({ url: '/members', params, shape: pageOf(Member) }),
      providesTags: ['members'],
    }),
    updateMember: build.mutation<Member, MemberChanges & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/members/${id}`, method: 'PATCH', data, shape: Member }),
      invalidatesTags: ['members'],
    }),
    invites: build.query<Page<Invite>, void>({
      query: () => ({ url: '/invites', params, shape: pageOf(Invite) }),
      providesTags: ['invites', 'members'],
    }),
    createInvite: build.mutation<CreatedInvite, void>({
      query: () => ({ url: '/invites', method: 'POST', shape: CreatedInvite }),
      invalidatesTags: ['invites'],
    }),
    withdrawInvite: build.mutation<unknown, string>({
      query: (id) => ({ url: `/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['invites'],
    }),
  }),
})

export const {
  useMembersQuery,
  useUpdateMemberMutation,
  useInvitesQuery,
  useCreateInviteMutation,
  useWithdrawInviteMutation,
} = teamApi
