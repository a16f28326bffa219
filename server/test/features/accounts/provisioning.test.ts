import { describe, expect, it } from 'vitest'
import { newUser, PLUMBER } from '../../support/business.ts'
import { serverForFile } from '../../support/server.ts'

const server = serverForFile({ PHONE_NUMBERS: '+13125550140, +1 (312) 555-0141,+13125550142' })

async function newOwner() {
  const owner = await newUser(server.url)
  return { ...owner, business: await owner.post('/businesses', PLUMBER) }
}

describe('onboarding', () => {
  it('check 1: a new user gets a number and an empty Home', async () => {
    const user = await newUser(server.url)
    expect(await user.get('/me')).toMatchObject({ member: null, business: null })
    expect((await user.raw('GET', '/calls')).body.error.code).toBe('no_business')

    await user.post('/businesses', PLUMBER)
    expect(await user.post('/numbers/provision')).toEqual({ phoneNumber: '+13125550140' })
    expect(await user.post('/numbers/provision')).toEqual({ phoneNumber: '+13125550140' })
    expect(await user.get('/me')).toMatchObject({
      member: { role: 'owner' },
      business: { ...PLUMBER, phoneNumber: '+13125550140' },
    })
    expect(await user.get('/home')).toMatchObject({
      lineProblem: null,
      callsToday: 0,
      missedToday: 0,
      followUpsDue: 0,
      openDealValueCents: 0,
      upcomingAppointments: [],
    })
  })

  it('gives racing businesses different numbers, and says when the pool is empty', async () => {
    const owners = await Promise.all([newOwner(), newOwner(), newOwner()])
    const replies = await Promise.all(
      owners.map((owner) => owner.raw('POST', '/numbers/provision'))
    )
    const outcomes = replies.map(({ body }) => body.phoneNumber ?? body.error.code)
    expect(outcomes.sort()).toEqual(['+13125550141', '+13125550142', 'pool_empty'])
  })

  it('makes one business when the request is sent twice', async () => {
    const user = await newUser(server.url)
    const replies = await Promise.all([1, 2].map(() => user.raw('POST', '/businesses', PLUMBER)))
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409])
  })

  it('names each wrong field', async () => {
    const user = await newUser(server.url)
    const hours = [{ day: 1, open: '17:00', close: '08:00' }]
    const wrong = { ...PLUMBER, name: ' ', timezone: 'Mars/Olympus', hours }
    const { status, body } = await user.raw('POST', '/businesses', wrong)
    expect(status).toBe(400)
    expect(Object.keys(body.error.fields).sort()).toEqual(['hours.0.close', 'name', 'timezone'])
  })

  it('takes numbers and zones as people type them, and changes only what is sent', async () => {
    const { patch, business } = await newOwner()
    const typed = { timezone: 'america/new_york', transferNumbers: ['(773) 555.0100'] }
    expect(await patch(`/businesses/${business.id}`, typed)).toEqual({
      ...business,
      timezone: 'America/New_York',
      transferNumbers: ['+17735550100'],
    })
  })

  it('refuses a transfer number that would never be dialled', async () => {
    const { raw, get, business } = await newOwner()
    const path = `/businesses/${business.id}`
    const refusalOf = async (changes) => (await raw('PATCH', path, changes)).body.error?.fields
    expect(await refusalOf({ transferNumbers: ['773 555 0100', '900 555 0123'] })).toEqual({
      'transferNumbers.1': expect.stringMatching(/premium-rate/),
    })
    const abroad = { 'transferNumbers.0': expect.stringMatching(/another country/) }
    expect(await refusalOf({ transferNumbers: ['+44 20 7946 0123'] })).toEqual(abroad)
    expect(await get(path)).toEqual(business)
    expect(await refusalOf({ transferNumbers: ['773 555 0100'] })).toBeUndefined()
    expect(await refusalOf({ country: 'GB' })).toEqual(abroad)
  })
})
