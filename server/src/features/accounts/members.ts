import type { Role } from '@crm/core/shapes/account'
import { asc, desc, eq } from 'drizzle-orm'
import { violates } from '../../db/faults.ts'
import { members, type MemberRow } from '../../db/schema/accounts.ts'
import type { Scope } from '../../db/scope.ts'
import { found, onlyRow, Refusal } from '../../kernel/errors.ts'

export async function getMember(scope: Scope, id: string): Promise<MemberRow> {
  const [member] = await scope.tx.select().from(members).where(eq(members.id, id))
  return found(member, 'team member')
}

/** The owner first, then in order of joining. */
export function listMembers(scope: Scope, { onlyActive = true } = {}): Promise<MemberRow[]> {
  return scope.tx
    .select()
    .from(members)
    .where(onlyActive ? eq(members.active, true) : undefined)
    .orderBy(desc(eq(members.role, 'owner')), asc(members.createdAt), asc(members.id))
}

/** Someone who was on this team before gets their old place back, with its history. */
export async function addMember(
  scope: Scope,
  user: { id: string; displayName: string },
  role: Role
): Promise<MemberRow> {
  const [former] = await scope.tx.select().from(members).where(eq(members.userId, user.id))
  if (former?.active) throw alreadyInBusiness()
  const write = former
    ? scope.tx.update(members).set({ active: true }).where(eq(members.id, former.id)).returning()
    : scope.tx
        .insert(members)
        .values({ userId: user.id, displayName: user.displayName, role })
        .returning()
  return onlyRow(await write.catch(refuseSecondBusiness))
}

export function refuseSecondBusiness(error: unknown): never {
  throw violates(error, 'one_business_per_user') ? alreadyInBusiness() : error
}

function alreadyInBusiness(): Refusal {
  return new Refusal('conflict', 'This account already belongs to a business.')
}
