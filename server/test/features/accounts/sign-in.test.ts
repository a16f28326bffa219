import { describe, expect, it, vi } from 'vitest'
import { signIns, users } from '../../../src/db/schema/accounts.ts'
import { systemQuery } from '../../../src/db/system/define.ts'
import { apiClient } from '../../support/api.ts'
import { newUser, PASSWORD } from '../../support/business.ts'
import { serverForFile } from '../../support/server.ts'

const server = serverForFile()
const signIn = (email, password) =>
  apiClient(server.url).raw('POST', '/auth/sign-in', { email, password })

describe('signing in', () => {
  it('takes the address in any case, and signs out one device only', async () => {
    const first = await newUser(server.url)
    const { body } = await signIn(` ${first.email.toUpperCase()} `, PASSWORD)
    const second = apiClient(server.url, body.token)
    await first.post('/auth/sign-out')
    expect((await first.raw('GET', '/me')).status).toBe(401)
    expect((await second.get('/me')).user.email).toBe(first.email)
  })

  it('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await newUser(server.url)
    const wrong = await signIn(email, 'not the password')
    expect(wrong.status).toBe(401)
    expect((await signIn('nobody@example.com', PASSWORD)).body).toEqual(wrong.body)
  })

  it('refuses a second account for one address', async () => {
    const { email } = await newUser(server.url)
    await expect(newUser(server.url, { email })).rejects.toThrow(/409.*already has an account/)
  })

  it('stores neither the password nor the token', async () => {
    const { token, email } = await newUser(server.url)
    const everything = systemQuery(async (tx) => [
      await tx.select().from(users),
      await tx.select().from(signIns),
    ])
    const stored = JSON.stringify(await server.runtime.db.system(everything))
    expect(stored).toContain(email)
    expect(stored).not.toContain(PASSWORD)
    expect(stored).not.toContain(token)
  })

  it('stops after ten wrong guesses, even in parallel, and spares other accounts', async () => {
    const [target, other] = [await newUser(server.url), await newUser(server.url)]
    const guesses = await Promise.all(
      Array.from({ length: 14 }, (_, n) => signIn(target.email, `guess ${n}`))
    )
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10)
    expect((await signIn(target.email, PASSWORD)).status).toBe(429)
    expect((await signIn(other.email, PASSWORD)).status).toBe(200)
  })
})

describe('resetting a password', () => {
  it('mails a code that works once and ends the old sign-ins', async () => {
    const terminal = vi.spyOn(console, 'log').mockImplementation(() => {})
    const user = await newUser(server.url)
    const anyone = apiClient(server.url)
    expect(await anyone.post('/auth/request-reset', { email: 'nobody@example.com' })).toEqual(
      await anyone.post('/auth/request-reset', { email: user.email })
    )
    await expect.poll(() => terminal.mock.calls).toHaveLength(1)
    const [code] = /\w{4}-\w{4}-\w{4}(?=\n)/.exec(terminal.mock.calls[0][0])
    terminal.mockRestore()

    const reset = { code: code.toLowerCase().replaceAll('-', ' '), password: 'a brand new one' }
    const { token } = await anyone.post('/auth/reset-password', reset)
    expect((await apiClient(server.url, token).get('/me')).user.email).toBe(user.email)
    expect((await user.raw('GET', '/me')).status).toBe(401)
    expect((await signIn(user.email, PASSWORD)).status).toBe(401)
    expect((await signIn(user.email, reset.password)).status).toBe(200)
    expect((await anyone.raw('POST', '/auth/reset-password', reset)).status).toBe(400)
  })
})
