import { found } from '../kernel/errors.ts'
import { businesses, type BusinessRow } from './schema/accounts.ts'
import type { Scope } from './scope.ts'

const loaded = new WeakMap<Scope, BusinessRow>()

/** Read once for each transaction. */
export async function currentBusiness(scope: Scope): Promise<BusinessRow> {
  const business =
    loaded.get(scope) ?? found((await scope.tx.select().from(businesses))[0], 'business')
  loaded.set(scope, business)
  return business
}

export async function updateCurrentBusiness(
  scope: Scope,
  changes: Partial<BusinessRow>
): Promise<BusinessRow> {
  const [updated] = await scope.tx
    .update(businesses)
    .set({ ...changes, id: scope.businessId })
    .returning()
  const business = found(updated, 'business')
  loaded.set(scope, business)
  return business
}
