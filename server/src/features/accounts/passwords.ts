import { randomBytes, scrypt } from 'node:crypto'
import { isSameSecret } from '../../kernel/secrets.ts'

// One of the equivalent settings in OWASP's password storage guidance.
const COST = { N: 2 ** 14, r: 8, p: 5 }
const HASH_BYTES = 32

export function hashPassword(password: string): Promise<string> {
  return derive(password, randomBytes(16).toString('base64url'), COST)
}

/** Takes as long for an unknown user as for a known one. */
export async function matchesPassword(password: string, stored?: string): Promise<boolean> {
  const [, N, r, p, salt = ''] = stored?.split('$') ?? []
  const cost = stored ? { N: Number(N), r: Number(r), p: Number(p) } : COST
  return isSameSecret(await derive(password, salt, cost), stored ?? '')
}

function derive(password: string, salt: string, cost: typeof COST): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, HASH_BYTES, cost, (error, hash) => {
      if (error) reject(error)
      else resolve(['scrypt', cost.N, cost.r, cost.p, salt, hash.toString('base64url')].join('$'))
    })
  })
}
