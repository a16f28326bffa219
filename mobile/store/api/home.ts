import { Home } from '@crm/core/shapes/home'
import { api } from './base'

const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: build.query<Home, void>({
      query: () => ({ url: '/home', shape: Home }),
      providesTags: [
        'calls',
        'follow_ups',
        'tasks',

        'deals',
        'appointments',
        'contacts',
        'conversations',
        'estimates',
      ],
    }),
  }),
})

export const { useHomeQuery } = homeApi
