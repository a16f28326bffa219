import { Me, SignedIn, SignIn, SignUp } from '@crm/core/shapes/account'
import { Acknowledged } from '@crm/core/shapes/common'
import { currentBusiness } from '../../db/current-business.ts'
import { findInvitingBusiness, findUser, insertUser } from '../../db/system/sign-in.ts'
import { found, invalidField, Refusal } from '../../kernel/errors.ts'
import { route, type Route } from '../../kernel/route.ts'
import { isSameSecret } from '../../kernel/secrets.ts'
import type { Runtime } from '../../runtime.ts'
import { limitGuesses } from './guess-limit.ts'
import { acceptInvite } from './invites.ts'
import { getMember } from './members.ts'
import { hashPassword, matchesPassword } from './passwords.ts'
import { endSignIns, isMember, issueToken } from './sign-ins.ts'
import { hashTypedCode } from './typed-codes.ts'

export function authRoutes({ db, settings }: Runtime): Route[] {
  async function admit(code: string | undefined): Promise<{ invite?: string }> {
    if (!code && settings.MODE === 'sandbox') return {}
    if (!code) {
      const message = 'Enter the sign-up code from whoever runs this server, or an invite code.'
      throw new Refusal('forbidden', message, { code: 'code_needed', fields: { code: message } })
    }
    if (settings.SIGN_UP_CODE && isSameSecret(code, settings.SIGN_UP_CODE)) return {}
    if (await db.system(findInvitingBusiness(hashTypedCode(code)))) return { invite: code }
    throw invalidField('code', 'This code is wrong, used or expired.')
  }

  return [
    route({
      method: 'post',
      path: '/api/auth/sign-up',
      summary: 'Create an account',
      access: 'public',
      body: SignUp,
      answer: SignedIn,
      status: 201,
      async handle({ body: { code, password, ...profile }, http }) {
        const allowances = code ? { [`code ${http.ip}`]: 20 } : {}
        const { invite } = await limitGuesses(db, allowances, () => admit(code))
        const passwordHash = await hashPassword(password)
        const user = await db.system(
          insertUser({ ...profile, passwordHash, mayCreateBusiness: !invite })
        )
        if (!user) {
          const message = 'This address already has an account. Sign in instead.'
          throw new Refusal('conflict', message, { fields: { email: message } })
        }
        if (invite) await acceptInvite(db, user, invite)
        return issueToken(db, user.id)
      },
    }),
    route({
      method: 'post',
      path: '/api/auth/sign-in',
      summary: 'Sign in',
      access: 'public',
      body: SignIn,
      answer: SignedIn,
      handle({ body: { email, password }, http }) {
        // The tight limit is for each place, so that a stranger cannot lock the owner out.
        const allowances = {
          [`password ${email} ${http.ip}`]: 10,
          [`password ${email}`]: 100,
          [`password ${http.ip}`]: 100,
        }
        return limitGuesses(db, allowances, async () => {
          const user = await db.system(findUser({ email }))
          const isRight = await matchesPassword(password, user?.passwordHash)
          if (user && isRight) return issueToken(db, user.id)
          throw new Refusal('unauthenticated', 'Wrong e-mail address or password.', {
            code: 'wrong_password',
          })
        })
      },
    }),
    route({
      method: 'post',
      path: '/api/auth/sign-out',
      summary: 'End this sign-in',
      access: 'user',
      answer: Acknowledged,
      async handle({ actor }) {
        await endSignIns(db, actor)
        return { ok: true as const }
      },
    }),
    route({
      method: 'get',
      path: '/api/me',
      summary: 'The signed-in user, with their business if they have one',
      access: 'user',
      answer: Me,
      async handle({ actor }) {
        const user = found(await db.system(findUser({ id: actor.userId })), 'user')
        if (!isMember(actor)) return { user, member: null, business: null }
        return db.inBusiness(actor.businessId, async (scope) => ({
          user,
          member: await getMember(scope, actor.memberId),
          business: await currentBusiness(scope),
        }))
      },
    }),
  ]
}
