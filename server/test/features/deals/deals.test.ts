import { describe, expect, it } from 'vitest'
import { serverForFile } from '../../support/server.ts'

const server = serverForFile()

describe('the pipeline', () => {
  it('totals each stage, and Home counts the open ones', async () => {
    const business = await server.newBusiness()
    const { id: contactId } = await business.post('/contacts', { firstName: 'Maria' })
    const deals = [
      ['new', 125_050],
      ['new', 50],
      ['estimate_sent', 900],
      ['won', 70_000],
    ]
    for (const [stage, valueCents] of deals)
      await business.post('/deals', { contactId, title: 'Job', stage, valueCents })
    expect(await business.get('/deals/totals')).toMatchObject({
      new: { count: 2, valueCents: 125_100 },
      contacted: { count: 0, valueCents: 0 },
      won: { count: 1, valueCents: 70_000 },
    })
    expect(await business.all('/deals?stage=new')).toHaveLength(2)
    expect(await business.get('/home')).toMatchObject({ openDeals: 3, openDealValueCents: 126_000 })
  })

  it('stamps a deal only when its stage changes', async () => {
    const business = await server.newBusiness()
    const { id: contactId } = await business.post('/contacts', { firstName: 'Maria' })
    const { id, stageChangedAt } = await business.post('/deals', { contactId, title: 'Repipe' })
    await business.setClock('2027-02-02T16:00:00Z')
    const edit = { stage: 'new', expectedClose: '2027-03-01' }
    expect(await business.patch(`/deals/${id}`, edit)).toMatchObject({ ...edit, stageChangedAt })
    expect((await business.patch(`/deals/${id}`, { stage: 'won' })).stageChangedAt).toMatch(
      /^2027-02-02/
    )
  })

  it('links a deal to the call that it came from, until it is deleted', async () => {
    const business = await server.newBusiness()
    const { id: callId, contactId } = await business.call(
      '+13125550101',
      'Are you open on Saturdays?'
    )
    const deal = await business.post('/deals', { contactId, callId, title: 'Repipe' })
    expect((await business.get(`/calls/${callId}`)).dealId).toBe(deal.id)
    await business.delete(`/deals/${deal.id}`)
    expect((await business.get(`/calls/${callId}`)).dealId).toBeNull()
  })
})
