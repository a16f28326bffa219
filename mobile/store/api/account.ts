import {
  Health,
  Me,
  SignedIn,
  type InviteAcceptance,
  type PasswordReset,
  type ResetRequest,
  type SignIn,
  type SignUp,
} from '@crm/core/shapes/account'
import {
  Business,
  ProvisionedNumber,
  type BusinessChanges,
  type NewBusiness,
} from '@crm/core/shapes/business'
import { api } from './base'

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    health: build.query<Health, void>({ query: () => ({ url: '/health', shape: Health }) }),
    me: build.query<Me, void>({
      query: () => ({ url: '/me', shape: Me }),
      providesTags: ['businesses', 'members'],
    }),
    signIn: build.mutation<SignedIn, SignIn>({
      query: (data) => ({ url: '/auth/sign-in', method: 'POST', data, shape: SignedIn }),
    }),
    signUp: build.mutation<SignedIn, SignUp>({
      query: (data) => ({ url: '/auth/sign-up', method: 'POST', data, shape: SignedIn }),
    }),
    signOut: build.mutation<unknown, void>({
      query: () => ({ url: '/auth/sign-out', method: 'POST' }),
    }),
    requestReset: build.mutation<unknown, ResetRequest>({
      query: (data) => ({ url: '/auth/request-reset', method: 'POST', data }),
    }),
    resetPassword: build.mutation<SignedIn, PasswordReset>({
      query: (data) => ({ url: '/auth/reset-password', method: 'POST', data, shape: SignedIn }),
    }),
    acceptInvite: build.mutation<unknown, InviteAcceptance>({
      query: (data) => ({ url: '/invites/accept', method: 'POST', data }),
      invalidatesTags: ['members'],
    }),
    createBusiness: build.mutation<Business, NewBusiness>({
      query: (data) => ({ url: '/businesses', method: 'POST', data, shape: Business }),
    }),
    updateBusiness: build.mutation<Business, BusinessChanges & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/businesses/${id}`,
        method: 'PATCH',
        data,
        shape: Business,
      }),
      invalidatesTags: ['businesses'],
    }),
    provisionNumber: build.mutation<ProvisionedNumber, void>({
      query: () => ({ url: '/numbers/provision', method: 'POST', shape: ProvisionedNumber }),
    }),
  }),
})

export const {
  useHealthQuery,
  useMeQuery,
  useSignInMutation,
  useSignUpMutation,
  useSignOutMutation,
  useRequestResetMutation,
  useResetPasswordMutation,
  useAcceptInviteMutation,
  useCreateBusinessMutation,
  useUpdateBusinessMutation,
  useProvisionNumberMutation,
} = accountApi

export function useIsSandbox(): boolean {
  return useHealthQuery().data?.mode === 'sandbox'
}
