import { describe, expect, it } from 'vitest'
import { invites } from '../../../src/db/schema/accounts.ts'
import { apiClient } from '../../support/api.ts'
import { newUser, PASSWORD } from '../../support/business.ts'
import { serverForFile } from '../../support/server.ts'
import { openSocket } from '../../support/socket.ts'

const server = serverForFile()

describe('the team', () => {
  it('lets one of two people use an invite', async () => {
    const owner = await server.newBusiness()
    const { code } = await owner.post('/invites')
    const hopefuls = [await newUser(server.url), await newUser(server.url)]
    const replies = await Promise.all(
      hopefuls.map((user) => user.raw('POST', '/invites/accept', { code }))
    )
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400])
    expect((await owner.all('/members')).map(({ role }) => role)).toEqual(['owner', 'member'])
    expect(await owner.all('/invites')).toEqual([])
  })

  it('refuses an expired or withdrawn invite', async () => {
    const owner = await server.newBusiness()
    const expired = await owner.post('/invites')
    await server.runtime.db.inBusiness(owner.id, ({ tx }) =>
      tx.update(invites).set({ expiresAt: new Date(0) })
    )
    const withdrawn = await owner.post('/invites')
    await owner.delete(`/invites/${withdrawn.id}`)
    const user = await newUser(server.url)
    for (const { code } of [expired, withdrawn]) {
      await expect(user.post('/invites/accept', { code })).rejects.toThrow('wrong, used or expired')
    }
  })

  it('keeps an invite when its taker already has a business', async () => {
    const [owner, other] = [await server.newBusiness(), await server.newBusiness()]
    const { code } = await owner.post('/invites')
    expect((await other.raw('POST', '/invites/accept', { code })).status).toBe(409)
    expect(await owner.all('/invites')).toHaveLength(1)
  })

  it('lets a member edit only their own profile', async () => {
    const owner = await server.newBusiness()
    const member = await owner.addMember()
    const own = await member.patch(`/members/${member.memberId}`, { phone: '773 555 0111' })
    expect(own.phone).toBe('+17735550111')
    const attempts = [
      await member.raw('PATCH', `/members/${owner.memberId}`, { displayName: 'Me' }),
      await member.raw('PATCH', `/businesses/${owner.id}`, { name: 'Mine' }),
      await member.raw('POST', '/invites'),
      await member.raw('POST', '/numbers/provision'),
    ]
    for (const { status, body } of attempts)
      expect([status, body.error.message]).toEqual([403, 'Owner only'])
  })

  it('ends a deactivated member’s sign-ins and sockets, and no one else’s', async () => {
    const owner = await server.newBusiness()
    const member = await owner.addMember()
    const [ownerSocket, memberSocket] = await Promise.all(
      [owner, member].map(({ token }) => openSocket(server.url, '/api/events', token))
    )
    await expect.poll(() => memberSocket.frames.length).toBeGreaterThan(0)
    await owner.patch(`/members/${member.memberId}`, { active: false })

    expect(await memberSocket.closed).toBe(4401)
    expect((await member.raw('GET', '/contacts')).status).toBe(401)
    const { token } = await apiClient(server.url).post('/auth/sign-in', {
      email: member.email,
      password: PASSWORD,
    })
    expect((await apiClient(server.url, token).raw('GET', '/contacts')).status).toBe(403)
    expect(ownerSocket.socket.readyState).toBe(ownerSocket.socket.OPEN)
    await expect(owner.patch(`/members/${owner.memberId}`, { active: false })).rejects.toThrow(
      'owner cannot'
    )
  })
})
