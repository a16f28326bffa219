import type { StripeConnection } from '@crm/core/shapes/document'
import { StripeFault, type Payments } from '../../adapters/stripe/types.ts'
import { currentBusiness, updateCurrentBusiness } from '../../db/current-business.ts'
import { stripeAccounts } from '../../db/schema/documents.ts'
import { onlyRow, Refusal } from '../../kernel/errors.ts'
import type { Runtime } from '../../runtime.ts'

export function requirePayments({ payments }: Runtime): Payments {
  if (payments) return payments
  throw new Refusal(
    'conflict',
    'Payments are not set up on this server: it needs STRIPE_SECRET_KEY.'
  )
}

export function refuseOnFault(error: unknown): never {
  throw error instanceof StripeFault ? new Refusal('unavailable', error.message) : error
}

/** Coming back from onboarding proves nothing, so this asks Stripe until the account can charge. */
export async function readConnection(
  { db, payments }: Runtime,
  businessId: string
): Promise<StripeConnection & { accountId?: string }> {
  if (!payments) return { status: 'not_set_up' }
  const { paymentAccountId, accountId } = await db.inBusiness(businessId, async (scope) => ({
    paymentAccountId: (await currentBusiness(scope)).paymentAccountId,
    accountId: (await scope.tx.select().from(stripeAccounts))[0]?.accountId,
  }))
  if (paymentAccountId) return { status: 'connected', accountId: paymentAccountId }
  if (!accountId) return { status: 'not_connected' }
  if (!(await payments.canCharge(accountId))) return { status: 'unfinished', accountId }
  await db.inBusiness(businessId, (scope) =>
    updateCurrentBusiness(scope, { paymentAccountId: accountId })
  )
  return { status: 'connected', accountId }
}

/** The business's account at Stripe, made the first time that it is asked for. */
export async function openAccount(runtime: Runtime, businessId: string): Promise<string> {
  const { db } = runtime
  const known = await readConnection(runtime, businessId)
  if (known.accountId) return known.accountId
  const business = await db.inBusiness(businessId, currentBusiness)
  const accountId = await requirePayments(runtime).createAccount(business)
  return db.inBusiness(businessId, async ({ tx }) => {
    await tx.insert(stripeAccounts).values({ accountId }).onConflictDoNothing()
    return onlyRow(await tx.select().from(stripeAccounts)).accountId
  })
}
