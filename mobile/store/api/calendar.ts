import { CalendarConnection, CalendarConsent } from '@crm/core/shapes/calendar'
import { api } from './base'

const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    calendarConnection: build.query<CalendarConnection, undefined>({
      query: () => ({ url: '/calendar', shape: CalendarConnection }),
      providesTags: ['calendar_connections'],
    }),
    connectCalendar: build.mutation<CalendarConsent, undefined>({
      query: () => ({ url: '/calendar/connect', method: 'POST', shape: CalendarConsent }),
    }),
    disconnectCalendar: build.mutation<CalendarConnection, undefined>({
      query: () => ({ url: '/calendar/disconnect', method: 'POST' }),
      invalidatesTags: ['calendar_connections'],
    }),
  }),
})

export const {
  useCalendarConnectionQuery,
  useConnectCalendarMutation,
  useDisconnectCalendarMutation,
} = calendarApi
