import { DAY_MS } from '@crm/core/time'
import { eq } from 'drizzle-orm'
import type { Database } from '../../db/database.ts'
import { invites, type MemberRow } from '../../db/schema/accounts.ts'
import type { Scope } from '../../db/scope.ts'
import { findInvitingBusiness } from '../../db/system/sign-in.ts'
import { invalidField, onlyRow } from '../../kernel/errors.ts'
import { addMember } from './members.ts'
import { createTypedCode, hashTypedCode } from './typed-codes.ts'

const INVITE_DAYS = 7

export async function createInvite(scope: Scope) {
  const code = createTypedCode()
  const expiresAt = new Date(Date.now() + INVITE_DAYS * DAY_MS)
  const created = await scope.tx
    .insert(invites)
    .values({ codeHash: hashTypedCode(code), expiresAt })
    .returning()
  return { ...onlyRow(created), code }
}

export async function acceptInvite(
  db: Database,
  user: { id: string; displayName: string },
  code: string
): Promise<MemberRow> {
  const codeHash = hashTypedCode(code)
  const refusal = invalidField('code', 'This invite code is wrong, used or expired.')
  const businessId = await db.system(findInvitingBusiness(codeHash))
  if (!businessId) throw refusal
  return db.inBusiness(businessId, async (scope) => {
    const { rowCount } = await scope.tx.delete(invites).where(eq(invites.codeHash, codeHash))
    if (!rowCount) throw refusal
    return addMember(scope, user, 'member')
  })
}
