import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { onlyRow } from '../../kernel/errors.ts'
import { invites, members, passwordResets, signIns, users } from '../schema/accounts.ts'
import { attemptCounts } from '../schema/system.ts'
import { systemQuery } from './define.ts'

const REAL_NOW = sql`now()`
const isActiveMember = and(eq(members.userId, users.id), eq(members.active, true))

/** Answers with nothing when the e-mail address is taken. */
export function insertUser(user: typeof users.$inferInsert) {
  return systemQuery(async (tx) => {
    const [created] = await tx.insert(users).values(user).onConflictDoNothing().returning()
    return created
  })
}

export function findUser(key: { id: string } | { email: string }) {
  return systemQuery(async (tx) => {
    const [user] = await tx
      .select()
      .from(users)
      .where('id' in key ? eq(users.id, key.id) : eq(users.email, key.email))
    return user
  })
}

export function insertSignIn(signIn: typeof signIns.$inferInsert) {
  return systemQuery(async (tx) => {
    await tx.insert(signIns).values(signIn)
  })
}

export function findSignIn(tokenHash: string) {
  return systemQuery(async (tx) => {
    const [signIn] = await tx
      .select({
        userId: users.id,
        member: { memberId: members.id, businessId: members.businessId, role: members.role },
      })
      .from(signIns)
      .innerJoin(users, eq(users.id, signIns.userId))
      .leftJoin(members, isActiveMember)
      .where(and(eq(signIns.tokenHash, tokenHash), gt(signIns.expiresAt, REAL_NOW)))
    return signIn
  })
}

/** Answers with the business whose sockets may now have to close. */
export function deleteSignIns(key: { tokenHash: string; userId: string } | { userId: string }) {
  return systemQuery(async (tx) => {
    await tx
      .delete(signIns)
      .where(
        'tokenHash' in key ? eq(signIns.tokenHash, key.tokenHash) : eq(signIns.userId, key.userId)
      )
    const [member] = await tx
      .select({ businessId: members.businessId })
      .from(members)
      .where(and(eq(members.userId, key.userId), eq(members.active, true)))
    return member?.businessId
  })
}

export function findInvitingBusiness(codeHash: string) {
  return systemQuery(async (tx) => {
    const [invite] = await tx
      .select({ businessId: invites.businessId })
      .from(invites)
      .where(and(eq(invites.codeHash, codeHash), gt(invites.expiresAt, REAL_NOW)))
    return invite?.businessId
  })
}

export function savePasswordReset(reset: typeof passwordResets.$inferInsert) {
  return systemQuery(async (tx) => {
    await tx
      .insert(passwordResets)
      .values(reset)
      .onConflictDoUpdate({ target: passwordResets.userId, set: reset })
  })
}

/** Spends the code and sets the password in one statement. Answers with the user's id. */
export function resetPassword(codeHash: string, passwordHash: string) {
  return systemQuery(async (tx) => {
    const { rows } = await tx.execute<{ id: string }>(sql`
      WITH spent AS (
        DELETE FROM password_resets WHERE code_hash = ${codeHash} AND expires_at > now()
        RETURNING user_id)
      UPDATE users SET password_hash = ${passwordHash} FROM spent WHERE id = spent.user_id
      RETURNING id`)
    return rows[0]?.id
  })
}

/** Answers with the attempts so far in the key's current window, this one included. */
export function countAttempt(key: string, windowMs: number) {
  const resetsAt = sql`now() + make_interval(secs => ${windowMs / 1000})`
  const hasLapsed = lt(attemptCounts.resetsAt, REAL_NOW)
  return systemQuery(async (tx) => {
    const counted = await tx
      .insert(attemptCounts)
      .values({ key, count: 1, resetsAt })
      .onConflictDoUpdate({
        target: attemptCounts.key,
        set: {
          count: sql`CASE WHEN ${hasLapsed} THEN 1 ELSE ${attemptCounts.count} + 1 END`,
          resetsAt: sql`CASE WHEN ${hasLapsed} THEN ${resetsAt} ELSE ${attemptCounts.resetsAt} END`,
        },
      })
      .returning()
    return onlyRow(counted).count
  })
}

export function uncountAttempt(key: string) {
  return systemQuery(async (tx) => {
    await tx
      .update(attemptCounts)
      .set({ count: sql`${attemptCounts.count} - 1` })
      .where(eq(attemptCounts.key, key))
  })
}

export function deleteExpiredCredentials() {
  return systemQuery(async (tx) => {
    await tx.delete(signIns).where(lt(signIns.expiresAt, REAL_NOW))
    await tx.delete(invites).where(lt(invites.expiresAt, REAL_NOW))
    await tx.delete(passwordResets).where(lt(passwordResets.expiresAt, REAL_NOW))
    await tx.delete(attemptCounts).where(lt(attemptCounts.resetsAt, REAL_NOW))
  })
}
