import { afterEach, describe, expect, it, vi } from 'vitest'
import { createPayments } from '../../../src/adapters/stripe/payments.ts'
import { paidEvent } from '../../../src/sandbox/stripe/start.ts'
import { serverForFile } from '../../support/server.ts'
import { newJob, visit } from './job.ts'

const server = serverForFile()
afterEach(() => void vi.restoreAllMocks())

async function connectedJob() {
  const { objects, deliver } = server.world.stripe
  const job = await newJob(server, { withStripe: true })
  const invoice = await job.send('invoices')
  const link = await objects.get('plink', invoice.paymentRef)
  const account = await objects.get('acct', link.account)
  return {
    job,
    invoice,
    link,
    path: `/invoices/${invoice.id}`,
    accountId: async () => (await job.get('/me')).business.paymentAccountId,
    cutOff: (isDisconnected = true) => objects.put({ ...account, isDisconnected }),
    announce: (livemode = false) =>
      deliver({
        object: 'event',
        type: 'account.application.deauthorized',
        account: account.id,
        livemode,
        data: { object: { object: 'application', id: 'ca_1', name: 'CRM' } },
      }),
    connect: async () => visit((await job.post('/stripe/connect')).url, {}),
  }
}

describe('a disconnected Stripe account', () => {
  it.each([
    ['its event', ({ announce }) => announce()],
    ['a look at the connection', ({ job }) => job.get('/stripe')],
    ['sending another invoice', ({ job }) => job.send('invoices')],
  ])('is found by %s, and another takes its place', async (_, notice) => {
    const [mine, other] = [await connectedJob(), await connectedJob()]
    const { job, invoice, link, path } = mine
    const paid = await job.post(`/sandbox/invoices/${(await job.send('invoices')).id}/pay`)
    await mine.cutOff()
    await notice(mine)

    expect(await mine.accountId()).toBeNull()
    expect(await job.get('/stripe')).toEqual({ status: 'not_connected' })
    expect(await visit(await job.pageUrl(invoice))).toContain('cannot be paid online')
    await expect(job.post(`${path}/payment-link`)).rejects.toThrow('was disconnected')
    expect((await job.send('invoices')).paymentLinkProblem).toContain('not connected')

    expect(await mine.connect()).toContain('Stripe is connected')
    await mine.announce()
    expect(await job.get(path)).toMatchObject({ status: 'sent', paymentRef: null })
    const { paymentRef } = await job.post(`${path}/payment-link`)
    const { account } = await server.world.stripe.objects.get('plink', paymentRef)
    expect(account).not.toBe(link.account)
    expect(account).toBe(await mine.accountId())
    expect((await job.post(`/sandbox${path}/pay`)).status).toBe('paid')
    expect(await job.get(`/invoices/${paid.id}`)).toEqual(paid)
    expect(await other.job.get(other.path)).toEqual(other.invoice)
    expect(await other.accountId()).toBe(other.link.account)
  })

  it('is replaced once when the owner taps twice, with no notice before', async () => {
    const { job, link, cutOff, accountId } = await connectedJob()
    await cutOff()
    const taps = await Promise.all([1, 2].map(() => job.post('/stripe/connect')))
    for (const { url } of taps) expect(await visit(url, {})).toContain('Stripe is connected')
    expect(await accountId()).not.toBe(link.account)
  })

  it('is replaced when its onboarding was never finished', async () => {
    const { objects } = server.world.stripe
    const job = await newJob(server)
    const abandoned = await job.post('/stripe/connect')
    const { account } = await objects.get('onboarding', abandoned.url.split('/').at(-1))
    await objects.put({ ...(await objects.get('acct', account)), isDisconnected: true })
    expect(await job.get('/stripe')).toEqual({ status: 'not_connected' })
    expect(await visit((await job.post('/stripe/connect')).url, {})).toContain('is connected')
  })

  it('does not keep its invoices from being changed or voided', async () => {
    const { job, path, cutOff } = await connectedJob()
    const second = await job.send('invoices')
    await cutOff()
    expect(await job.patch(path, { taxRatePct: 0 })).toMatchObject({
      totalCents: 34_999,
      paymentRef: null,
    })
    expect((await job.post(`/invoices/${second.id}/void`)).status).toBe('void')
  })

  it('still has a payment counted whose event comes late', async () => {
    const { job, path, link, cutOff, announce } = await connectedJob()
    await cutOff()
    await announce()
    await expect(job.post(`${path}/payment-link`)).rejects.toThrow('was disconnected')
    await server.world.stripe.deliver(paidEvent(link))
    expect([(await job.get(path)).status, await job.stage()]).toEqual(['paid', 'won'])
  })

  it('is connected again when access returns, and its old link is ended', async () => {
    const { job, path, link, cutOff, accountId } = await connectedJob()
    await cutOff()
    expect(await job.get('/stripe')).toEqual({ status: 'not_connected' })
    await cutOff(false)
    expect((await job.post(`${path}/payment-link`)).paymentRef).not.toBe(link.id)
    expect(await accountId()).toBe(link.account)
    expect(await server.world.stripe.openCheckout(link.id)).toBeUndefined()
  })

  it('is not inferred from the other mode’s event or from a refused key', async () => {
    const { job, invoice, path, announce } = await connectedJob()
    await announce(true)
    vi.spyOn(server.runtime.payments, 'canCharge').mockImplementation(
      createPayments({ ...server.world.stripe.access, secretKey: 'sk_test_wrong' }).canCharge
    )
    expect(await job.get('/stripe')).toEqual({ status: 'connected' })
    expect(await job.get(path)).toEqual(invoice)
  })
})
