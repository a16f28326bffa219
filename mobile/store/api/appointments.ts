import { Appointment, FreeSlot, type AppointmentChanges } from '@crm/core/shapes/appointment'
import { pageOf, type Page } from '@crm/core/shapes/common'
import { api } from './base'

interface SlotFilters {
  durationMin: number
  memberId?: string
  movingId?: string
}

const appointmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    appointment: build.query<Appointment, string>({
      query: (id) => ({ url: `/appointments/${id}`, shape: Appointment }),
      providesTags: ['appointments', 'contacts'],
    }),
    freeSlots: build.query<Page<FreeSlot>, SlotFilters>({
      query: (params) => ({ url: '/appointments/slots', params, shape: pageOf(FreeSlot) }),
      providesTags: ['appointments', 'calendar_busy'],
    }),
    changeAppointment: build.mutation<Appointment, AppointmentChanges & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/appointments/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['appointments', 'follow_ups', 'tasks'],
    }),
  }),
})

export const { useAppointmentQuery, useFreeSlotsQuery, useChangeAppointmentMutation } =
  appointmentsApi
