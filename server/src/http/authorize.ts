import type { Database } from '../db/database.ts'
import { identify, isMember } from '../features/accounts/sign-ins.ts'
import { ownerOnly, Refusal } from '../kernel/errors.ts'
import type { Access, SignedInUser } from '../kernel/route.ts'

export async function authorize(
  db: Database,
  access: Access,
  authorization: string | undefined
): Promise<SignedInUser | null> {
  if (access === 'public') return null
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1]
  const actor = token && (await identify(db, token))
  if (!actor) throw new Refusal('unauthenticated', 'Sign in to continue.')
  if (access === 'user') return actor
  if (!isMember(actor)) {
    throw new Refusal('forbidden', 'Create or join a business first.', { code: 'no_business' })
  }
  if (access === 'owner' && actor.role !== 'owner') throw ownerOnly()
  return actor
}
