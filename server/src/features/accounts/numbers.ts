import { currentBusiness, updateCurrentBusiness } from '../../db/current-business.ts'
import type { Database } from '../../db/database.ts'
import { violates } from '../../db/faults.ts'
import type { Scope } from '../../db/scope.ts'
import { takenNumbers } from '../../db/system/numbers.ts'
import { Refusal } from '../../kernel/errors.ts'
import { listMembers } from './members.ts'

/** A business that already has a number keeps it. */
export async function provisionNumber(
  db: Database,
  businessId: string,
  pool: readonly string[]
): Promise<string> {
  const taken = await db.system(takenNumbers())
  return db.inBusiness(businessId, async (scope) => {
    await scope.lock('provision')
    const { phoneNumber: current } = await currentBusiness(scope)
    if (current) return current
    for (const phoneNumber of pool) {
      if (taken.has(phoneNumber)) continue
      try {
        await scope.attempt(() => updateCurrentBusiness(scope, { phoneNumber }))
        return phoneNumber
      } catch (error) {
        if (!violates(error, 'one_business_per_number')) throw error
      }
    }
    throw new Refusal(
      'conflict',
      'No phone number is free. Ask whoever runs this server to add one to PHONE_NUMBERS.',
      { code: 'pool_empty' }
    )
  })
}

/** The business's line, its forwarded old number and its team's phones. */
export async function ownNumbers(scope: Scope): Promise<string[]> {
  const { phoneNumber, forwardedNumber, transferNumbers } = await currentBusiness(scope)
  const teamPhones = (await listMembers(scope)).map(({ phone }) => phone)
  return [phoneNumber, forwardedNumber, ...transferNumbers, ...teamPhones].filter((n) => n !== null)
}
