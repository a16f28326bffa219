import { Appointment } from '@crm/core/shapes/appointment'
import { CalendarConnection, CalendarConsent } from '@crm/core/shapes/calendar'
import { ById } from '@crm/core/shapes/common'
import { eq } from 'drizzle-orm'
import escapeHtml from 'escape-html'
import * as z from 'zod'
import { GoogleFault, RETURN_PATH } from '../../adapters/google-calendar/types.ts'
import { currentBusiness } from '../../db/current-business.ts'
import { appointments } from '../../db/schema/appointments.ts'
import { customerPage } from '../../kernel/customer-page.ts'
import { Refusal } from '../../kernel/errors.ts'
import { route, type RawReply, type Route } from '../../kernel/route.ts'
import type { Runtime } from '../../runtime.ts'
import { viewAppointment } from '../appointments/lookup.ts'
import { queueChanges } from './changes.ts'
import { beginConsent, disconnect, finishConsent, readCalendarConnection } from './connection.ts'

const CONNECTED_PAGE = customerPage(
  'Google Calendar is connected',
  '<p>You can close this page and go back to the app.</p>'
)

export function calendarRoutes(
  runtime: Runtime,
  syncNow: () => Promise<void> | undefined
): Route[] {
  const { db } = runtime
  return [
    route({
      method: 'get',
      path: '/api/calendar',
      summary: 'Whether Google Calendar is connected, and why its last sync failed',
      access: 'member',
      answer: CalendarConnection,
      handle: ({ actor }) => readCalendarConnection(runtime, actor.businessId),
    }),
    route({
      method: 'post',
      path: '/api/calendar/connect',
      summary: 'Get a single-use link to Google’s consent page, to open in the browser',
      access: 'owner',
      answer: CalendarConsent,
      handle: async ({ actor }) => ({ url: await beginConsent(runtime, actor.businessId) }),
    }),
    route({
      method: 'get',
      path: RETURN_PATH,
      summary: 'Where Google’s consent page ends',
      access: 'public',
      query: z.object({ state: z.string().default(''), code: z.string().optional() }),
      answer: 'text/html',
      async handle({ query: { state, code } }) {
        if (!code) return notConnected('Access was not allowed.')
        try {
          if (!(await finishConsent(runtime, { state, code })))
            return notConnected('This link is out of date, or was already used.')
          return (response) => response.set('Cache-Control', 'no-store').send(CONNECTED_PAGE)
        } catch (error) {
          if (error instanceof GoogleFault) return notConnected(error.message)
          throw error
        }
      },
    }),
    route({
      method: 'post',
      path: '/api/calendar/disconnect',
      summary: 'Stop syncing. The events already in Google stay',
      access: 'owner',
      answer: CalendarConnection,
      async handle({ actor }) {
        await disconnect(runtime, actor.businessId)
        return readCalendarConnection(runtime, actor.businessId)
      },
    }),
    route({
      method: 'post',
      path: '/api/appointments/:id/sync',
      summary: 'Send an appointment to Google Calendar now. Its syncState tells how that went',
      access: 'member',
      params: ById,
      answer: Appointment,
      async handle({ actor, params: { id } }) {
        await db.inBusiness(actor.businessId, async (scope) => {
          await viewAppointment(scope, id)
          if (!(await currentBusiness(scope)).calendarConnected)
            throw new Refusal('conflict', 'Google Calendar is not connected.')
          await queueChanges(scope, eq(appointments.id, id))
        })
        await syncNow()
        return db.inBusiness(actor.businessId, (scope) => viewAppointment(scope, id))
      },
    }),
  ]
}

function notConnected(reason: string): RawReply {
  const advice = `<p>${escapeHtml(reason)}</p><p>Go back to the app to try again.</p>`
  return (response) => response.status(400).send(customerPage('Nothing was connected', advice))
}
