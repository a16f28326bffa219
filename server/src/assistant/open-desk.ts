import { isOpenAt } from '@crm/core/time'
import { and, eq, inArray } from 'drizzle-orm'
import { whyDead } from '../consent/dead-addresses.ts'
import { currentBusiness } from '../db/current-business.ts'
import type { BusinessRow } from '../db/schema/accounts.ts'
import { calls, type CallRow } from '../db/schema/calls.ts'
import { contacts } from '../db/schema/contacts.ts'
import { messages } from '../db/schema/messages.ts'
import type { Scope } from '../db/scope.ts'
import { findFreeSlots } from '../features/appointments/availability.ts'
import { bookAppointment, changeAppointment, SLOT_TAKEN } from '../features/appointments/diary.ts'
import { upcomingAppointments } from '../features/appointments/lookup.ts'
import { getCall, saveCallProgress } from '../features/calls/lifecycle.ts'
import { fillContactBlanks, getContact } from '../features/contacts/lookup.ts'
import { previewFollowUp } from '../features/follow-ups/preview.ts'
import { teamNumbers } from '../features/follow-ups/team.ts'
import { onlyRow, Refusal } from '../kernel/errors.ts'
import type { Runtime } from '../runtime.ts'
import type { Desk } from './dialogue/desk.ts'
import { guessIntent } from './guesses.ts'

/** The assistant's tools for one call. Each runs in the call's business, for its caller alone. */
export async function openDesk(
  runtime: Runtime,
  call: CallRow
): Promise<Desk & { business: BusinessRow }> {
  const { db, clock, languageModel } = runtime
  const run = <Result>(work: (scope: Scope) => Promise<Result>) =>
    db.inBusiness(call.businessId, work)
  const { business, caller, team } = await run(async (scope) => ({
    business: await currentBusiness(scope),
    caller: await describeCaller(scope, call),
    team: await teamNumbers(scope),
  }))
  // A number that a withheld caller keys in may be anyone's, so it unlocks nobody's appointments.
  const { contactId } = call

  return {
    business,
    caller,
    canRingTeam: team.length > 0,
    now: () => clock.now(),
    canTransfer: () => isOpenAt(business, clock.now()),
    upcomingVisits: async () =>
      contactId ? run((scope) => upcomingAppointments(scope, contactId)) : [],
    findSlot: async (search) => (await run((scope) => findFreeSlots(scope, search)))[0]?.start,
    book: (visit, findings) =>
      run(async (scope) => {
        await saveCallProgress(scope, call.id, { findings })
        const customerId = await contactForBooking(scope, call.id)
        await fillContactBlanks(scope, customerId, { name: findings.callerName })
        const booked = await bookAppointment(scope, {
          ...visit,
          contactId: customerId,
          bookedVia: 'call',
        })
        // Committed with the booking, so that a crash cannot leave it without its confirmation.
        await saveCallProgress(scope, call.id, {
          findings: {
            ...findings,
            outcome: 'booked',
            appointmentId: booked.id,
            appointmentChange: 'booked',
          },
        })
        return booked
      }).catch(unlessSlotTaken),
    move: ({ id, start, address }) =>
      run((scope) => changeAppointment(scope, id, { start, address }, { byCustomer: true })).catch(
        unlessSlotTaken
      ),
    async cancel(id) {
      await run((scope) => changeAppointment(scope, id, { status: 'cancelled' }))
    },
    nextContact: (findings) =>
      run(async (scope) =>
        previewFollowUp(runtime, scope, await getCall(scope, call.id), findings)
      ),
    guessIntent: (text) => guessIntent(languageModel, text),
  }
}

async function describeCaller(scope: Scope, call: CallRow): Promise<Desk['caller']> {
  if (!call.contactId) return { isCustomer: false }
  const { id, type, firstName, lastName, address } = await getContact(scope, call.contactId)
  const number = call.direction === 'in' ? call.from : call.to
  return {
    number,
    name: firstName ? { first: firstName, last: lastName ?? undefined } : undefined,
    address: address ?? undefined,
    isCustomer: type === 'customer' || (await upcomingAppointments(scope, id)).length > 0,
    takesTexts: await takesTexts(scope, id, number),
  }
}

async function takesTexts(scope: Scope, contactId: string, number: string) {
  if (await whyDead(scope, 'sms', number)) return false
  const [exchanged] = await scope.tx
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.contactId, contactId),
        eq(messages.address, number),
        inArray(messages.status, ['received', 'delivered'])
      )
    )
    .limit(1)
  return exchanged && true
}

/** An appointment needs a contact, even for a caller who gave no number. */
async function contactForBooking(scope: Scope, callId: string): Promise<string> {
  const { contactId } = await getCall(scope, callId)
  if (contactId) return contactId
  const { id } = onlyRow(await scope.tx.insert(contacts).values({ source: 'call' }).returning())
  await scope.tx.update(calls).set({ contactId: id }).where(eq(calls.id, callId))
  return id
}

function unlessSlotTaken(error: unknown): undefined {
  if (!(error instanceof Refusal && error.code === SLOT_TAKEN)) throw error
}
