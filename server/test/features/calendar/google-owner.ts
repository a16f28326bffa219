import { expect, onTestFinished } from 'vitest'
import type { TestServer } from '../../support/server.ts'

/** A business with one contact, and the means to look at its account in the simulated Google. */
export async function googleOwner(server: TestServer, { connected = true } = {}) {
  const business = await server.newBusiness()
  const dana = await business.post('/contacts', {
    firstName: 'Dana',
    lastName: 'Cole',
    phone: '+13125550142',
    address: '9 Elm St',
  })
  const atGoogle = (change) => server.world.google.withAccount(business.id, change) as Promise<any>
  const events = () =>
    atGoogle(({ calendars }) =>
      Object.values(calendars)
        .flatMap((calendar: any) => Object.values(calendar))
        .filter((event: any) => event.status !== 'cancelled')
    )
  // Or each later move of the clock would sync this business too. Its server may have stopped.
  onTestFinished(() => business.post('/calendar/disconnect').catch(() => undefined))
  if (connected) {
    await business.post('/sandbox/connect')
    await expect.poll(() => atGoogle(({ calendars }) => Object.keys(calendars))).toHaveLength(1)
  }
  return {
    ...business,
    dana,
    atGoogle,
    events,
    starts: async () => (await events()).map(({ start }) => start.dateTime).sort(),
    script: (script) => server.world.google.scripts.set(business.id, script),
    book: (start: string, details = {}) =>
      business.post('/appointments', {
        contactId: dana.id,
        service: 'Leak repair',
        start,
        ...details,
      }),
    syncState: async ({ id }) => (await business.get(`/appointments/${id}`)).syncState,
    connection: () => business.get('/calendar'),
  }
}
