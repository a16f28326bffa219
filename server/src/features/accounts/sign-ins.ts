import { DAY_MS } from '@crm/core/time'
import type { Database } from '../../db/database.ts'
import { deleteSignIns, findSignIn, insertSignIn } from '../../db/system/sign-in.ts'
import type { SignedInMember, SignedInUser } from '../../kernel/route.ts'
import { hashToken, randomToken } from '../../kernel/secrets.ts'

const SIGN_IN_DAYS = 180

/** Signalled in a business when a token of one of its members may have stopped working. */
export const ACCESS_CHANGED = 'access_changed'

export async function issueToken(db: Database, userId: string): Promise<{ token: string }> {
  const token = randomToken()
  const expiresAt = new Date(Date.now() + SIGN_IN_DAYS * DAY_MS)
  await db.system(insertSignIn({ tokenHash: hashToken(token), userId, expiresAt }))
  return { token }
}

export async function identify(
  db: Database,
  token: string
): Promise<SignedInUser | SignedInMember | null> {
  const tokenHash = hashToken(token)
  const signIn = await db.system(findSignIn(tokenHash))
  return signIn ? { userId: signIn.userId, tokenHash, ...signIn.member } : null
}

export function isMember(actor: SignedInUser | SignedInMember): actor is SignedInMember {
  return 'memberId' in actor
}

/** Ends the one sign-in when given its hash, or else all of the user's. */
export async function endSignIns(db: Database, key: SignedInUser | { userId: string }) {
  const businessId = await db.system(deleteSignIns(key))
  if (businessId) await db.inBusiness(businessId, (scope) => scope.signal(ACCESS_CHANGED))
}
