export interface Entitlement {
  planId: string
  planName: string
  active: boolean
}

export interface BillingService {
  getEntitlement(): Promise<Entitlement>
  purchase(planId: string): Promise<Entitlement>
  restore(): Promise<Entitlement>
}

const INCLUDED: Entitlement = { planId: 'included', planName: 'Everything included', active: true }
const fixed = () => Promise.resolve(INCLUDED)

/** There is no subscription vendor: every business has the whole product. */
export const billingService: BillingService = {
  getEntitlement: fixed,
  purchase: fixed,
  restore: fixed,
}
