import { PasswordReset, ResetRequest, SignedIn } from '@crm/core/shapes/account'
import { Acknowledged } from '@crm/core/shapes/common'
import { MINUTE_MS } from '@crm/core/time'
import { findUser, resetPassword, savePasswordReset } from '../../db/system/sign-in.ts'
import { invalidField } from '../../kernel/errors.ts'
import { route, type Route } from '../../kernel/route.ts'
import { sendAccountMail } from '../../outbox/account-mail.ts'
import { notSetUp } from '../../outbox/channels.ts'
import type { Runtime } from '../../runtime.ts'
import { limitGuesses, spendAttempt } from './guess-limit.ts'
import { hashPassword } from './passwords.ts'
import { endSignIns, issueToken } from './sign-ins.ts'
import { createTypedCode, hashTypedCode } from './typed-codes.ts'

const CODE_LIFE_MIN = 30

export function resetRoutes(runtime: Runtime): Route[] {
  const { db, log } = runtime

  async function mailCode(email: string): Promise<void> {
    const user = await db.system(findUser({ email }))
    if (!user) return
    const code = createTypedCode()
    const expiresAt = new Date(Date.now() + CODE_LIFE_MIN * MINUTE_MS)
    await db.system(
      savePasswordReset({ userId: user.id, codeHash: hashTypedCode(code), expiresAt })
    )
    await sendAccountMail(runtime, {
      to: email,
      subject: 'Your code to reset your password',
      text:
        `Enter this code in the app to choose a new password: ${code}\n\n` +
        `It works once, for ${CODE_LIFE_MIN} minutes. If you did not ask for it, nothing has changed.`,
    })
  }

  return [
    route({
      method: 'post',
      path: '/api/auth/request-reset',
      summary:
        'Mail a code to reset the password. The answer does not show whether the account exists.',
      access: 'public',
      body: ResetRequest,
      answer: Acknowledged,
      async handle({ body: { email }, http }) {
        if (!runtime.mailer) throw notSetUp('email')
        await spendAttempt(db, { [`reset ${email}`]: 3, [`reset ${http.ip}`]: 20 })
        mailCode(email).catch((err: unknown) => log.error({ err }, 'Could not mail a reset code'))
        return { ok: true as const }
      },
    }),
    route({
      method: 'post',
      path: '/api/auth/reset-password',
      summary: 'Choose a new password, which ends every other sign-in',
      access: 'public',
      body: PasswordReset,
      answer: SignedIn,
      handle: ({ body: { code, password }, http }) =>
        limitGuesses(db, { [`reset code ${http.ip}`]: 20 }, async () => {
          const passwordHash = await hashPassword(password)
          const userId = await db.system(resetPassword(hashTypedCode(code), passwordHash))
          if (!userId) throw invalidField('code', 'This code is wrong, used or expired.')
          await endSignIns(db, { userId })
          return issueToken(db, userId)
        }),
    }),
  ]
}
