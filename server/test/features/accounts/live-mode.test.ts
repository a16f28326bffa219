import { describe, expect, it } from 'vitest'
import { apiClient } from '../../support/api.ts'
import { newUser, PLUMBER } from '../../support/business.ts'
import { serverForFile } from '../../support/server.ts'

const code = 'let me in please'
const server = serverForFile({
  MODE: 'live',
  SIGN_UP_CODE: code,
  PHONE_NUMBERS: '+13125550140,+13125550141,+13125550142',
  SIP_HOST: '127.0.0.1',
  SIP_PORT: '0',
})

describe('a live server', () => {
  it('needs the operator’s code to sign up', async () => {
    await expect(newUser(server.url)).rejects.toThrow(/403.*sign-up code/)
    await expect(newUser(server.url, { code: 'a guess' })).rejects.toThrow(/400.*code is wrong/)
    const owner = await server.newBusiness({ code })
    expect(owner.phoneNumber).toMatch(/^\+1312555014\d$/)
    expect((await owner.get('/home')).lineProblem).toMatch(/SIP_TRUNK_URL/)
  })

  it('lets an invited user join, but never start a business of their own', async () => {
    const owner = await server.newBusiness({ code })
    const member = await owner.addMember()
    expect((await member.get('/me')).business.id).toBe(owner.id)
    expect((await member.raw('POST', '/businesses', PLUMBER)).body.error.code).toBe('invited_only')
  })

  it('has no sandbox routes', async () => {
    const owner = await server.newBusiness({ code })
    const { paths } = await owner.get('/openapi.json')
    expect(Object.keys(paths).filter((path) => path.includes('sandbox'))).toEqual([])
    expect((await owner.raw('GET', '/sandbox/deliveries')).status).toBe(404)
  })

  it('names the setting of a channel that is not set up', async () => {
    const request = apiClient(server.url).post('/auth/request-reset', { email: 'a@example.com' })
    await expect(request).rejects.toThrow(/409.*SMTP_URL/)
  })
})
