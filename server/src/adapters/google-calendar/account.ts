import { DAY_MS } from '@crm/core/time'
import type { calendar_v3 } from '@googleapis/calendar'
import escapeHtml from 'escape-html'
import * as z from 'zod'
import { allowing, throwFault } from './faults.ts'
import { GoogleFault, type GoogleAccount, type Period } from './types.ts'

// Google refuses a long range with `timeRangeTooLong`.
const BUSY_QUERY_MS = 60 * DAY_MS

// A calendar that comes with errors is unknown, not free.
const KnownBusyTimes = z.object({
  errors: z.tuple([]).optional(),
  busy: z.array(z.object({ start: z.coerce.date(), end: z.coerce.date() })),
})

export function accountOn({ calendars, events, freebusy }: calendar_v3.Calendar): GoogleAccount {
  async function queryBusy(startMs: number, endMs: number): Promise<Period[]> {
    const requestBody = {
      timeMin: new Date(startMs).toISOString(),
      timeMax: new Date(endMs).toISOString(),
      items: [{ id: 'primary' }],
    }
    const { data } = await freebusy.query({ requestBody }).catch(throwFault)
    const known = KnownBusyTimes.safeParse(data.calendars?.primary).data
    if (!known) throw new GoogleFault('unavailable', 'Google could not tell your busy times.')
    return known.busy
  }

  return {
    hasCalendar: async (calendarId) =>
      (await calendars.get({ calendarId }).catch(allowing(404, 410))) !== null,
    async createCalendar({ name, timezone }) {
      const requestBody = { summary: `${name} appointments`, timeZone: timezone }
      const { data } = await calendars.insert({ requestBody }).catch(throwFault)
      if (!data.id) throw new GoogleFault('unavailable', 'Google did not make the calendar.')
      return data.id
    },
    async saveEvent(calendarId, { id, title, location, notes, start, end }) {
      const requestBody = {
        id,
        status: 'confirmed',
        summary: title,
        location,
        // Google reads this field as HTML.
        description: escapeHtml(notes),
        start: { dateTime: start.toISOString() },
        end: { dateTime: end.toISOString() },
      }
      const created = await events.insert({ calendarId, requestBody }).catch(allowing(409))
      if (!created) await events.update({ calendarId, eventId: id, requestBody }).catch(throwFault)
    },
    async deleteEvent(calendarId, eventId) {
      await events.delete({ calendarId, eventId }).catch(allowing(404, 410))
    },
    async busyTimes({ start, end }) {
      const busy: Period[] = []
      for (let fromMs = start.getTime(); fromMs < end.getTime(); fromMs += BUSY_QUERY_MS) {
        busy.push(...(await queryBusy(fromMs, Math.min(fromMs + BUSY_QUERY_MS, end.getTime()))))
      }
      return busy
    },
  }
}
